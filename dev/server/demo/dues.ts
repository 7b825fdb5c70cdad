import { randomUUID } from 'node:crypto';
import type { Context } from '@ripieno/backend/context';
import { createBill } from '@ripieno/backend/services/dues/billing';
import { changeCharges } from '@ripieno/backend/services/dues/changeCharges';
import { savePaymentInstructions } from '@ripieno/backend/services/dues/paymentInstructions';
import { listCharges } from '@ripieno/backend/services/dues/readCharges';
import { getGroupDate } from '@ripieno/backend/services/shared/groupTime';
import type { ChargeChange } from '@ripieno/core/contracts/billing';
import { shiftDate } from '@ripieno/core/rules/wallClock';
import { subDays } from 'date-fns/subDays';
import { sql } from 'drizzle-orm';
import { withFixedClock } from './fixedClock';
import { DEMO_GROUP_KEYS, type DemoGroup, type DemoGroupKey, type DemoGroups } from './groups';
import { DEMO_LOGINS } from './logins';
import { chooseWeightedValue } from './random';

const PAYMENT_DAYS = 21;

interface BillPlan {
  item: string;
  amountMinor: number;
  ageInDays: number;
  paidShare: number;
  /** Whether the member login has paid. */
  isPaidByMember: boolean;
}

// prettier-ignore
const BILL_PLANS: Record<DemoGroupKey, BillPlan[]> = {
  orchestra: [
    { item: 'First term subscription', amountMinor: 6000, ageInDays: 95, paidShare: 0.92, isPaidByMember: true },
    { item: 'Music hire', amountMinor: 1200, ageInDays: 28, paidShare: 0.8, isPaidByMember: false },
    { item: 'Workshop day', amountMinor: 1800, ageInDays: 12, paidShare: 0.55, isPaidByMember: false },
    { item: 'Second term subscription', amountMinor: 6000, ageInDays: 7, paidShare: 0.4, isPaidByMember: true },
  ],
  choir: [
    { item: 'Annual subscription', amountMinor: 9000, ageInDays: 80, paidShare: 0.9, isPaidByMember: true },
    { item: 'Fauré vocal score', amountMinor: 850, ageInDays: 9, paidShare: 0.5, isPaidByMember: false },
  ],
  quintet: [
    { item: 'Room hire', amountMinor: 2400, ageInDays: 10, paidShare: 0.6, isPaidByMember: true },
  ],
};

function createPastContext(context: Context, ageInDays: number): Context {
  return withFixedClock(context, subDays(context.clock.now(), ageInDays));
}

async function seedBill(
  context: Context,
  { manager, members }: DemoGroup,
  plan: BillPlan,
): Promise<void> {
  const billingContext = createPastContext(context, plan.ageInDays);
  const billingDate = getGroupDate(billingContext.clock.now(), manager.timeZone);
  const { itemId } = await createBill(billingContext, manager, {
    item: plan.item,
    amountMinor: plan.amountMinor,
    dueDate: shiftDate(billingDate, PAYMENT_DAYS),
    userIds: members.map(({ userId }) => userId),
    clientId: randomUUID(),
  });
  if (!itemId) throw new Error(`createBill returned no itemId for "${plan.item}"`);
  const { items: charges } = await listCharges(context, manager, { itemId });

  const transfer: ChargeChange = {
    kind: 'pay',
    paidAt: shiftDate(billingDate, 2),
    method: 'Bank transfer',
  };
  const changeShares: [ChargeChange, number][] = [
    [transfer, plan.paidShare * 0.8],
    [{ kind: 'pay', paidAt: shiftDate(billingDate, 4), method: 'Cash' }, plan.paidShare * 0.2],
    [{ kind: 'waive' }, 0.04],
  ];
  function chooseChange(displayName: string): ChargeChange | null {
    if (displayName === DEMO_LOGINS.member.profile.displayName)
      return plan.isPaidByMember ? transfer : null;
    return chooseWeightedValue(`dues ${plan.item} ${displayName}`, changeShares);
  }

  const confirmationContext = createPastContext(context, plan.ageInDays - 5);
  for (const [change] of changeShares) {
    const chosenCharges = charges.filter(({ displayName }) => chooseChange(displayName) === change);
    const chargeIds = chosenCharges.map(({ id }) => id);
    if (chargeIds.length > 0) {
      await changeCharges(confirmationContext, manager, itemId, { chargeIds, change });
    }
  }
}

export async function seedDues(context: Context, groups: DemoGroups): Promise<void> {
  for (const name of DEMO_GROUP_KEYS) {
    await savePaymentInstructions(
      context,
      groups[name].manager,
      'Sort code 00-00-00, account 12345678.\nUse your surname as the reference, or bring cash to rehearsal.',
    );
    for (const plan of BILL_PLANS[name]) await seedBill(context, groups[name], plan);
  }
  // Left unread, these backdated notifications would all be mailed when the server starts.
  await context.db.execute(sql`
    update inbox_items set read_at = created_at
    where notification_id in (select id from notifications where kind = 'dues')`);
}
