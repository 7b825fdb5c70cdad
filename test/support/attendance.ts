import { users } from '@ripieno/backend/db/schema/accounts';
import { memberships } from '@ripieno/backend/db/schema/memberships';
import { endpoints } from '@ripieno/core';
import type { Mark, SavedMarks } from '@ripieno/core/contracts/attendance';
import { generateName } from '@ripieno/dev-server/demo/names';
import { createEditStamp, type TestGroup } from './factories';
import type { TestServer } from './testServer';

/** Saves marks, given by user id, as the group's manager. */
export function saveMarks(
  server: TestServer,
  group: TestGroup,
  eventId: string,
  marksByUserId: Record<string, Mark | null>,
): Promise<SavedMarks> {
  const marks = Object.entries(marksByUserId).map(([userId, mark]) => ({
    userId,
    mark,
    ...createEditStamp(server),
  }));
  return group.manager.call(endpoints.saveMarks, { params: { eventId }, body: { marks } });
}

/** Fills a roster quickly with members who never sign in, spread over the first `partCount` parts. */
export async function insertMembers(
  { context: { db }, clock }: TestServer,
  group: TestGroup,
  memberCount: number,
  partCount = group.parts.length,
): Promise<{ id: string; displayName: string }[]> {
  const people = await db
    .insert(users)
    .values(
      Array.from({ length: memberCount }, (_unused, index) => ({
        displayName: `${generateName(index)} ${index + 1}`,
        createdAt: clock.now(),
      })),
    )
    .returning({ id: users.id, displayName: users.displayName });
  await db.insert(memberships).values(
    people.map(({ id: userId }, index) => ({
      groupId: group.id,
      userId,
      role: 'member' as const,
      status: 'active' as const,
      part: group.parts[index % partCount]?.name,
      joinedAt: clock.now(),
    })),
  );
  return people;
}
