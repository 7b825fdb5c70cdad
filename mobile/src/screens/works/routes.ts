import type { ScreenTable } from '../../navigation/screenTable';
import { ComposerScreen } from './ComposerScreen';
import { MyAlertsScreen } from './MyAlertsScreen';
import { WorkScreen } from './WorkScreen';

export type WorkRoutes = {
  Work: { workId: string };
  Composer: { composerId: string };
  MyAlerts: undefined;
};

export const workScreens: ScreenTable<WorkRoutes> = {
  Work: { path: 'works/:workId', title: 'Work', access: 'public', component: WorkScreen },
  Composer: {
    path: 'composers/:composerId',
    title: 'Composer',
    access: 'public',
    component: ComposerScreen,
  },
  MyAlerts: { path: 'alerts', title: 'My alerts', component: MyAlertsScreen },
};
