import type { Application, ApplicationInput } from '@ripieno/core/contracts/applications';
import type { Invitation } from '@ripieno/core/contracts/members';
import { findNoticeRefusal, NOTICE_REFUSALS } from '@ripieno/core/rules/notices';
import { joinDetails } from '@ripieno/core/rules/text';
import { and, eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { groups } from '../../db/schema/groups';
import { applications } from '../../db/schema/recruitment';
import { NotFoundError, RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { isListedGroup } from '../browse/visibility';
import { lockGroup } from '../groups/lockGroup';
import { resolvePartName } from '../groups/parts';
import { notifyUsers } from '../inbox/notifyUsers';
import { listManagerIds } from '../members/access';
import { buildInvitation } from '../members/joinGroup';
import { findMembership } from '../members/roster';
import { consumeThrottle, type Throttle } from '../shared/throttle';
import { getApplication } from './readApplications';
import { getNoticeRow } from './readNotices';

const APPLICATION_THROTTLE: Throttle = {
  name: 'application',
  maxHits: 30,
  windowMinutes: 60,
  message: 'You have sent a lot of applications. Try again in an hour.',
};

export async function getApplicationOptions(
  context: Context,
  userId: string,
  groupId: string,
): Promise<Invitation> {
  const [group] = await context.db
    .select()
    .from(groups)
    .where(and(eq(groups.id, groupId), isListedGroup));
  if (!group) throw new NotFoundError('group');
  return buildInvitation(context, userId, group);
}

async function assertNoticeOpen(
  transaction: Context,
  groupId: string,
  noticeId: string,
): Promise<void> {
  const { notice } = await getNoticeRow(transaction, noticeId);
  if (notice.groupId !== groupId) throw new NotFoundError('notice');
  const refusal = findNoticeRefusal(notice, transaction.clock.now());
  if (refusal) throw new RuleError(refusal, NOTICE_REFUSALS[refusal]);
}

export async function createApplication(
  context: Context,
  userId: string,
  groupId: string,
  { noticeId, part, message }: ApplicationInput,
): Promise<Application> {
  const { parts, suggestedPart } = await getApplicationOptions(context, userId, groupId);
  const partName = part === undefined ? suggestedPart : part && resolvePartName(parts, part);
  const partId = parts.find(({ name }) => name === partName)?.id;
  await consumeThrottle(context, APPLICATION_THROTTLE, userId);

  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const membership = await findMembership(transaction, groupId, userId);
    if (membership && !membership.isGuest) {
      throw new RuleError('already_member', 'You are already a member of this group.');
    }
    if (noticeId) await assertNoticeOpen(transaction, groupId, noticeId);

    const [inserted] = await transaction.db
      .insert(applications)
      .values({ groupId, noticeId, userId, partId, message, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning({ id: applications.id });
    if (!inserted)
      throw new RuleError(
        'already_applied',
        'You have already applied, and the group hasn’t answered yet.',
      );

    const application = await getApplication(transaction, inserted.id);
    await notifyUsers(transaction, await listManagerIds(transaction, groupId), {
      kind: 'application',
      groupId,
      subjectUserId: userId,
      title: `${application.displayName} has applied`,
      body: joinDetails(application.part, message),
      link: `/groups/${groupId}/applications`,
    });
    await broadcastInvalidation(transaction, { groupId }, ['applications']);
    return application;
  });
}
