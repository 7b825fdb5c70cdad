import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ScrollFrame } from '../../../components/frames/ScrollFrame';
import { TitleBar } from '../../../components/frames/TitleBar';
import { RoundButton } from '../../../components/RoundButton';
import { TwoPanes } from '../../../components/TwoPanes';
import { useNow } from '../../../hooks/useNow';
import { useClashes } from '../../../services/events';
import { canTakeAttendance } from '../../../services/rollCall';
import { EventAttendance } from '../../attendance/EventAttendance';
import { ProgrammeCard } from '../../concerts/ProgrammeCard';
import { MyPartsList } from '../../scores/MyPartsList';
import { ClashBanner } from '../ClashBanner';
import { EventGate, type EventProps } from '../EventGate';
import { EventMenu } from './EventMenu';
import { EventDetails, EventHeadline } from './EventSummary';
import { RehearsalPlan } from './RehearsalPlan';
import { RepliesCard } from './RepliesCard';

function EventOverview({ event, group }: EventProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const clashes = useClashes().get(event.id);
  const isManager = group.role === 'manager';
  const { performanceId } = event;
  const params = { eventId: event.id };

  const header = (
    <TitleBar title={event.title} subtitle={group.name} isName={event.type === 'performance'}>
      {isManager && (
        <RoundButton
          icon="create-outline"
          label="Edit event"
          onPress={() => navigation.navigate('ChangeEvent', params)}
        />
      )}
      {isManager && <EventMenu event={event} />}
    </TitleBar>
  );
  const footer = isManager && (
    <Button
      label={canTakeAttendance(event, group, now) ? 'Take attendance' : 'See attendance'}
      onPress={() => navigation.navigate('RollCall', params)}
    />
  );
  const details = (
    <>
      <EventHeadline event={event} group={group} />
      {clashes && <ClashBanner clashes={clashes} />}
      {isManager && !event.isCancelled && <EventAttendance event={event} />}
      <EventDetails event={event} group={group} />
      {event.plan.length > 0 && <RehearsalPlan event={event} group={group} />}
      {performanceId && <ProgrammeCard performanceId={performanceId} />}
      {!event.plan.some(({ workId }) => workId) && (
        <MyPartsList group={group} performanceId={performanceId} eventId={event.id} />
      )}
    </>
  );

  if (event.isCancelled) {
    return (
      <ScrollFrame header={header}>
        <Banner
          tone="negative"
          icon="close-circle-outline"
          message={`This event is cancelled. ${event.cancelReason}`}
        />
        {details}
      </ScrollFrame>
    );
  }
  return (
    <ScrollFrame header={header} footer={footer} isWide>
      <TwoPanes>
        {details}
        <RepliesCard event={event} group={group} />
      </TwoPanes>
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
