import { getOnlyRow } from '@ripieno/backend/db/queries';
import { programItems } from '@ripieno/backend/db/schema/performances';
import { replaceSections } from '@ripieno/backend/services/concerts/chairStorage';
import type { EventInput } from '@ripieno/core/contracts/events';
import { eq } from 'drizzle-orm';
import { createEvent, type TestGroup } from './factories';
import type { TestServer } from './testServer';

export interface TestConcert {
  id: string;
  eventId: string;
  groupId: string;
  /** The path parameters of the performance's endpoints. */
  params: { performanceId: string };
}

/** Creates a draft performance and its event, by default a week after the test clock. */
export async function createConcert(
  server: TestServer,
  group: TestGroup,
  input: Partial<EventInput> & { hoursFromNow?: number } = {},
): Promise<TestConcert> {
  const event = await createEvent(server, group, {
    title: 'Spring Concert',
    venue: 'Town Hall',
    hoursFromNow: 7 * 24,
    ...input,
    type: 'performance',
  });
  const id = event.performanceId ?? '';
  return { id, eventId: event.id, groupId: group.id, params: { performanceId: id } };
}

/**
 * Appends a work, or an interval for a null `workId`, and returns the item's id. `holdersByPart`
 * lists each part's user ids, principal first, with null for an empty chair.
 */
export async function insertProgrammeItem(
  { context }: TestServer,
  concert: TestConcert,
  workId: string | null,
  holdersByPart: Record<string, (string | null)[]> = {},
): Promise<string> {
  const position = await context.db.$count(
    programItems,
    eq(programItems.performanceId, concert.id),
  );
  const { id } = getOnlyRow(
    await context.db
      .insert(programItems)
      .values({ performanceId: concert.id, workId, position })
      .returning(),
  );
  const sections = Object.entries(holdersByPart).map(([part, userIds]) => ({
    part,
    isRosterSized: false,
    divisionCount: 1,
    chairs: userIds.map((userId) => ({ userId, instrument: null, doublings: [] })),
  }));
  await replaceSections(context, concert.groupId, [{ id, sections }]);
  return id;
}
