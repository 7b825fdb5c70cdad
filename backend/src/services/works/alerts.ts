import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { performances, programItems } from '../../db/schema/performances';
import { sentWorkAlerts, workAlerts } from '../../db/schema/workAlerts';
import { works } from '../../db/schema/works';
import type { WorkRow } from '../catalogue/workRows';
import { isPerformanceEvent } from '../concerts/readConcerts';
import { notifyUsers } from '../inbox/notifyUsers';
import { formatGroupTime } from '../shared/groupTime';
import { promoteWorks } from './groupWorks';

interface Concert {
  performance: typeof performances.$inferSelect;
  group: typeof groups.$inferSelect;
}

async function listProgrammeWorks({ db }: Context, performanceId: string): Promise<WorkRow[]> {
  const rows = await db
    .select({ work: works })
    .from(programItems)
    .innerJoin(works, eq(works.id, programItems.workId))
    .where(eq(programItems.performanceId, performanceId))
    .orderBy(programItems.position);
  return [...new Map(rows.map(({ work }) => [work.id, work])).values()];
}

/** Tells each follower who has not been told, naming the first of their works in the programme. */
async function sendWorkAlerts(
  transaction: Context,
  { performance, group }: Concert,
): Promise<void> {
  const programmeWorks = await listProgrammeWorks(transaction, performance.id);
  const identityKeys = programmeWorks.map((work) => work.identityKey);
  // Followers are found by identityKey, so that a group's own copy of a catalogue work alerts too.
  const { rows } = await transaction.db.execute<{ user_id: string; identity_key: string }>(sql`
    with followers as (
      select distinct on (user_id) user_id, identity_key
      from ${workAlerts} join ${works} on ${works.id} = ${workAlerts.workId}
      where ${equalsAny(works.identityKey, identityKeys)}
      order by user_id, array_position(${sql.param(identityKeys)}::text[], identity_key)
    ), claimed as (
      insert into ${sentWorkAlerts} (performance_id, user_id)
      select ${performance.id}, user_id from followers
      on conflict do nothing returning user_id
    )
    select user_id, identity_key from followers join claimed using (user_id)`);

  const date = formatDate(formatGroupTime(performance.date, group.timeZone), 'EEE d MMM yyyy');
  for (const work of new Map(programmeWorks.map((row) => [row.identityKey, row])).values()) {
    const userIds = rows
      .filter((row) => row.identity_key === work.identityKey)
      .map((row) => row.user_id);
    await notifyUsers(transaction, userIds, {
      kind: 'alert',
      title: `Coming up: ${formatShortWorkTitle(work)}`,
      body: joinDetails(group.name, date, performance.venue, performance.region),
      link: `/performances/${performance.id}`,
    });
  }
}

/**
 * Shares the group's own works of a public programme and alerts their followers. It is idempotent,
 * and does nothing for a draft or an unlisted group.
 */
export async function handleProgrammePublished(
  transaction: Context,
  performanceId: string,
): Promise<void> {
  const { performance, group, event } = getOnlyRow(
    await transaction.db
      .select({ performance: performances, group: groups, event: events })
      .from(performances)
      .innerJoin(groups, eq(groups.id, performances.groupId))
      .leftJoin(events, isPerformanceEvent)
      .where(eq(performances.id, performanceId)),
  );
  if (!performance.isPublic || !group.isPublic) return;

  // A concert without an event is history, whose unmatched works stay out of the catalogue.
  const ownWorks = (await listProgrammeWorks(transaction, performanceId)).filter(
    ({ scope }) => scope === 'group' || (scope === 'history' && event !== null),
  );
  await promoteWorks(transaction, ownWorks);
  if (performance.date > transaction.clock.now() && !event?.isCancelled) {
    await sendWorkAlerts(transaction, { performance, group });
  }
}

/**
 * Call it when a group becomes listed, because its published programmes become public only then.
 */
export async function handleGroupListed(transaction: Context, groupId: string): Promise<void> {
  const isPending = or(gt(performances.date, transaction.clock.now()), eq(works.scope, 'group'));
  const rows = await transaction.db
    .selectDistinct({ id: performances.id })
    .from(performances)
    .innerJoin(programItems, eq(programItems.performanceId, performances.id))
    .innerJoin(works, eq(works.id, programItems.workId))
    .where(and(eq(performances.groupId, groupId), performances.isPublic, isPending));
  for (const { id } of rows) await handleProgrammePublished(transaction, id);
}
