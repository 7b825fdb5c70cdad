import { eq } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { duesSettings } from '../../db/schema/dues';
import { runDuesWrite } from './writes';

export async function getPaymentInstructions({ db }: Context, groupId: string): Promise<string> {
  const [settings] = await db.select().from(duesSettings).where(eq(duesSettings.groupId, groupId));
  return settings?.paymentInstructions ?? '';
}

export function savePaymentInstructions(
  context: Context,
  caller: Member,
  paymentInstructions: string,
): Promise<void> {
  return runDuesWrite(context, caller, async ({ db }) => {
    await db
      .insert(duesSettings)
      .values({ groupId: caller.groupId, paymentInstructions })
      .onConflictDoUpdate({ target: duesSettings.groupId, set: { paymentInstructions } });
  });
}
