import type { ScreenTable } from '../../navigation/screenTable';
import { PublicBrowseScreen } from './BrowseScreen';
import { GroupHistoryScreen } from './page/GroupHistoryScreen';
import { GroupPageFormScreen } from './page/GroupPageFormScreen';
import { GroupPageScreen } from './page/GroupPageScreen';
import { PerformanceScreen } from './performances/PerformanceScreen';

export type BrowseRoutes = {
  PublicBrowse: undefined;
  GroupPage: { groupId: string };
  GroupHistory: { groupId: string; text?: string };
  GroupPageForm: { groupId: string };
  Performance: { performanceId: string };
};

export const browseScreens: ScreenTable<BrowseRoutes> = {
  PublicBrowse: { path: 'find', title: 'Browse', access: 'public', component: PublicBrowseScreen },
  GroupPage: {
    path: 'groups/:groupId',
    title: 'Group',
    access: 'public',
    component: GroupPageScreen,
  },
  GroupHistory: {
    path: 'groups/:groupId/history',
    title: 'History',
    access: 'public',
    component: GroupHistoryScreen,
  },
  GroupPageForm: {
    path: 'groups/:groupId/page',
    title: 'Edit page',
    component: GroupPageFormScreen,
  },
  Performance: {
    path: 'performances/:performanceId',
    title: 'Performance',
    access: 'public',
    component: PerformanceScreen,
  },
};
