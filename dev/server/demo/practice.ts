import type { Context } from '@ripieno/backend/context';
import { practiceEntries } from '@ripieno/backend/db/schema/practice';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import type { DemoGroups } from './groups';
import { getStableRandom } from './random';

const DAY_COUNT = 90;
const NOTES = [
  'Slow, with the metronome. Better than last week.',
  '',
  'The page turn still catches me out.',
  '',
];

const PRACTICE_PATTERNS = [
  { login: 'member', streakDays: 12, share: 0.85, pieces: 'Mozart, Eine kleine Nachtmusik' },
  { login: 'manager', streakDays: 3, share: 0.5, pieces: 'Dvořák, Symphony No. 9' },
  { login: 'visitor', streakDays: 5, share: 0.6, pieces: 'Long notes and scales' },
] as const;

/** Each streak ends yesterday, so that today has no entry yet. */
export async function seedPractice({ db, clock }: Context, { userIds }: DemoGroups): Promise<void> {
  const rows = PRACTICE_PATTERNS.flatMap(({ login, streakDays, share, pieces }) =>
    Array.from({ length: DAY_COUNT }, (_unused, index) => index + 1)
      .filter(
        (daysAgo) =>
          daysAgo <= streakDays ||
          (daysAgo > streakDays + 1 && getStableRandom(`${login} ${daysAgo}`) < share),
      )
      .map((daysAgo) => ({
        userId: userIds[login],
        date: format(subDays(clock.now(), daysAgo), 'yyyy-MM-dd'),
        minutes: 10 + 5 * Math.floor(14 * getStableRandom(`minutes ${login} ${daysAgo}`)),
        pieces,
        note: NOTES[(daysAgo - 1) % NOTES.length] ?? '',
        editedAt: subDays(clock.now(), daysAgo),
        clientId: 'demo',
      })),
  );
  await db.insert(practiceEntries).values(rows);
}
