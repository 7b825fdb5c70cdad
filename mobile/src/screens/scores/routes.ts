import type { ScreenTable } from '../../navigation/screenTable';
import { LibraryScreen } from './LibraryScreen';
import { WorkFilesScreen } from './WorkFilesScreen';

export type ScoreRoutes = {
  Library: { groupId: string };
  WorkFiles: { groupId: string; workId: string };
};

export const scoreScreens: ScreenTable<ScoreRoutes> = {
  Library: { path: 'groups/:groupId/library', title: 'Library', component: LibraryScreen },
  WorkFiles: {
    path: 'groups/:groupId/library/:workId',
    title: 'Parts',
    component: WorkFilesScreen,
  },
};
