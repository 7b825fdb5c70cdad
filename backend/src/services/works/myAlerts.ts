import type { Page } from '@ripieno/core/contracts/common';
import type { WorkAlert } from '@ripieno/core/contracts/works';
import { and, eq, gte, min } from 'drizzle-orm';
import type { Context } from '../../context';
import { programItems } from '../../db/schema/performances';
import { performanceSearch } from '../../db/schema/search';
import { workAlerts } from '../../db/schema/workAlerts';
import { works } from '../../db/schema/works';
import { RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { buildSinglePage } from '../shared/pagination';
import { getWork } from './readWork';
import { workColumns } from './workColumns';

const MAX_ALERT_COUNT = 500;

export async function listWorkAlerts(
  { db, clock }: Context,
  userId: string,
): Promise<Page<WorkAlert>> {
  const upcoming = db
    .select({ nextDate: min(performanceSearch.localDate).as('next_date') })
    .from(programItems)
    .innerJoin(performanceSearch, eq(performanceSearch.performanceId, programItems.performanceId))
    .where(
      and(
        eq(programItems.workId, works.id),
        performanceSearch.isListed,
        gte(performanceSearch.date, clock.now()),
      ),
    )
    .as('upcoming');
  const rows = await db
    .select({ ...workColumns, nextDate: upcoming.nextDate })
    .from(workAlerts)
    .innerJoin(works, eq(works.id, workAlerts.workId))
    .crossJoinLateral(upcoming)
    .where(eq(workAlerts.userId, userId))
    .orderBy(works.sortKey);
  return buildSinglePage(rows);
}

export async function saveWorkAlert(
  context: Context,
  userId: string,
  workId: string,
): Promise<void> {
  const { db } = context;
  if (!(await getWork(context, workId)).isInCatalogue) {
    throw new RuleError('not_in_catalogue', 'Alerts are for works in the shared catalogue.');
  }
  if ((await db.$count(workAlerts, eq(workAlerts.userId, userId))) >= MAX_ALERT_COUNT) {
    throw new RuleError(
      'too_many_alerts',
      `You can have at most ${MAX_ALERT_COUNT} alerts. Turn one off first.`,
    );
  }
  await db.insert(workAlerts).values({ userId, workId }).onConflictDoNothing();
  await broadcastInvalidation(context, { userId }, ['alerts']);
}

export async function deleteWorkAlert(
  context: Context,
  userId: string,
  workId: string,
): Promise<void> {
  await context.db
    .delete(workAlerts)
    .where(and(eq(workAlerts.userId, userId), eq(workAlerts.workId, workId)));
  await broadcastInvalidation(context, { userId }, ['alerts']);
}
