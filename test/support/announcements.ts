import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import type { Announcement, AnnouncementInput } from '@ripieno/core/contracts/announcements';
import type { TestGroup } from './factories';

export function sendAnnouncement(
  group: TestGroup,
  input: Partial<AnnouncementInput> = {},
): Promise<Announcement> {
  return group.manager.call(endpoints.sendAnnouncement, {
    params: group.params,
    body: {
      title: 'Bring a pencil',
      body: 'We will mark bowings.',
      clientId: randomUUID(),
      ...input,
    },
  });
}
