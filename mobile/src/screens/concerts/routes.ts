import type { ScreenTable } from '../../navigation/screenTable';
import { ChangeConcertScreen } from './ChangeConcertScreen';
import { ConcertPrepScreen } from './ConcertPrepScreen';
import { ConcertScreen } from './ConcertScreen';
import { ConcertsScreen } from './ConcertsScreen';
import { NewConcertScreen } from './NewConcertScreen';
import type { PrepTab } from './labels';
import { PerformersScreen } from './PerformersScreen';

export type ConcertRoutes = {
  Concerts: { groupId: string };
  NewConcert: { groupId: string };
  Concert: { performanceId: string };
  ChangeConcert: { performanceId: string };
  ConcertPrep: { performanceId: string; tab?: PrepTab };
  ConcertPerformers: { performanceId: string };
};

export const concertScreens: ScreenTable<ConcertRoutes> = {
  Concerts: { path: 'groups/:groupId/concerts', title: 'Concerts', component: ConcertsScreen },
  NewConcert: {
    path: 'groups/:groupId/concerts/new',
    title: 'New concert',
    component: NewConcertScreen,
  },
  Concert: { path: 'concerts/:performanceId', title: 'Concert', component: ConcertScreen },
  ChangeConcert: {
    path: 'concerts/:performanceId/edit',
    title: 'Edit concert',
    component: ChangeConcertScreen,
  },
  ConcertPrep: {
    path: 'concerts/:performanceId/prepare',
    title: 'Prepare concert',
    component: ConcertPrepScreen,
  },
  ConcertPerformers: {
    path: 'concerts/:performanceId/performers',
    title: 'Performers',
    component: PerformersScreen,
  },
};
