import type { PerformanceQuery } from '@ripieno/core/contracts/publicPerformances';
import type { ReactNode } from 'react';
import type { ButtonAction } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { toOptions } from '../../../components/fields/option';
import { usePerformanceSearch } from '../../../services/browse';
import { type PerformanceFilters, useBrowseStore } from '../../../stores/browse';
import { FilterBar } from '../FilterBar';
import { FilterChip } from '../FilterChip';
import { useBrowseSearch } from '../useBrowseSearch';
import { DateRangeSheet, describeDateRange } from './DateRangeSheet';
import { PerformanceTimeline } from './PerformanceTimeline';

const PERIOD_OPTIONS = toOptions({ upcoming: 'Upcoming', past: 'Past' });

function updateFilters(changes: PerformanceFilters): void {
  useBrowseStore.setState(({ performanceFilters }) => ({
    performanceFilters: { ...performanceFilters, ...changes },
  }));
}

function clearDates(): void {
  updateFilters({ from: undefined, to: undefined });
}

/** The next way to widen a search that found nothing, narrowest filter first. */
function getWideningAction(query: PerformanceQuery): ButtonAction | undefined {
  const { q, region, period, from, to } = query;
  if (from || to) return { label: 'Show all dates', onPress: clearDates };
  if (region)
    return {
      label: `Remove “${region}”`,
      onPress: () => useBrowseStore.setState({ region: undefined }),
    };
  if (period === 'upcoming')
    return { label: 'Show past performances', onPress: () => updateFilters({ period: 'past' }) };
  return q
    ? { label: 'Show all performances', onPress: () => useBrowseStore.setState({ text: '' }) }
    : undefined;
}

export function PerformancesSegment(): ReactNode {
  const query = { ...useBrowseSearch(), ...useBrowseStore((state) => state.performanceFilters) };
  const performances = usePerformanceSearch(query);
  return (
    <>
      <FilterBar>
        <FilterChip
          label="Dates"
          valueLabel={describeDateRange(query)}
          onClear={clearDates}
          renderSheet={(onClose) => <DateRangeSheet onClose={onClose} />}
        />
        {PERIOD_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === query.period}
            onPress={() => updateFilters({ period: value })}
          />
        ))}
      </FilterBar>
      <PerformanceTimeline
        // A new search starts at the top.
        key={JSON.stringify(query)}
        resource={performances}
        query={query.q}
        headingUnit="month"
        showsGroups
        empty={{
          icon: 'ticket-outline',
          title: `No ${query.period} performances`,
          message: query.q
            ? 'Try a composer, a work, a venue or a group.'
            : 'Concerts appear here when a group publishes them.',
          action: getWideningAction(query),
        }}
      />
    </>
  );
}
