import { endpoints } from '@ripieno/core';
import { buildUrl } from '@ripieno/core/contracts/endpoint';
import type { InboxItem, NotificationKind } from '@ripieno/core/contracts/inbox';
import { getGroupLabel } from '@ripieno/core/rules/inbox';
import { joinDetails } from '@ripieno/core/rules/text';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, isNull, like } from 'drizzle-orm';
import { z } from 'zod';
import { type Context, runTransaction } from '../../context';
import { users } from '../../db/schema/accounts';
import { inboxItems } from '../../db/schema/inbox';
import { renderMail } from '../../documents/mail';
import { enqueueJob, type Job } from '../../jobs/job';
import { type Mail, RecipientRejectedError } from '../../ports/mailSender';
import { listDeliveries } from './inbox';
import { createUnsubscribeToken } from './settings';

const MAIL_DELAY_MINUTES = 10;
const MAILED_KINDS: NotificationKind[] = ['announcement', 'alert', 'decision', 'event'];

function buildMail(context: Context, userId: string, item: InboxItem): Omit<Mail, 'to'> {
  const { publicUrl } = context.settings;
  const token = createUnsubscribeToken(context, userId);
  return {
    subject: joinDetails(item.title, getGroupLabel(item)).replace(/\s+/g, ' '),
    ...renderMail({
      heading: item.title,
      paragraphs: [item.body],
      button: { label: 'Open in Ripieno', url: publicUrl + item.link },
      footerLink: {
        label: 'Stop emails about unread updates',
        url: `${publicUrl}/unsubscribe/${token}`,
      },
    }),
    // One-click unsubscribe as RFC 8058 defines it.
    headers: {
      'List-Unsubscribe': `<${publicUrl}${buildUrl(endpoints.unsubscribeFromMail, { params: { token } })}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

/** Claims the item and then sends. A concurrent run skips it, and a failure rolls the claim back. */
async function mailItemOnce(transaction: Context, userId: string, item: InboxItem): Promise<void> {
  const [recipient] = await transaction.db
    .update(inboxItems)
    .set({ mailedAt: transaction.clock.now() })
    .from(users)
    .where(
      and(
        eq(inboxItems.notificationId, item.id),
        eq(inboxItems.userId, userId),
        isNull(inboxItems.mailedAt),
        eq(users.id, userId),
        users.isMailEnabled,
        like(users.authSubject, '%@%'),
      ),
    )
    .returning({ email: users.authSubject });
  if (!recipient?.email) return;
  try {
    await transaction.mailSender.send({
      to: recipient.email,
      ...buildMail(transaction, userId, item),
    });
  } catch (error) {
    // Retrying an address that does not exist harms the sender's reputation, so the claim stays.
    if (!(error instanceof RecipientRejectedError)) throw error;
  }
}

export const mailUnreadItemsJob: Job<{ notificationId: string }> = {
  name: 'mail_unread_items',
  payloadSchema: z.object({ notificationId: z.string() }),
  async run(context, { notificationId }) {
    let failureCount = 0;
    for (const { userId, item } of await listDeliveries(context, notificationId)) {
      if (item.isRead || item.isMuted) continue;
      // A failure for one address must not block the others. Its error names the address, so it is
      // not logged.
      await runTransaction(context, (transaction) => mailItemOnce(transaction, userId, item)).catch(
        () => failureCount++,
      );
    }
    if (failureCount > 0)
      throw new Error(
        `Mail for notification ${notificationId} failed for ${failureCount} recipients`,
      );
  },
};

export async function scheduleUnreadMail(
  transaction: Context,
  notificationId: string,
  kind: NotificationKind,
): Promise<void> {
  if (!MAILED_KINDS.includes(kind)) return;
  const runAt = addMinutes(transaction.clock.now(), MAIL_DELAY_MINUTES);
  await enqueueJob(transaction, mailUnreadItemsJob, { notificationId }, { runAt });
}
