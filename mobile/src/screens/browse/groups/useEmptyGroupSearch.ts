import { GROUP_FILTER_NAMES, type GroupQuery } from '@ripieno/core/contracts/search';
import { formatCount } from '@ripieno/core/rules/text';
import type { PlaceholderProps } from '../../../components/states/Placeholder';
import { useGroupFacets } from '../../../services/browse';
import { clearGroupFilters, setGroupFilter, useBrowseStore } from '../../../stores/browse';
import { describeFilter } from './groupFilters';

const NO_RESULTS = { icon: 'search-outline', title: 'No groups found' } as const;

/** The empty state of a search. It offers to drop the filter that hides the most groups. */
export function useEmptyGroupSearch(query: GroupQuery, isEmpty: boolean): PlaceholderProps {
  const facets = useGroupFacets(isEmpty ? query : null).data ?? [];
  const [facet] = facets
    .filter(({ unfilteredCount }) => unfilteredCount > 0)
    .sort((first, second) => second.unfilteredCount - first.unfilteredCount);
  const filterLabel = facet && describeFilter(facet.name, query);

  if (facet && filterLabel) {
    return {
      ...NO_RESULTS,
      message: `You’d find ${formatCount(facet.unfilteredCount, 'group')} without “${filterLabel}”.`,
      action: {
        label: `Remove “${filterLabel}”`,
        onPress: () => setGroupFilter(facet.name, undefined),
      },
    };
  }
  if (facet?.name === 'activity') {
    return {
      ...NO_RESULTS,
      message: `We left out ${formatCount(facet.unfilteredCount, 'group')} with no event in the last six months.`,
      action: { label: 'Show dormant groups', onPress: () => setGroupFilter('activity', 'any') },
    };
  }
  if (GROUP_FILTER_NAMES.some((name) => query[name])) {
    return {
      ...NO_RESULTS,
      message: 'No group matches this search with these filters.',
      action: { label: 'Clear filters', onPress: clearGroupFilters },
    };
  }
  if (!query.q) return { ...NO_RESULTS, message: 'Groups appear here as soon as they’re listed.' };
  return {
    ...NO_RESULTS,
    message: 'Try a town, a composer or fewer words.',
    action: { label: 'Show all groups', onPress: () => useBrowseStore.setState({ text: '' }) },
  };
}
