import type { Group, GroupInput } from '@ripieno/core/contracts/groups';
import { findInstrumentByName } from '@ripieno/core/music/instruments';
import { suggestPart } from '@ripieno/core/music/parts';
import { DEFAULT_PART_TEMPLATES, listTemplateParts } from '@ripieno/core/music/partTemplates';
import { type Context, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { groups, parts } from '../../db/schema/groups';
import { getUser } from '../accounts/profile';
import { reindexGroup } from '../browse/reindexGroup';
import { activateMembership } from '../members/membership';
import { consumeThrottle, type Throttle } from '../shared/throttle';
import { generateInviteCode } from './inviteCodes';
import { assertCurrency, assertTimeZone } from './locale';
import { getMyGroup } from './myGroups';

const GROUP_THROTTLE: Throttle = {
  name: 'new-group',
  maxHits: 20,
  windowMinutes: 60,
  message: 'You have created a lot of groups. Try again in an hour.',
};

export async function createGroup(
  context: Context,
  userId: string,
  input: GroupInput,
): Promise<Group> {
  const { partTemplate = DEFAULT_PART_TEMPLATES[input.type], isPublic = true, ...fields } = input;
  assertTimeZone(fields.timeZone);
  assertCurrency(fields.currency);
  await consumeThrottle(context, GROUP_THROTTLE, userId);
  const createdAt = context.clock.now();

  return runTransaction(context, async (transaction) => {
    const { id: groupId } = getOnlyRow(
      await transaction.db
        .insert(groups)
        .values({ ...fields, ...generateInviteCode(createdAt), isPublic, createdAt })
        .returning({ id: groups.id }),
    );
    const groupParts = await transaction.db
      .insert(parts)
      .values(
        listTemplateParts(partTemplate).map((name, position) => ({
          groupId,
          name,
          position,
          instrument: findInstrumentByName(name)?.id,
        })),
      )
      .returning();
    const part = suggestPart(groupParts, await getUser(transaction, userId));
    await activateMembership(transaction, { groupId, userId, part, role: 'manager' });
    await reindexGroup(transaction, groupId);
    return getMyGroup(transaction, userId, groupId);
  });
}
