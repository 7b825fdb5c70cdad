import type { Invitation, JoinInput, Membership } from '@ripieno/core/contracts/members';
import { suggestPart } from '@ripieno/core/music/parts';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { FieldError } from '../../errors';
import { getUser } from '../accounts/profile';
import { lockGroup } from '../groups/lockGroup';
import { listParts, resolvePartName } from '../groups/parts';
import { type Throttle, throttleFailures } from '../shared/throttle';
import { activateMembership } from './membership';
import { getMembership } from './roster';

const INVITE_THROTTLE: Throttle = {
  name: 'invite-code-failure',
  maxHits: 10,
  windowMinutes: 15,
  message: 'Too many wrong codes. Try again in 15 minutes.',
};

/** Unknown, expired and blocked codes give the same refusal. */
async function findInvitingGroup(
  { db, clock }: Context,
  userId: string,
  code: string,
): Promise<typeof groups.$inferSelect> {
  const [row] = await db
    .select({ group: groups, blockedInviteCode: memberships.blockedInviteCode })
    .from(groups)
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, userId)))
    .where(
      and(
        eq(groups.inviteCode, code),
        gt(groups.codeExpiresAt, clock.now()),
        isNull(groups.archivedAt),
      ),
    );
  if (!row || row.blockedInviteCode === code) throw new FieldError('code', 'Code not valid');
  return row.group;
}

export async function buildInvitation(
  context: Context,
  userId: string,
  { id, name, type, region }: typeof groups.$inferSelect,
): Promise<Invitation & { id: string }> {
  const parts = await listParts(context, id);
  const suggestedPart = suggestPart(parts, await getUser(context, userId));
  return { id, name, type, region, parts, suggestedPart };
}

export async function previewInvitation(
  context: Context,
  userId: string,
  code: string,
): Promise<Invitation & { id: string }> {
  const group = await throttleFailures(context, INVITE_THROTTLE, userId, () =>
    findInvitingGroup(context, userId, code),
  );
  return buildInvitation(context, userId, group);
}

export async function joinGroup(
  context: Context,
  userId: string,
  input: JoinInput,
): Promise<Membership> {
  const {
    id: groupId,
    parts,
    suggestedPart,
  } = await previewInvitation(context, userId, input.code);
  const { part: requestedPart = suggestedPart } = input;
  const part = requestedPart && resolvePartName(parts, requestedPart);

  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    // A removal or a new code may have been committed while this request waited for the lock.
    await findInvitingGroup(transaction, userId, input.code);
    await activateMembership(transaction, { groupId, userId, part, role: 'member' });
    return getMembership(transaction, groupId, userId);
  });
}
