import { useNavigation } from '@react-navigation/native';
import type { PerformanceSummary } from '@ripieno/core/contracts/publicPerformances';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { DateTile } from '../../../components/DateTile';
import { ExpandableListCard } from '../../../components/ExpandableListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { ResourceView } from '../../../components/states/ResourceView';
import { Text } from '../../../components/Text';
import { useGroupPerformances } from '../../../services/browse';

const INITIAL_ROW_COUNT = 4;

function ConcertRows({ performances }: { performances: PerformanceSummary[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <ExpandableListCard initialRowCount={INITIAL_ROW_COUNT}>
      {performances.map(({ id, title, date, venue, works }) => (
        <ListRow
          key={id}
          title={title}
          titleVariant="name"
          subtitle={joinDetails(...new Set(works.map((work) => work.composerSurname))) || venue}
          subtitleLineLimit={2}
          leading={<DateTile date={date} caption="month" tone="warning" />}
          onPress={() => navigation.navigate('Performance', { performanceId: id })}
        />
      ))}
    </ExpandableListCard>
  );
}

export function UpcomingConcerts({ groupId }: { groupId: string }): ReactNode {
  const performances = useGroupPerformances(groupId, { period: 'upcoming' }).data ?? [];
  if (performances.length === 0) return null;
  return (
    <>
      <SectionHeading title="Coming up" />
      <ConcertRows performances={performances} />
    </>
  );
}

/** The concerts of the last year in which the group gave any. */
export function RecentHistory({ groupId }: { groupId: string }): ReactNode {
  const navigation = useNavigation();
  const history = useGroupPerformances(groupId, { period: 'past' });
  const year = history.data?.[0]?.date.slice(0, 4);
  const allSeasons = {
    label: 'All seasons',
    onPress: () => navigation.navigate('GroupHistory', { groupId }),
  };
  return (
    <>
      <SectionHeading title={joinDetails('History', year)} action={year ? allSeasons : undefined} />
      <ResourceView resource={history} skeletonCardCount={1}>
        {(performances) =>
          year ? (
            <ConcertRows performances={performances.filter(({ date }) => date.startsWith(year))} />
          ) : (
            <Card>
              <Text color="secondary">No past concerts have been added yet.</Text>
            </Card>
          )
        }
      </ResourceView>
    </>
  );
}
