import { subHours } from 'date-fns/subHours';
import { and, between, eq } from 'drizzle-orm';
import { z } from 'zod';
import { runTransaction } from '../../context';
import { notices } from '../../db/schema/recruitment';
import type { Job } from '../../jobs/job';
import { reindexGroup } from './reindexGroup';

// Longer than the schedule's interval, so that the next run covers a missed one.
const LOOKBACK_HOURS = 24;

/** A notice expires without a write, so its parts have to be taken out of the searched text. */
export const reindexExpiredNoticesJob: Job = {
  name: 'reindex_expired_notices',
  schedule: '1 * * * *',
  payloadSchema: z.unknown(),
  async run(context) {
    const now = context.clock.now();
    const rows = await context.db
      .selectDistinct({ groupId: notices.groupId })
      .from(notices)
      .where(
        and(
          eq(notices.status, 'open'),
          between(notices.closesAt, subHours(now, LOOKBACK_HOURS), now),
        ),
      );
    for (const { groupId } of rows) {
      await runTransaction(context, (transaction) => reindexGroup(transaction, groupId));
    }
  },
};
