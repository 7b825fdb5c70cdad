import { endpoints } from '@ripieno/core';
import type { EventInput } from '@ripieno/core/contracts/events';
import type { GroupPageInput } from '@ripieno/core/contracts/groupPages';
import type { GroupInput } from '@ripieno/core/contracts/groups';
import { findCatalogueWork } from '@ripieno/dev-server/demo/works';
import type { TestConcert } from './concerts';
import { createGroup, type TestGroup } from './factories';
import type { TestServer } from './testServer';
import { publishConcert } from './works';

/** Creates a listed group and fills in its page. */
export async function createGroupWithPage(
  server: TestServer,
  input: Partial<GroupInput>,
  page: Partial<GroupPageInput>,
): Promise<TestGroup> {
  const group = await createGroup(server, input);
  await group.manager.call(endpoints.updateGroupPage, { params: group.params, body: page });
  return group;
}

/** Publishes a concert of the catalogue works that `workQueries` find, such as "dvorak 8". */
export async function publishProgramme(
  server: TestServer,
  group: TestGroup,
  workQueries: string[],
  input: Partial<EventInput> & { hoursFromNow?: number } = {},
): Promise<TestConcert> {
  const works = await Promise.all(
    workQueries.map((query) => findCatalogueWork(server.context, query)),
  );
  return publishConcert(server, group, works, input);
}

export async function setGroupListed(group: TestGroup, isPublic: boolean): Promise<void> {
  await group.manager.call(endpoints.updateGroupPage, { params: group.params, body: { isPublic } });
}
