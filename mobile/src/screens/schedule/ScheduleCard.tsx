import { useNavigation } from '@react-navigation/native';
import type { Tally } from '@ripieno/core/contracts/attendance';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import { isRsvpLocked } from '@ripieno/core/rules/locks';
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
import { useNow } from '../../hooks/useNow';
import { TallyNote } from '../attendance/TallyNote';
import { summarizeAudience } from './audience';
import { ClashBanner } from './ClashBanner';
import type { EventProps } from './EventGate';
import {
  describeCallTime,
  describeReplyBy,
  describeRsvpCounts,
  getEventTone,
  getZoneSuffix,
} from './labels';
import { RsvpButtons } from './RsvpButtons';

function EventBadge({ event, group }: EventProps): ReactNode {
  if (event.isCancelled) return <Badge label="Cancelled" tone="negative" />;
  if (event.type === 'performance') return <Badge label="Concert" tone="warning" />;
  const audience = summarizeAudience(event, group.parts);
  return audience ? <Badge label={audience} tone="accent" /> : null;
}

function EventFootnote({ event }: { event: GroupEvent }): ReactNode {
  const now = useNow();
  const isOpen = !isRsvpLocked(event.startsAt, now);
  const replyBy = describeReplyBy(event, now);
  return (
    <Row gap="xs" justify="space-between" wraps>
      <Text variant="caption" color="secondary">
        {describeRsvpCounts(event.rsvpCounts, isOpen)}
      </Text>
      {replyBy && (
        <Text variant="badge" color="warning">
          {replyBy}
        </Text>
      )}
    </Row>
  );
}

interface ScheduleCardProps extends EventProps {
  showsGroupName: boolean;
  clashes: GroupEvent[] | undefined;
  tally: Tally | undefined;
}

export const ScheduleCard = memo(function ScheduleCard({
  event,
  group,
  showsGroupName,
  clashes,
  tally,
}: ScheduleCardProps): ReactNode {
  const navigation = useNavigation();
  const time = describeCallTime(event) ?? getWallTime(event.startsAt);
  const textStyle = event.isCancelled && styles.cancelled;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Event', { eventId: event.id })}>
        <Row gap="md" align="flex-start">
          <DateTile date={event.startsAt} tone={getEventTone(event)} />
          <Column gap="none" fills>
            <Row gap="xs" justify="space-between" wraps>
              <Text variant={event.type === 'performance' ? 'name' : 'heading'} style={textStyle}>
                {event.title}
              </Text>
              <EventBadge event={event} group={group} />
            </Row>
            <Text variant="detail" color="secondary" style={textStyle}>
              {joinDetails(time + getZoneSuffix(event.startsAt, group.timeZone), event.venue)}
            </Text>
            {showsGroupName && (
              <Text variant="label" color="accent">
                {group.name}
              </Text>
            )}
            {event.cancelReason ? <Text variant="detail">{event.cancelReason}</Text> : null}
          </Column>
        </Row>
      </Touchable>
      {clashes && <ClashBanner clashes={clashes} />}
      {tally && <TallyNote tally={tally} />}
      <RsvpButtons event={event} />
      {!event.isCancelled && <EventFootnote event={event} />}
    </Card>
  );
});

const styles = StyleSheet.create({ cancelled: { textDecorationLine: 'line-through' } });
