import { endpoints } from '@ripieno/core';
import type {
  Composer,
  ComposerQuery,
  Work,
  WorkAlert,
  WorkDetail,
  WorkPerformance,
  WorkPerformanceQuery,
  WorkQuery,
} from '@ripieno/core/contracts/works';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { useUserId } from '../stores/session';

export function useWorkSearch(query: WorkQuery): Resource<Work[]> {
  return useApiPages(endpoints.searchWorks, { query }, { keepsPreviousData: true });
}

export function useWork(workId: string): Resource<WorkDetail> {
  return useApiQuery(endpoints.getWork, { params: { workId } });
}

export function useWorkPerformances(
  workId: string,
  query: WorkPerformanceQuery,
): Resource<WorkPerformance[]> {
  return useApiPages(endpoints.listWorkPerformances, { params: { workId }, query });
}

export function useComposers(query: ComposerQuery): Resource<Composer[]> {
  return useApiPages(endpoints.listComposers, { query }, { keepsPreviousData: true });
}

/** The query is disabled without `composerId`. */
export function useComposer(composerId: string | null): Resource<Composer> {
  return useApiQuery(endpoints.getComposer, composerId ? { params: { composerId } } : null);
}

export function useWorkAlerts(): Resource<WorkAlert[]> {
  return useApiPages(endpoints.listWorkAlerts, useUserId() ? {} : null, { isStored: true });
}

export async function setWorkAlert(workId: string, isOn: boolean): Promise<void> {
  await sendWrite(isOn ? endpoints.saveWorkAlert : endpoints.deleteWorkAlert, {
    params: { workId },
  });
}
