import type { RsvpCounts } from '@ripieno/core/contracts/events';
import type { EventReplies, MemberReply } from '@ripieno/core/contracts/replies';
import { eq, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { users } from '../../db/schema/accounts';
import { events, rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { listParts } from '../groups/parts';
import { formatGroupTime } from '../shared/groupTime';
import { isCalledToEvent, isMemberRsvp } from './audience';
import { getEvent } from './readEvents';

function countReplies(replies: MemberReply[]): RsvpCounts {
  const counts = { yes: 0, maybe: 0, no: 0, noReply: 0 };
  for (const { answer } of replies) counts[answer ?? 'noReply'] += 1;
  return counts;
}

export async function getEventReplies(
  context: Context,
  caller: Member,
  eventId: string,
): Promise<EventReplies> {
  const { audience, audienceParts } = await getEvent(context, caller, eventId);
  const partNames = (await listParts(context, caller.groupId)).map(({ name }) => name);
  const rows = await context.db
    .select({
      userId: memberships.userId,
      displayName: users.displayName,
      part: memberships.part,
      answer: rsvps.answer,
      reason: sql<string>`coalesce(${rsvps.reason}, '')`,
      nudgedAt: events.nudgedAt,
    })
    .from(events)
    .innerJoin(memberships, isCalledToEvent)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(rsvps, isMemberRsvp)
    .where(eq(events.id, eventId))
    .orderBy(users.displayName);

  const calledParts = new Set([
    ...(audience === 'everyone' ? partNames : audienceParts),
    ...rows.map((row) => row.part),
  ]);
  const nudgedAt = rows[0]?.nudgedAt;
  return {
    parts: [...partNames, null]
      .filter((part) => calledParts.has(part))
      .map((part) => {
        const replies = rows.filter((row) => row.part === part);
        const members = caller.role === 'manager' ? replies : [];
        return { part, rsvpCounts: countReplies(replies), members };
      }),
    nudgedAt: nudgedAt ? formatGroupTime(nudgedAt, caller.timeZone) : null,
  };
}
