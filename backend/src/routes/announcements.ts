import { endpoints } from '@ripieno/core';
import {
  getAnnouncement,
  listAnnouncements,
  listRecipients,
} from '../services/announcements/readAnnouncements';
import {
  deleteAnnouncement,
  pinAnnouncement,
  sendAnnouncement,
} from '../services/announcements/writeAnnouncements';
import { bindEndpoint, type Route } from './route';

export const announcementRoutes: Route[] = [
  bindEndpoint(endpoints.listAnnouncements, ({ context, caller, query }) =>
    listAnnouncements(context, caller, query),
  ),
  bindEndpoint(endpoints.sendAnnouncement, ({ context, caller, body }) =>
    sendAnnouncement(context, caller, body),
  ),
  bindEndpoint(endpoints.getAnnouncement, ({ context, caller, params }) =>
    getAnnouncement(context, caller, params.announcementId),
  ),
  bindEndpoint(endpoints.pinAnnouncement, ({ context, caller, params, body }) =>
    pinAnnouncement(context, caller, params.announcementId, body.isPinned),
  ),
  bindEndpoint(endpoints.deleteAnnouncement, ({ context, caller, params }) =>
    deleteAnnouncement(context, caller.groupId, params.announcementId),
  ),
  bindEndpoint(endpoints.listRecipients, ({ context, caller, params }) =>
    listRecipients(context, caller.groupId, params.announcementId),
  ),
];
