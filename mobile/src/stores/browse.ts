import type { NoticeQuery } from '@ripieno/core/contracts/notices';
import type { PerformanceQuery } from '@ripieno/core/contracts/publicPerformances';
import type { GroupFilterName, GroupQuery } from '@ripieno/core/contracts/search';
import type { Period, WorkGenre } from '@ripieno/core/contracts/works';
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
  /** `period` narrows the index of composers. A `genre`, like a search, lists works instead. */
  workFilters: { period?: Period; genre?: WorkGenre };
  noticeFilters: Pick<NoticeQuery, 'kind' | 'part'>;
}

/** Stored outside the screen, so that a search persists across navigation and sign-in. */
export const useBrowseStore = create<BrowseState>(() => ({
  segment: 'groups',
  text: '',
  region: undefined,
  groupFilters: {},
  performanceFilters: { period: 'upcoming' },
  workFilters: {},
  noticeFilters: {},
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
