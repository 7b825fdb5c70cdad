import type { BillInput, BillReceipt, ExtraBillInput } from '@ripieno/core/contracts/billing';
import { formatMoney } from '@ripieno/core/rules/money';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { and, eq, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { charges, duesActions, duesItems } from '../../db/schema/dues';
import { memberships } from '../../db/schema/memberships';
import { ConflictError, FieldError } from '../../errors';
import { isActiveMemberOf } from '../members/access';
import { claimClientId } from '../shared/operations';
import { assertDueDate } from './dueDates';
import { recordAction } from './history';
import { selectCharges } from './readCharges';
import { getItem, type ItemRow, notifyChargeOwners, runDuesWrite } from './writes';

async function insertCharges(
  transaction: Context,
  caller: Member,
  item: ItemRow,
  { amountMinor, dueDate, userIds, clientId }: ExtraBillInput,
): Promise<void> {
  assertDueDate(transaction, dueDate, caller.timeZone);
  const { rows } = await transaction.db.execute<{ id: string; itemId: string; userId: string }>(sql`
    insert into ${charges} (item_id, user_id, amount_minor, due_date)
    select ${item.id}, user_id, ${amountMinor}, ${dueDate} from ${memberships}
    where ${isActiveMemberOf(caller.groupId)} and ${equalsAny(memberships.userId, userIds)}
    returning id, item_id as "itemId", user_id as "userId"`);
  if (rows.length < userIds.length) {
    throw new FieldError(
      'userIds',
      'Someone you chose isn’t a member of this group, so nobody was billed.',
    );
  }
  await recordAction(transaction, caller, rows, { kind: 'bill', amountMinor, dueDate, clientId });
  await notifyChargeOwners(transaction, caller, rows, {
    title: `New bill: ${item.name}`,
    body: `${formatMoney(amountMinor, item.currency)} is due by ${formatDate(dueDate)}.`,
  });
}

async function getReceipt({ db }: Context, caller: Member, clientId: string): Promise<BillReceipt> {
  const [receipt] = await db
    .select({
      itemId: duesActions.itemId,
      chargeCount: sql<number>`cardinality(${duesActions.chargeIds})`,
    })
    .from(duesActions)
    .where(and(eq(duesActions.actorId, caller.userId), eq(duesActions.clientId, clientId)));
  return receipt ?? { itemId: null, chargeCount: 0 };
}

export function createBill(
  context: Context,
  caller: Member,
  input: BillInput,
): Promise<BillReceipt> {
  const { item: name, amountMinor, dueDate, clientId } = input;
  return runDuesWrite(context, caller, async (transaction, { id: groupId, currency }) => {
    if (await claimClientId(transaction, caller.userId, clientId)) {
      if (input.currency && input.currency !== currency) {
        throw new ConflictError(
          `The group now bills in ${currency}. Check the amount and try again.`,
        );
      }
      const item = getOnlyRow(
        await transaction.db
          .insert(duesItems)
          .values({ groupId, name, amountMinor, currency, dueDate })
          .returning(),
      );
      await insertCharges(transaction, caller, item, input);
    }
    return getReceipt(transaction, caller, clientId);
  });
}

export function extendBill(
  context: Context,
  caller: Member,
  itemId: string,
  input: ExtraBillInput,
): Promise<BillReceipt> {
  return runDuesWrite(context, caller, async (transaction) => {
    if (await claimClientId(transaction, caller.userId, input.clientId)) {
      const item = await getItem(transaction, caller.groupId, itemId);
      const [duplicate] = await selectCharges(
        transaction,
        and(eq(charges.itemId, itemId), equalsAny(charges.userId, input.userIds)),
      );
      if (duplicate) {
        throw new FieldError(
          'userIds',
          `${duplicate.displayName} has already been billed for this.`,
        );
      }
      await insertCharges(transaction, caller, item, input);
    }
    return getReceipt(transaction, caller, input.clientId);
  });
}
