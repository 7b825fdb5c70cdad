import { getOnlyRow } from '@ripieno/backend/db/queries';
import { endpoints } from '@ripieno/core';
import type {
  RepertoireEntry,
  RepertoireUpdate,
  WorkName,
} from '@ripieno/core/contracts/repertoire';
import type { Work } from '@ripieno/core/contracts/works';
import { createConcert, type TestConcert } from './concerts';
import type { TestGroup } from './factories';
import type { TestServer } from './testServer';

let workCount = 0;

/** Adds a work of the group's own to its repertoire. Each default title is different. */
export async function createWork(
  group: TestGroup,
  {
    title = `Harbour Sketch No. ${++workCount}`,
    composer = 'Ada Marsh',
    catalogNo,
    ...details
  }: Partial<WorkName> & RepertoireUpdate = {},
): Promise<RepertoireEntry> {
  const work = await group.manager.call(endpoints.addRepertoireWork, {
    params: group.params,
    body: { title, composer, catalogNo },
  });
  if (Object.keys(details).length === 0) return work;
  return group.manager.call(endpoints.updateRepertoireEntry, {
    params: { ...group.params, workId: work.id },
    body: details,
  });
}

/** The first result of a catalogue search, such as "dvorak 9". */
export async function findWork(server: TestServer, q: string): Promise<Work> {
  return getOnlyRow((await server.anonymous.call(endpoints.searchWorks, { query: { q } })).items);
}

/** Creates a concert of `works` and publishes it. */
export async function publishConcert(
  server: TestServer,
  group: TestGroup,
  works: { id: string }[],
  input?: Parameters<typeof createConcert>[2],
): Promise<TestConcert> {
  const concert = await createConcert(server, group, input);
  const { params } = concert;
  for (const { id: workId } of works) {
    await group.manager.call(endpoints.addProgrammeItem, { params, body: { workId } });
  }
  await group.manager.call(endpoints.setConcertPublication, { params, body: { isPublic: true } });
  return concert;
}
