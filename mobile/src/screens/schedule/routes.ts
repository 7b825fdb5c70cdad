import type { ScreenTable } from '../../navigation/screenTable';
import { ChangeEventScreen, NewEventScreen } from './EventFormScreens';
import { EventScreen } from './EventScreen';

export type ScheduleRoutes = {
  Event: { eventId: string };
  NewEvent: { groupId: string };
  ChangeEvent: { eventId: string };
};

export const scheduleScreens: ScreenTable<ScheduleRoutes> = {
  Event: { path: 'events/:eventId', title: 'Event', component: EventScreen },
  NewEvent: { path: 'groups/:groupId/events/new', title: 'New event', component: NewEventScreen },
  ChangeEvent: { path: 'events/:eventId/edit', title: 'Edit event', component: ChangeEventScreen },
};
