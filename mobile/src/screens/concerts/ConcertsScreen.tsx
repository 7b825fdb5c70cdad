import { useNavigation } from '@react-navigation/native';
import type { ConcertQuery, ConcertSummary } from '@ripieno/core/contracts/concerts';
import type { Group } from '@ripieno/core/contracts/groups';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { toOptions } from '../../components/fields/option';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { DisclosureIcon } from '../../components/Icon';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useConcerts } from '../../services/concerts';
import { GroupGate } from '../groups/GroupGate';
import { getStatusBadge, type PrepTab, summarizeList } from './labels';

const PERIOD_LABELS = { upcoming: 'Upcoming', past: 'Past' };

function ConcertCard({
  concert,
  isManager,
  prepTab,
}: {
  concert: ConcertSummary;
  isManager: boolean;
  prepTab: PrepTab;
}): ReactNode {
  const navigation = useNavigation();
  const params = { performanceId: concert.id };
  return (
    <Card
      onPress={() =>
        isManager
          ? navigation.navigate('ConcertPrep', { ...params, tab: prepTab })
          : navigation.navigate('Concert', params)
      }
    >
      <Row gap="md">
        <DateTile
          date={concert.startsAt}
          caption="month"
          tone={concert.isCancelled ? 'neutral' : 'warning'}
        />
        <Column gap="xs" align="flex-start" fills>
          <Text variant="name">{concert.title}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails(formatDate(concert.startsAt, 'yyyy'), concert.venue)}
          </Text>
          <Text variant="detail">{summarizeList(concert.composers, 4) || 'No programme yet'}</Text>
          {(isManager || concert.isCancelled) && <Badge {...getStatusBadge(concert)} />}
        </Column>
        <DisclosureIcon />
      </Row>
    </Card>
  );
}

function ConcertList({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<ConcertQuery['period']>('upcoming');
  const isManager = group.role === 'manager';
  const params = { groupId: group.id };
  const { action, ...empty } = {
    upcoming: {
      title: 'No concerts planned',
      message: isManager
        ? 'Add a concert, then pick its works, see who is missing and seat everyone.'
        : 'When a manager plans one, its programme and your seat appear here.',
      action: { label: 'New concert', onPress: () => navigation.navigate('NewConcert', params) },
    },
    past: {
      title: 'No past concerts',
      message: 'A concert moves here once it has taken place.',
      action: {
        label: 'Add a past concert',
        onPress: () => navigation.navigate('PastConcertForm', params),
      },
    },
  }[period];
  return (
    <ListFrame
      header={
        <>
          <TitleBar title="Concerts" subtitle={group.name} />
          <SegmentedTabs options={toOptions(PERIOD_LABELS)} value={period} onChange={setPeriod} />
        </>
      }
      resource={useConcerts(group.id, period)}
      getKey={({ id }) => id}
      renderItem={(concert) => (
        <ConcertCard
          concert={concert}
          isManager={isManager}
          prepTab={period === 'past' ? 'publish' : 'programme'}
        />
      )}
      empty={{ icon: 'musical-notes-outline', ...empty }}
      footer={isManager && <Button icon="add" {...action} />}
    />
  );
}

export function ConcertsScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Concerts">
      {(group) => <ConcertList group={group} />}
    </GroupGate>
  );
}
