import { type Context, runTransaction } from '@ripieno/backend/context';
import { users } from '@ripieno/backend/db/schema/accounts';
import { inboxItems } from '@ripieno/backend/db/schema/inbox';
import { sql } from 'drizzle-orm';
import { seedAnnouncements } from './announcements';
import { seedAttendance } from './attendance';
import { seedCommunity } from './community';
import { seedConcerts } from './concerts';
import { seedDirectory } from './directory';
import { seedDues } from './dues';
import { seedSeasons } from './events';
import { seedGroups } from './groups';
import { seedInk } from './ink';
import { seedPractice } from './practice';
import { seedRecruitment } from './recruitment';
import { seedScores } from './scores';
import { seedStagePlans } from './stage';
import { seedRepertoire } from './works';

/** Seeds an empty database, dated from the context's clock. Other databases are left alone. */
export function seedDemoOnce(context: Context): Promise<void> {
  return runTransaction(context, async (transaction) => {
    // Serializes dev servers that start together on one database.
    await transaction.db.execute(sql`lock table ${users} in share row exclusive mode`);
    if ((await transaction.db.$count(users)) > 0) return;

    const groups = await seedGroups(transaction);
    const works = await seedRepertoire(transaction, groups);
    const scores = await seedScores(transaction, groups, works);
    await seedInk(transaction, groups, scores);
    const seasons = await seedSeasons(transaction, groups);
    await seedConcerts(transaction, groups, seasons, works);
    await seedStagePlans(transaction, groups);
    await seedAttendance(transaction, groups, seasons);
    await seedDues(transaction, groups);
    await seedDirectory(transaction, groups);
    await seedRecruitment(transaction, groups, seasons);
    await seedAnnouncements(transaction, groups);
    await seedPractice(transaction, groups);
    await seedCommunity(transaction, groups);
    // Otherwise the outbox would fill with mail for the seeded inbox items.
    await transaction.db.update(inboxItems).set({ mailedAt: context.clock.now() });
  });
}
