import { endpoints } from '@ripieno/core';
import type { PerformanceRecordEntry, PerformerList } from '@ripieno/core/contracts/performers';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';

export function usePerformanceRecord(): Resource<PerformanceRecordEntry[]> {
  return useApiPages(endpoints.listPerformanceRecord, { query: {} }, { isStored: true });
}

export function usePerformerList(performanceId: string): Resource<PerformerList> {
  return useApiQuery(endpoints.getPerformerList, { params: { performanceId } });
}

export async function savePerformer(
  performanceId: string,
  userId: string,
  part: string | null,
): Promise<void> {
  await sendWrite(endpoints.savePerformer, { params: { performanceId, userId }, body: { part } });
}

export async function removePerformer(performanceId: string, userId: string): Promise<void> {
  await sendWrite(endpoints.removePerformer, { params: { performanceId, userId } });
}
