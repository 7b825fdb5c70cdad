import type { Context, Member } from '@ripieno/backend/context';
import { getOnlyRow } from '@ripieno/backend/db/queries';
import { users } from '@ripieno/backend/db/schema/accounts';
import { memberships } from '@ripieno/backend/db/schema/memberships';
import { createGroup } from '@ripieno/backend/services/groups/createGroup';
import type { GroupInput } from '@ripieno/core/contracts/groups';
import { findInstrumentByName } from '@ripieno/core/music/instruments';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { DEMO_LOGINS } from './logins';
import { generateName } from './names';

export const DEMO_REGION = 'Bristol';
export const DEMO_GROUP_KEYS = ['orchestra', 'choir', 'quintet'] as const;
export type DemoGroupKey = (typeof DEMO_GROUP_KEYS)[number];

export interface DemoMember extends Member {
  displayName: string;
}

export interface DemoGroup {
  groupId: string;
  manager: DemoMember;
  /** Includes the manager. */
  members: DemoMember[];
}

export interface DemoGroups extends Record<DemoGroupKey, DemoGroup> {
  userIds: Record<keyof typeof DEMO_LOGINS, string>;
}

interface Person {
  id: string;
  displayName: string;
  part: string;
}

async function createLogin(
  { db, clock }: Context,
  name: keyof typeof DEMO_LOGINS,
): Promise<Person> {
  const { email, profile } = DEMO_LOGINS[name];
  const row = { ...profile, authSubject: email, region: DEMO_REGION, createdAt: clock.now() };
  return getOnlyRow(await db.insert(users).values(row).returning());
}

export async function createPlayers(
  { db, clock }: Context,
  countByPart: Record<string, number>,
): Promise<Person[]> {
  const firstIndex = await db.$count(users);
  const rows = Object.entries(countByPart)
    .flatMap(([part, count]) => Array<string>(count).fill(part))
    .map((part, index) => ({
      authSubject: `player${firstIndex + index}@example.org`,
      displayName: generateName(firstIndex + index),
      instrument: findInstrumentByName(part)?.name,
      part,
      region: DEMO_REGION,
      createdAt: clock.now(),
    }));
  return db.insert(users).values(rows).returning();
}

/** The first of `people` is the manager. */
export async function seedGroup(
  context: Context,
  {
    ageInDays,
    ...input
  }: Pick<GroupInput, 'name' | 'type' | 'intro'> & Partial<GroupInput> & { ageInDays: number },
  people: Person[],
): Promise<DemoGroup> {
  const { id: groupId, timeZone } = await createGroup(context, getOnlyRow(people).id, {
    region: DEMO_REGION,
    timeZone: 'Europe/London',
    currency: 'GBP',
    ...input,
  });
  const members = people.map(({ id: userId, displayName, part }, index): DemoMember => {
    const role = index === 0 ? 'manager' : 'member';
    return { userId, groupId, displayName, part, role, timeZone, guestPerformanceId: null };
  });
  const joinedAt = subDays(context.clock.now(), ageInDays);
  await context.db.update(memberships).set({ joinedAt }).where(eq(memberships.groupId, groupId));
  await context.db
    .insert(memberships)
    .values(members.slice(1).map((member) => ({ ...member, status: 'active' as const, joinedAt })));
  return { groupId, manager: getOnlyRow(members), members };
}

export async function seedGroups(context: Context): Promise<DemoGroups> {
  const manager = await createLogin(context, 'manager');
  const member = await createLogin(context, 'member');
  const visitor = await createLogin(context, 'visitor');

  // An oboe and a horn are missing, for the demo's guest notice.
  // prettier-ignore
  const orchestraPlayers = await createPlayers(context, {
    Conductor: 1, Flute: 3, Oboe: 1, Clarinet: 2, Bassoon: 2, Horn: 3, Trumpet: 3, Trombone: 3,
    Tuba: 1, Timpani: 1, Percussion: 2, 'Violin I': 13, 'Violin II': 11, Viola: 10, Cello: 8,
    'Double bass': 4,
  });
  const singers = await createPlayers(context, {
    Conductor: 1,
    Soprano: 11,
    Alto: 9,
    Tenor: 6,
    Bass: 7,
    Accompanist: 1,
  });
  const quintetPlayers = await createPlayers(context, { Flute: 1, Oboe: 1, Horn: 1, Bassoon: 1 });

  return {
    userIds: { manager: manager.id, member: member.id, visitor: visitor.id },
    orchestra: await seedGroup(
      context,
      {
        name: 'Riverside Symphony',
        type: 'orchestra',
        intro:
          'Seventy friendly players who love the big symphonies. We give a concert each term, and newcomers can try a rehearsal before they decide.',
        ageInDays: 1500,
      },
      [manager, member, ...orchestraPlayers],
    ),
    choir: await seedGroup(
      context,
      {
        name: 'Clifton Voices',
        type: 'choir',
        intro:
          'A chamber choir that sings everything from Tallis to last year. Reading music helps, but a good ear will do.',
        ageInDays: 900,
      },
      [...singers, { ...member, part: 'Alto' }],
    ),
    quintet: await seedGroup(
      context,
      {
        name: 'Avon Wind Quintet',
        type: 'ensemble',
        partTemplate: 'windQuintet',
        intro:
          'Five wind players who meet on Sunday mornings and play in libraries, care homes and the odd garden.',
        ageInDays: 400,
      },
      [manager, ...quintetPlayers],
    ),
  };
}
