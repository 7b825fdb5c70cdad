import { endpoints } from '@ripieno/core';
import type {
  Announcement,
  AnnouncementInput,
  Recipient,
} from '@ripieno/core/contracts/announcements';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery, withListedFallback } from '../offline/queries';

export function useAnnouncements(groupId: string, q = ''): Resource<Announcement[]> {
  const options = { isStored: q === '', keepsPreviousData: true };
  return useApiPages(endpoints.listAnnouncements, { params: { groupId }, query: { q } }, options);
}

/** An announcement of a cached list opens at once, and offline. */
export function useAnnouncement(announcementId: string): Resource<Announcement> {
  const resource = useApiQuery(endpoints.getAnnouncement, { params: { announcementId } });
  return withListedFallback(resource, endpoints.listAnnouncements, announcementId);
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

export async function deleteAnnouncement(announcementId: string): Promise<void> {
  await sendWrite(endpoints.deleteAnnouncement, { params: { announcementId } });
}
