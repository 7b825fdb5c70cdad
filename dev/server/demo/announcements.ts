import type { Context } from '@ripieno/backend/context';
import { equalsAny } from '@ripieno/backend/db/queries';
import { inboxItems } from '@ripieno/backend/db/schema/inbox';
import {
  pinAnnouncement,
  sendAnnouncement,
} from '@ripieno/backend/services/announcements/writeAnnouncements';
import { subHours } from 'date-fns/subHours';
import { and, eq } from 'drizzle-orm';
import { withFixedClock } from './fixedClock';
import type { DemoGroups } from './groups';
import { getStableRandom } from './random';

const UNREAD_HOURS = 100;

const ANNOUNCEMENTS = [
  {
    group: 'orchestra',
    hoursAgo: 700,
    title: 'Thank you for a wonderful concert',
    body: 'A full hall, and our best notices yet. Please hand your hired parts back to the librarian this week.',
  },
  {
    group: 'orchestra',
    hoursAgo: 70,
    isPinned: true,
    title: 'Use the garden entrance this term',
    body: 'The hall’s porch is being rebuilt. The garden gate is on Chapel Row, and there is a ramp for basses and timpani.',
  },
  {
    group: 'orchestra',
    hoursAgo: 2,
    parts: ['Violin I', 'Violin II', 'Viola'],
    title: 'Bowings for the Mozart',
    body: 'We’ll settle the first movement at the next rehearsal.\n\nThe opening starts down-bow, and we retake in bar 3. Bring a pencil or a charged tablet.',
  },
  {
    group: 'choir',
    hoursAgo: 30,
    title: 'Learn the Tallis by heart',
    body: 'We’ll sing it from the back of the church by candlelight, so there will be no reading the copy.',
  },
  {
    group: 'quintet',
    hoursAgo: 200,
    title: 'The library has five chairs for us',
    body: 'They have no music stands, so bring your own.',
  },
] as const;

export async function seedAnnouncements(context: Context, groups: DemoGroups): Promise<void> {
  for (const [index, announcement] of ANNOUNCEMENTS.entries()) {
    const { group, hoursAgo, title, body } = announcement;
    const { manager, members } = groups[group];
    const sentAt = subHours(context.clock.now(), hoursAgo);
    const parts = 'parts' in announcement ? [...announcement.parts] : [];
    const { id } = await sendAnnouncement(withFixedClock(context, sentAt), manager, {
      title,
      body,
      parts,
      clientId: `demo-announcement-${index}`,
    });
    if ('isPinned' in announcement) await pinAnnouncement(context, manager, id, true);

    const readerIds = members
      .filter(
        ({ userId, displayName }) =>
          hoursAgo > UNREAD_HOURS ||
          (userId !== groups.userIds.member && getStableRandom(title + displayName) < 0.7),
      )
      .map(({ userId }) => userId);
    await context.db
      .update(inboxItems)
      .set({ readAt: sentAt })
      .where(and(eq(inboxItems.notificationId, id), equalsAny(inboxItems.userId, readerIds)));
  }
}
