import type { ScreenTable } from '../../navigation/screenTable';
import { HistoryImportScreen } from './HistoryImportScreen';
import { PastConcertFormScreen } from './PastConcertFormScreen';

export type HistoryRoutes = {
  PastConcertForm: { groupId: string };
  HistoryImport: { groupId: string };
};

export const historyScreens: ScreenTable<HistoryRoutes> = {
  PastConcertForm: {
    path: 'groups/:groupId/history/new',
    title: 'Add a past concert',
    component: PastConcertFormScreen,
  },
  HistoryImport: {
    path: 'groups/:groupId/history/import',
    title: 'Import history',
    component: HistoryImportScreen,
  },
};
