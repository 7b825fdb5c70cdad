import { useNavigation } from '@react-navigation/native';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { joinDetails } from '@ripieno/core/rules/text';
import { getWallTime } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconText } from '../../components/IconText';
import { confirmAction } from '../../components/overlays/confirm';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { updateEvent } from '../../services/events';
import { EventGate } from './EventGate';
import { describeEventTime, describeRsvpCounts, EVENT_TYPE_LABELS } from './labels';
import { RsvpButtons } from './RsvpButtons';

async function confirmCancellation(event: GroupEvent): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Cancel ${event.title}?`,
    message: 'Everyone called is told. The event stays in the schedule, struck through.',
    confirmLabel: 'Cancel event',
    cancelLabel: 'Keep it',
  });
  if (isConfirmed) await updateEvent(event.id, { isCancelled: true });
}

function EventOverview({ event, group }: { event: GroupEvent; group: Group }): ReactNode {
  const navigation = useNavigation();
  const isManager = group.role === 'manager';
  const reinstateAction = {
    label: 'Reinstate',
    onPress: () => updateEvent(event.id, { isCancelled: false }),
  };
  return (
    <ScrollFrame
      header={
        <TitleBar
          title={event.title}
          subtitle={joinDetails(EVENT_TYPE_LABELS[event.type], group.name)}
          isName={event.type === 'performance'}
        >
          {isManager && (
            <RoundButton
              icon="create-outline"
              label="Edit event"
              onPress={() => navigation.navigate('ChangeEvent', { eventId: event.id })}
            />
          )}
        </TitleBar>
      }
    >
      {event.isCancelled && (
        <Banner
          tone="negative"
          icon="close-circle-outline"
          message="This event is cancelled."
          action={isManager ? reinstateAction : undefined}
        />
      )}
      <Card>
        <IconText
          icon="time-outline"
          color="primary"
          text={describeEventTime(event, group.timeZone)}
        />
        <IconText
          icon="alarm-outline"
          color="primary"
          text={event.callAt && `Call ${getWallTime(event.callAt)}`}
        />
        <IconText icon="location-outline" color="primary" text={event.venue} />
        <IconText icon="shirt-outline" color="primary" text={event.dress} />
        <RsvpButtons event={event} />
        <Text variant="caption" color="secondary">
          {describeRsvpCounts(event.rsvpCounts)}
        </Text>
      </Card>
      {isManager && !event.isCancelled && (
        <Button variant="danger" label="Cancel event" onPress={() => confirmCancellation(event)} />
      )}
    </ScrollFrame>
  );
}

export function EventScreen({ eventId }: { eventId: string }): ReactNode {
  return (
    <EventGate eventId={eventId} title="Event">
      {(event, group) => <EventOverview event={event} group={group} />}
    </EventGate>
  );
}
