import type { PerformanceSummary } from '@ripieno/core/contracts/publicPerformances';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ComponentProps, ReactNode } from 'react';
import { ResourceList } from '../../../components/frames/ListFrame';
import { SectionHeading } from '../../../components/SectionHeading';
import { PerformanceCard } from './PerformanceCard';

const HEADING_PATTERNS = { month: 'MMMM yyyy', year: 'yyyy' };

type ListProps = ComponentProps<typeof ResourceList<PerformanceSummary>>;

interface PerformanceTimelineProps extends Pick<ListProps, 'resource' | 'empty' | 'intro'> {
  query: string;
  headingUnit: keyof typeof HEADING_PATTERNS;
  showsGroups: boolean;
}

/** Performances with their programmes, under a heading for each month or year. */
export function PerformanceTimeline({
  query,
  headingUnit,
  showsGroups,
  ...listProps
}: PerformanceTimelineProps): ReactNode {
  const getHeading = ({ date }: PerformanceSummary): string =>
    formatDate(date, HEADING_PATTERNS[headingUnit]);
  return (
    <ResourceList
      {...listProps}
      getKey={(performance) => performance.id}
      renderItem={(performance, index) => {
        const previous = listProps.resource.data?.[index - 1];
        const heading = getHeading(performance);
        return (
          <>
            {(!previous || getHeading(previous) !== heading) && <SectionHeading title={heading} />}
            <PerformanceCard performance={performance} query={query} showsGroup={showsGroups} />
          </>
        );
      }}
    />
  );
}
