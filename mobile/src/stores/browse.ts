import type { PerformanceQuery } from '@ripieno/core/contracts/publicPerformances';
import type { GroupFilterName, GroupQuery } from '@ripieno/core/contracts/search';
import { create } from 'zustand';

export type BrowseSegment = 'performances' | 'works' | 'groups' | 'recruitment';

export type PerformanceFilters = Pick<PerformanceQuery, 'period' | 'from' | 'to'>;

interface BrowseState {
  segment: BrowseSegment;
  /** The search text and the region apply to every segment. */
  text: string;
  region: string | undefined;
  groupFilters: Pick<GroupQuery, Exclude<GroupFilterName, 'region'>>;
  performanceFilters: PerformanceFilters;
}

/** Stored outside the screen, so that a search persists across navigation and sign-in. */
export const useBrowseStore = create<BrowseState>(() => ({
  segment: 'groups',
  text: '',
  region: undefined,
  groupFilters: {},
  performanceFilters: { period: 'upcoming' },
}));

/** `value` is one of the filter's facet values, or undefined to turn the filter off. */
export function setGroupFilter(name: GroupFilterName, value: string | undefined): void {
  useBrowseStore.setState(({ groupFilters }) =>
    name === 'region' ? { region: value } : { groupFilters: { ...groupFilters, [name]: value } },
  );
}

export function clearGroupFilters(): void {
  useBrowseStore.setState({ region: undefined, groupFilters: {} });
}
