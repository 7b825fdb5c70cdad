import type { Application, Decision } from '@ripieno/core/contracts/applications';
import { and, eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { events } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { applications, notices } from '../../db/schema/recruitment';
import { ConflictError, NotFoundError, RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { lockGroup } from '../groups/lockGroup';
import { listParts, resolvePartName } from '../groups/parts';
import { notifyUsers } from '../inbox/notifyUsers';
import { isActiveMemberOf } from '../members/access';
import { activateMembership } from '../members/membership';
import { assignGuestPlaces, type GuestPlace, listPendingGuestPlaces } from './guestPlaces';
import { getApplication } from './readApplications';

/**
 * Ends a pending application under the group's lock, so that only one of two concurrent decisions
 * commits.
 */
async function endApplication(
  transaction: Context,
  { id, groupId, userId }: Application,
  outcome: Pick<Application, 'status'> & { reply?: string },
): Promise<void> {
  await lockGroup(transaction, groupId);
  const { status } = await getApplication(transaction, id);
  if (status !== 'pending') throw new ConflictError(`This application has already been ${status}.`);
  await transaction.db.update(applications).set(outcome).where(eq(applications.id, id));
  await broadcastInvalidation(transaction, { groupId }, ['applications']);
  await broadcastInvalidation(transaction, { userId }, ['applications']);
}

export function withdrawApplication(
  context: Context,
  userId: string,
  applicationId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const application = await getApplication(transaction, applicationId);
    if (application.userId !== userId) throw new NotFoundError('application');
    await endApplication(transaction, application, { status: 'withdrawn' });
  });
}

async function admitGuest(
  transaction: Context,
  { id, groupId, userId }: Application,
  part: string | null,
): Promise<GuestPlace> {
  const [event] = await transaction.db
    .select({ performanceId: events.performanceId })
    .from(applications)
    .innerJoin(notices, eq(notices.id, applications.noticeId))
    .innerJoin(events, eq(events.id, notices.eventId))
    .where(eq(applications.id, id));
  const performanceId = event?.performanceId ?? null;
  const [current] = await transaction.db
    .select()
    .from(memberships)
    .where(and(isActiveMemberOf(groupId), eq(memberships.userId, userId)));
  const hasOtherConcert =
    current?.guestPerformanceId &&
    !current.isGuestReviewDue &&
    current.guestPerformanceId !== performanceId;
  if (performanceId && hasOtherConcert) {
    throw new RuleError(
      'guest_engaged',
      'They are a guest for another of your concerts. Keep them as a member first, or accept after it.',
    );
  }
  const hasWholeSchedule = current?.guestPerformanceId === null;

  await activateMembership(transaction, {
    groupId,
    userId,
    part,
    role: 'member',
    isGuest: true,
    guestPerformanceId: hasWholeSchedule ? null : performanceId,
  });
  return { performanceId, part };
}

export function decideApplication(
  context: Context,
  applicationId: string,
  { status, reply = '', part }: Decision,
): Promise<Application> {
  return runTransaction(context, async (transaction) => {
    const application = await getApplication(transaction, applicationId);
    const { groupId, groupName, userId } = application;
    await endApplication(transaction, application, { status, reply });

    if (status === 'declined') {
      await notifyUsers(transaction, [userId], {
        kind: 'decision',
        title: `${groupName} has declined your application`,
        body: reply || 'They can’t offer you a place this time.',
        link: '/applications',
      });
      return { ...application, status, reply };
    }

    const partName =
      part === undefined
        ? application.part
        : part && resolvePartName(await listParts(transaction, groupId), part);
    // Read first, because activating the membership settles the other applications.
    const places = await listPendingGuestPlaces(transaction, application);
    if (application.kind === 'guest')
      places.unshift(await admitGuest(transaction, application, partName));
    else await activateMembership(transaction, { groupId, userId, part: partName, role: 'member' });
    await assignGuestPlaces(transaction, application, places);
    await notifyUsers(transaction, [userId], {
      kind: 'decision',
      groupId,
      title: `Welcome to ${groupName}`,
      body: reply || 'Your application was accepted. Your dates are in the schedule.',
      link: `/schedule?groupId=${groupId}`,
    });
    return { ...application, status, reply };
  });
}
