import { endpoints } from '@ripieno/core';
import type { Work, WorkQuery } from '@ripieno/core/contracts/works';
import { type Resource, useApiPages } from '../offline/queries';

/** A null `query` searches nothing. */
export function useWorkSearch(query: WorkQuery | null): Resource<Work[]> {
  return useApiPages(endpoints.searchWorks, query && { query }, { keepsPreviousData: true });
}
