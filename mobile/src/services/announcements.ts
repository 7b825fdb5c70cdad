import { endpoints } from '@ripieno/core';
import type {
  Announcement,
  AnnouncementInput,
  Recipient,
} from '@ripieno/core/contracts/announcements';
import { isRefusal } from '../api/errors';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { listCachedResponses } from '../offline/queryClient';

export function useAnnouncements(groupId: string, q = ''): Resource<Announcement[]> {
  const options = { isStored: q === '', keepsPreviousData: true };
  return useApiPages(endpoints.listAnnouncements, { params: { groupId }, query: { q } }, options);
}

/** An announcement of a cached list opens at once, and offline. */
export function useAnnouncement(announcementId: string): Resource<Announcement> {
  const resource = useApiQuery(endpoints.getAnnouncement, { params: { announcementId } });
  if (resource.data || isRefusal(resource.error)) return resource;
  const listedItems = listCachedResponses(endpoints.listAnnouncements).flatMap(
    (page) => page.items,
  );
  return { ...resource, data: listedItems.find(({ id }) => id === announcementId) };
}

export function useRecipients(announcementId: string): Resource<Recipient[]> {
  return useApiPages(endpoints.listRecipients, { params: { announcementId } });
}

export function sendAnnouncement(groupId: string, body: AnnouncementInput): Promise<Announcement> {
  return sendWrite(endpoints.sendAnnouncement, { params: { groupId }, body });
}

export function pinAnnouncement(announcementId: string, isPinned: boolean): Promise<Announcement> {
  return sendWrite(endpoints.pinAnnouncement, { params: { announcementId }, body: { isPinned } });
}
