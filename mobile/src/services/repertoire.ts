import { endpoints } from '@ripieno/core';
import type {
  RepertoireAddition,
  RepertoireEntry,
  RepertoireUpdate,
  WorkName,
} from '@ripieno/core/contracts/repertoire';
import type { Work } from '@ripieno/core/contracts/works';
import { callApi } from '../api/client';
import { ApiError } from '../api/errors';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages } from '../offline/queries';

const NOT_IN_REPERTOIRE_ERROR = new ApiError(404, {
  code: 'not_found',
  message: 'This work isn’t in the repertoire.',
});

export function useRepertoire(groupId: string): Resource<RepertoireEntry[]> {
  return useApiPages(endpoints.listRepertoire, { params: { groupId } }, { isStored: true });
}

export function useRepertoireEntry(groupId: string, workId: string): Resource<RepertoireEntry> {
  const repertoire = useRepertoire(groupId);
  const data = repertoire.data?.find(({ id }) => id === workId);
  return {
    ...repertoire,
    data,
    error: repertoire.data && !data ? NOT_IN_REPERTOIRE_ERROR : repertoire.error,
  };
}

export async function fetchCloseWorks(groupId: string, query: WorkName): Promise<Work[]> {
  return (await callApi(endpoints.listCloseWorks, { params: { groupId }, query })).items;
}

export function addRepertoireWork(
  groupId: string,
  body: RepertoireAddition,
): Promise<RepertoireEntry> {
  return sendWrite(endpoints.addRepertoireWork, { params: { groupId }, body });
}

export async function updateRepertoireEntry(
  groupId: string,
  workId: string,
  body: RepertoireUpdate,
): Promise<void> {
  await sendWrite(endpoints.updateRepertoireEntry, { params: { groupId, workId }, body });
}

export async function removeRepertoireEntry(groupId: string, workId: string): Promise<void> {
  await sendWrite(endpoints.removeRepertoireEntry, { params: { groupId, workId } });
}
