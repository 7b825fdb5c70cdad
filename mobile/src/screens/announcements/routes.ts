import type { ScreenTable } from '../../navigation/screenTable';
import { AnnouncementListScreen } from './AnnouncementListScreen';
import { AnnouncementScreen } from './AnnouncementScreen';
import { NewAnnouncementScreen } from './NewAnnouncementScreen';

export type AnnouncementRoutes = {
  Announcements: { groupId: string };
  Announcement: { announcementId: string };
  NewAnnouncement: { groupId: string };
};

export const announcementScreens: ScreenTable<AnnouncementRoutes> = {
  Announcements: {
    path: 'groups/:groupId/announcements',
    title: 'Announcements',
    component: AnnouncementListScreen,
  },
  Announcement: {
    path: 'announcements/:announcementId',
    title: 'Announcement',
    component: AnnouncementScreen,
  },
  NewAnnouncement: {
    path: 'groups/:groupId/announcements/new',
    title: 'New announcement',
    component: NewAnnouncementScreen,
  },
};
