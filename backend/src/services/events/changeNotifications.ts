import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { isSameVenue } from '@ripieno/core/rules/venues';
import { formatDate, formatDateTime, getWallTime } from '@ripieno/core/rules/wallClock';
import type { Context, Member } from '../../context';
import type { EventRow } from '../../db/schema/events';
import { notifyUsers } from '../inbox/notifyUsers';
import { formatGroupTime, getGroupDate } from '../shared/groupTime';
import { listCalledUserIds } from './audience';

export interface EventEdit {
  before: EventRow;
  after: EventRow;
}

/** The date that an event has moved from; null when it stays on its day. */
function getPreviousDate({ before, after }: EventEdit, timeZone: string): string | null {
  const date = getGroupDate(before.startsAt, timeZone);
  return date === getGroupDate(after.startsAt, timeZone) ? null : date;
}

/** Null for an edit that causes no notification. */
function describeEdit(
  { before, after }: EventEdit,
  hasNewDate: boolean,
  isNewVenue: boolean | undefined,
): string | null {
  if (after.isCancelled) return before.isCancelled ? null : 'Cancelled';
  if (before.isCancelled) return 'Back on';
  const timeFields = ['startsAt', 'endsAt', 'callAt'] as const;
  const hasNewTime = timeFields.some(
    (field) => before[field]?.getTime() !== after[field]?.getTime(),
  );
  const hasNewVenue = isNewVenue ?? !isSameVenue(before.venue, after.venue);
  if (hasNewDate) return hasNewVenue ? 'New date and venue' : 'New date';
  if (hasNewTime) return hasNewVenue ? 'New time and venue' : 'New time';
  return hasNewVenue ? 'New venue' : null;
}

interface EventNotification {
  headline: string;
  subjects: EventRow[];
  userIds: string[];
  /** The date that the first of `subjects` has moved from. */
  previousDate?: string | null;
}

/** Sends one notification that describes the first of `subjects` and counts the others. */
async function notifyAboutEvents(
  transaction: Context,
  editor: Member,
  { headline, subjects, userIds, previousDate }: EventNotification,
): Promise<void> {
  const [firstEvent, ...otherEvents] = subjects;
  if (!firstEvent) return;
  const lastEvent = otherEvents.at(-1);
  // A banner or an inbox row truncates the body, so the title holds the count.
  const countSuffix = lastEvent ? ` (${subjects.length} dates)` : '';
  const movePrefix = previousDate ? `Moved from ${formatDate(previousDate)} to ` : '';
  const formatInstant = (instant: Date): string => formatGroupTime(instant, editor.timeZone);
  await notifyUsers(
    transaction,
    userIds.filter((userId) => userId !== editor.userId),
    {
      kind: 'event',
      groupId: firstEvent.groupId,
      title: `${headline}: ${firstEvent.title}${countSuffix}`,
      body: joinDetails(
        `${movePrefix}${formatDateTime(formatInstant(firstEvent.startsAt))}–${getWallTime(formatInstant(firstEvent.endsAt))}`,
        firstEvent.callAt && `call ${getWallTime(formatInstant(firstEvent.callAt))}`,
        firstEvent.venue,
        lastEvent &&
          `and ${formatCount(otherEvents.length, 'more date')} until ${formatDate(formatInstant(lastEvent.startsAt))}`,
        firstEvent.cancelReason,
      ),
      link: `/events/${firstEvent.id}`,
    },
  );
}

export async function announceEvents(
  transaction: Context,
  editor: Member,
  newEvents: EventRow[],
): Promise<void> {
  const subjects = newEvents.filter(({ endsAt }) => endsAt > transaction.clock.now());
  await notifyAboutEvents(transaction, editor, {
    headline: 'New in the schedule',
    subjects,
    userIds: await listCalledUserIds(transaction, ...subjects.map(({ id }) => id)),
  });
}

/** Tells each affected member once, however many events `edits` holds. */
export async function notifyEventEdits(
  transaction: Context,
  editor: Member,
  edits: EventEdit[],
  { previousUserIds, isNewVenue }: { previousUserIds: string[]; isNewVenue: boolean | undefined },
): Promise<void> {
  const now = transaction.clock.now();
  const openEdits = edits.filter(({ before, after }) => before.endsAt > now || after.endsAt > now);
  const changes = openEdits.flatMap((edit) => {
    // `isNewVenue` refers to the first event's previous venue, which a later event may not share.
    const venueChangeOverride =
      edit.before.venue === edits[0]?.before.venue ? isNewVenue : undefined;
    const previousDate = getPreviousDate(edit, editor.timeZone);
    const headline = describeEdit(edit, previousDate !== null, venueChangeOverride);
    return headline ? [{ headline, previousDate, event: edit.after }] : [];
  });

  const calledIds = await listCalledUserIds(transaction, ...edits.map(({ after }) => after.id));
  const addedIds = calledIds.filter((userId) => !previousUserIds.includes(userId));
  const activeEvents = openEdits.map(({ after }) => after).filter((event) => !event.isCancelled);
  await notifyAboutEvents(transaction, editor, {
    headline: 'You’re now called',
    subjects: activeEvents,
    userIds: addedIds,
  });
  await notifyAboutEvents(transaction, editor, {
    headline: 'You’re no longer needed',
    subjects: activeEvents,
    userIds: previousUserIds.filter((userId) => !calledIds.includes(userId)),
  });

  if (!changes[0]) return;
  const affectedIds = await listCalledUserIds(transaction, ...changes.map(({ event }) => event.id));
  await notifyAboutEvents(transaction, editor, {
    headline: changes[0].headline,
    previousDate: changes[0].previousDate,
    subjects: changes.map(({ event }) => event),
    userIds: affectedIds.filter((userId) => !addedIds.includes(userId)),
  });
}
