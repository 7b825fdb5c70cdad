import type { ScreenTable } from '../../navigation/screenTable';
import { AwayScreen } from './AwayScreen';
import { CalendarFeedScreen } from './CalendarFeedScreen';
import { EventScreen } from './detail/EventScreen';
import { ChangeEventScreen } from './form/ChangeEventScreen';
import { CopyEventScreen, NewEventScreen } from './form/NewEventScreen';

export type ScheduleRoutes = {
  Event: { eventId: string };
  NewEvent: {
    groupId: string;
    date?: string;
    repeat?: 'weekly';
    until?: string;
    performanceId?: string;
  };
  ChangeEvent: { eventId: string };
  CopyEvent: { eventId: string };
  Away: undefined;
  CalendarFeed: undefined;
};

export const scheduleScreens: ScreenTable<ScheduleRoutes> = {
  Event: { path: 'events/:eventId', title: 'Event', component: EventScreen },
  NewEvent: { path: 'groups/:groupId/events/new', title: 'New event', component: NewEventScreen },
  ChangeEvent: { path: 'events/:eventId/edit', title: 'Edit event', component: ChangeEventScreen },
  CopyEvent: { path: 'events/:eventId/copy', title: 'New event', component: CopyEventScreen },
  Away: { path: 'away', title: 'I’m away', component: AwayScreen },
  CalendarFeed: {
    path: 'calendar',
    title: 'Calendar and reminders',
    component: CalendarFeedScreen,
  },
};
