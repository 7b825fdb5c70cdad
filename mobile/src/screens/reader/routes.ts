import type { ScreenTable } from '../../navigation/screenTable';
import { ReaderScreen } from './ReaderScreen';

export type ReaderRoutes = {
  /** With `eventId`, paging continues through the user's parts for that event. */
  Reader: { partScoreId: string; eventId?: string };
};

export const readerScreens: ScreenTable<ReaderRoutes> = {
  Reader: { path: 'scores/:partScoreId', title: 'Score', component: ReaderScreen },
};
