import { endpoints } from '@ripieno/core';
import type {
  RepertoireEntry,
  RepertoireUpdate,
  WorkName,
} from '@ripieno/core/contracts/repertoire';
import type { TestGroup } from './factories';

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
