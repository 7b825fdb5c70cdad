import { getWallDate, getWallTime } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../navigation/rootNavigationRef';
import { updateConcert } from '../../services/concerts';
import { EventGate } from '../schedule/EventGate';
import {
  BLANK_EVENT_FORM,
  type EventFormValues,
  toEventUpdate,
  toFormValues,
} from '../schedule/form/eventForm';
import { ConcertFields, concertFormSchema } from './ConcertFields';
import { ConcertGate, type ConcertProps } from './ConcertGate';

function ChangeConcertForm({
  concert,
  group,
  eventValues,
}: ConcertProps & { eventValues: EventFormValues }): ReactNode {
  const [initialValues] = useState(eventValues);
  const form = useSchemaForm({
    schema: concertFormSchema,
    defaultValues: {
      ...initialValues,
      conductor: concert.conductor,
      description: concert.description,
      ticketUrl: concert.ticketUrl,
    },
    async onSubmit({ conductor, description, ticketUrl, ...values }) {
      await updateConcert(concert.id, {
        ...toEventUpdate(initialValues, values),
        conductor,
        description,
        ticketUrl,
      });
      goBack();
    },
  });
  return (
    <FormFrame
      header={<TitleBar title="Edit concert" subtitle={group.name} />}
      form={form}
      submitLabel="Save concert"
    >
      <ConcertFields form={form} group={group} isHistory={!concert.eventId} />
    </FormFrame>
  );
}

function ChangeConcertLoader(props: ConcertProps): ReactNode {
  const { eventId, title, venue, startsAt } = props.concert;
  if (!eventId) {
    const values = {
      ...BLANK_EVENT_FORM,
      title,
      venue,
      date: getWallDate(startsAt),
      startsAt: getWallTime(startsAt),
    };
    return <ChangeConcertForm {...props} eventValues={values} />;
  }
  return (
    <EventGate eventId={eventId} title="Edit concert">
      {(event) => <ChangeConcertForm {...props} eventValues={toFormValues(event, [])} />}
    </EventGate>
  );
}

export function ChangeConcertScreen({ performanceId }: { performanceId: string }): ReactNode {
  return (
    <ConcertGate performanceId={performanceId} title="Edit concert" requiresManager>
      {(props) => <ChangeConcertLoader {...props} />}
    </ConcertGate>
  );
}
