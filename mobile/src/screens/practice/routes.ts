import type { ScreenTable } from '../../navigation/screenTable';
import { PracticeScreen } from './PracticeScreen';

export type PracticeRoutes = { Practice: undefined };

export const practiceScreens: ScreenTable<PracticeRoutes> = {
  Practice: { path: 'practice', title: 'Practice', component: PracticeScreen },
};
