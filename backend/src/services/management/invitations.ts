import type { Group } from '@ripieno/core/contracts/groups';
import { getInvitePath } from '@ripieno/core/rules/inviteCode';
import { eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { groups } from '../../db/schema/groups';
import { renderInvitePoster } from '../../documents/invitePoster';
import { RuleError } from '../../errors';
import type { Download } from '../../media/transfer';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { generateInviteCode } from '../groups/inviteCodes';
import { getMyGroup } from '../groups/myGroups';
import { getGroupDate } from '../shared/groupTime';

export function regenerateInviteCode(
  context: Context,
  { userId, groupId }: Member,
): Promise<Group> {
  return runTransaction(context, async (transaction) => {
    await transaction.db
      .update(groups)
      .set(generateInviteCode(context.clock.now()))
      .where(eq(groups.id, groupId));
    await broadcastInvalidation(transaction, { groupId }, ['groups']);
    return getMyGroup(transaction, userId, groupId);
  });
}

export async function downloadInvitePoster(
  { db, clock, settings }: Context,
  groupId: string,
): Promise<Download> {
  const { name, inviteCode, codeExpiresAt, timeZone } = getOnlyRow(
    await db.select().from(groups).where(eq(groups.id, groupId)),
  );
  if (codeExpiresAt <= clock.now())
    throw new RuleError('code_expired', 'This code has expired. Make a new one first.');
  return {
    fileName: `Join ${name}.pdf`,
    content: await renderInvitePoster({
      groupName: name,
      inviteCode,
      inviteUrl: settings.publicUrl + getInvitePath(inviteCode),
      expiryDate: getGroupDate(codeExpiresAt, timeZone),
    }),
  };
}
