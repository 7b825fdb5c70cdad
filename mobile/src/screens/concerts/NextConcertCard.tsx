import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import type { Group } from '@ripieno/core/contracts/groups';
import { listComposers } from '@ripieno/core/music/programme';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { DisclosureIcon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useConcert } from '../../services/concerts';
import { useMySeatText } from '../../services/stage';
import { describeCountdown } from '../schedule/labels';
import { useUpcomingConcertIds } from './useUpcomingConcertIds';

function ConcertSummaryCard({ concert }: { concert: Concert }): ReactNode {
  const navigation = useNavigation();
  const seatText = useMySeatText(concert);
  return (
    <>
      <SectionHeading title="Next concert" note={describeCountdown(concert.startsAt, useNow())} />
      <Card onPress={() => navigation.navigate('Concert', { performanceId: concert.id })}>
        <Row gap="md">
          <DateTile date={concert.startsAt} caption="month" tone="warning" />
          <Column gap="none" fills>
            <Text variant="name">{concert.title}</Text>
            <Text variant="detail" color="secondary" numberOfLines={2}>
              {joinDetails(...listComposers(concert.programme)) || concert.venue}
            </Text>
            {seatText ? (
              <Text variant="detail" color="secondary">
                Your seat: {seatText}
              </Text>
            ) : null}
          </Column>
          <DisclosureIcon />
        </Row>
      </Card>
    </>
  );
}

function ConcertLoader({ performanceId }: { performanceId: string }): ReactNode {
  const concert = useConcert(performanceId).data;
  return concert && <ConcertSummaryCard concert={concert} />;
}

/** For Home: the group's next concert under its own heading, or nothing. */
export function NextConcertCard({ group }: { group: Group }): ReactNode {
  const [performanceId] = useUpcomingConcertIds(group.id);
  return performanceId ? <ConcertLoader performanceId={performanceId} /> : null;
}
