import { randomUUID } from 'node:crypto';
import type { Context } from '@ripieno/backend/context';
import { getRollCall } from '@ripieno/backend/services/attendance/rollCall';
import { saveMarks } from '@ripieno/backend/services/attendance/saveMarks';
import type { Mark, RollCallMember } from '@ripieno/core/contracts/attendance';
import type { GroupEvent, RsvpAnswer } from '@ripieno/core/contracts/events';
import type { DemoSeasons } from './events';
import { withFixedClock } from './fixedClock';
import { DEMO_GROUP_KEYS, type DemoGroup, type DemoGroups } from './groups';
import { chooseWeightedValue } from './random';

/** The remaining share of each answer is present. */
// prettier-ignore
const MARK_SHARES: Record<RsvpAnswer | 'noReply', [Mark, number][]> = {
  yes: [['late', 0.08], ['absent', 0.025]],
  maybe: [['late', 0.2], ['absent', 0.3], ['excused', 0.15]],
  no: [['excused', 0.7], ['absent', 0.3]],
  noReply: [['late', 0.1], ['absent', 0.4]],
};

function chooseMark({ displayName, part, answer }: RollCallMember, eventIndex: number): Mark {
  const shares = part === 'Conductor' ? [] : MARK_SHARES[answer ?? 'noReply'];
  return chooseWeightedValue(`mark ${eventIndex} ${displayName}`, shares) ?? 'present';
}

async function seedRollCall(
  context: Context,
  { manager }: DemoGroup,
  event: GroupEvent,
  eventIndex: number,
): Promise<void> {
  const { members } = await getRollCall(context, manager, event.id);
  const marks = members.map((member) => ({
    userId: member.userId,
    mark: chooseMark(member, eventIndex),
    clientId: randomUUID(),
    editedAt: event.startsAt,
  }));
  // Most of these roll calls are locked by now, so they are saved as of the event's start.
  await saveMarks(withFixedClock(context, new Date(event.startsAt)), manager, event.id, marks);
}

export async function seedAttendance(
  context: Context,
  groups: DemoGroups,
  seasons: DemoSeasons,
): Promise<void> {
  for (const name of DEMO_GROUP_KEYS) {
    const pastEvents = seasons[name].rehearsals.filter(
      ({ endsAt }) => new Date(endsAt) < context.clock.now(),
    );
    for (const [index, event] of pastEvents.entries()) {
      await seedRollCall(context, groups[name], event, index);
    }
  }
}
