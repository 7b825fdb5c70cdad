import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { useWorkPerformances } from '../../services/works';
import { useBrowseStore } from '../../stores/browse';

interface WorkPerformancesProps {
  workId: string;
  period: 'upcoming' | 'past';
}

/** The public performances of a work in Browse's region. */
export function WorkPerformances({ workId, period }: WorkPerformancesProps): ReactNode {
  const navigation = useNavigation();
  const region = useBrowseStore((state) => state.region);
  const performances = useWorkPerformances(workId, { period, region });
  const emptyTitlePrefix = region ? `No group in ${region}` : 'No group';
  if (performances.data?.length === 0) {
    return (
      <Card>
        <Text color="secondary">
          {period === 'upcoming'
            ? `${emptyTitlePrefix} has announced it yet.`
            : `${emptyTitlePrefix} has it in its history yet.`}
        </Text>
      </Card>
    );
  }
  return (
    <ResourceView resource={performances} skeletonCardCount={1}>
      {(items) => (
        <ListCard>
          {items.map((performance) => (
            <ListRow
              key={performance.id}
              leading={
                <DateTile
                  date={performance.date}
                  caption="month"
                  tone={period === 'upcoming' ? 'warning' : 'neutral'}
                />
              }
              title={performance.groupName}
              titleVariant="name"
              subtitle={joinDetails(
                formatDate(performance.date, 'yyyy'),
                performance.title,
                performance.region,
              )}
              onPress={() => navigation.navigate('Performance', { performanceId: performance.id })}
            />
          ))}
          {performances.loadMore && (
            <Button variant="link" label="Show more" onPress={performances.loadMore} />
          )}
        </ListCard>
      )}
    </ResourceView>
  );
}
