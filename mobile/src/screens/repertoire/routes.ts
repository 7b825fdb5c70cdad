import type { ScreenTable } from '../../navigation/screenTable';
import { PartListScreen } from './PartListScreen';
import { RepertoireFormScreen } from './RepertoireFormScreen';
import { RepertoireScreen } from './RepertoireScreen';
import { RepertoireWorkScreen } from './RepertoireWorkScreen';

export type RepertoireRoutes = {
  Repertoire: { groupId: string };
  RepertoireWork: { groupId: string; workId: string };
  RepertoireForm: { groupId: string; workId: string };
  PartList: { groupId: string };
};

export const repertoireScreens: ScreenTable<RepertoireRoutes> = {
  Repertoire: {
    path: 'groups/:groupId/repertoire',
    title: 'Repertoire',
    component: RepertoireScreen,
  },
  RepertoireWork: {
    path: 'groups/:groupId/repertoire/:workId',
    title: 'Repertoire',
    component: RepertoireWorkScreen,
  },
  RepertoireForm: {
    path: 'groups/:groupId/repertoire/:workId/edit',
    title: 'Edit work',
    component: RepertoireFormScreen,
  },
  PartList: { path: 'groups/:groupId/parts', title: 'Parts', component: PartListScreen },
};
