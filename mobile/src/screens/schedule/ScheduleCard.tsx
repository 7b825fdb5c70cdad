import { useNavigation } from '@react-navigation/native';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import { joinDetails } from '@ripieno/core/rules/text';
import { getWallTime } from '@ripieno/core/rules/wallClock';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { describeRsvpCounts, getZoneSuffix } from './labels';
import { RsvpButtons } from './RsvpButtons';

export const ScheduleCard = memo(function ScheduleCard({
  event,
  timeZone,
}: {
  event: GroupEvent;
  timeZone: string;
}): ReactNode {
  const navigation = useNavigation();
  const isConcert = event.type === 'performance';
  const time = event.callAt ? `Call ${getWallTime(event.callAt)}` : getWallTime(event.startsAt);
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Event', { eventId: event.id })}>
        <Row gap="md" align="flex-start">
          <DateTile date={event.startsAt} tone={isConcert ? 'warning' : 'accent'} />
          <Column gap="none" fills>
            <Text
              variant={isConcert ? 'name' : 'heading'}
              style={event.isCancelled && styles.cancelled}
            >
              {event.title}
            </Text>
            <Text variant="detail" color="secondary">
              {joinDetails(time + getZoneSuffix(event.startsAt, timeZone), event.venue)}
            </Text>
          </Column>
          {event.isCancelled ? (
            <Badge label="Cancelled" tone="negative" />
          ) : (
            isConcert && <Badge label="Concert" tone="warning" />
          )}
        </Row>
      </Touchable>
      <RsvpButtons event={event} />
      {!event.isCancelled && (
        <Text variant="caption" color="secondary">
          {describeRsvpCounts(event.rsvpCounts)}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ cancelled: { textDecorationLine: 'line-through' } });
