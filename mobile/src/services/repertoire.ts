import { endpoints } from '@ripieno/core';
import type { RepertoireAddition, RepertoireEntry } from '@ripieno/core/contracts/repertoire';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages } from '../offline/queries';

export function useRepertoire(groupId: string): Resource<RepertoireEntry[]> {
  return useApiPages(endpoints.listRepertoire, { params: { groupId } }, { isStored: true });
}

export function addRepertoireWork(
  groupId: string,
  body: RepertoireAddition,
): Promise<RepertoireEntry> {
  return sendWrite(endpoints.addRepertoireWork, { params: { groupId }, body });
}
