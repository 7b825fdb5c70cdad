import { dateSchema } from '@ripieno/core/contracts/common';
import { eventInputSchema, type GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { getWallDate, getWallTime } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { toOptions } from '../../components/fields/option';
import { TextField } from '../../components/fields/TextField';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { Column, Row } from '../../components/Stack';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../navigation/rootNavigationRef';
import { createEvent, updateEvent } from '../../services/events';
import { GroupGate } from '../groups/GroupGate';
import { EventGate } from './EventGate';
import { EVENT_TYPE_LABELS } from './labels';

const timeSchema = z.iso.time('Choose a time.');

// The time fields keep the API's names, so that the server's messages appear beside them.
const eventFormSchema = eventInputSchema
  .pick({ type: true, title: true, venue: true })
  .extend({ date: dateSchema, startsAt: timeSchema, endsAt: timeSchema })
  .transform(({ date, startsAt, endsAt, ...fields }) => ({
    ...fields,
    startsAt: `${date}T${startsAt}`,
    endsAt: `${date}T${endsAt}`,
  }));

function EventForm({ group, event }: { group: Group; event?: GroupEvent }): ReactNode {
  const form = useSchemaForm({
    schema: eventFormSchema,
    defaultValues: event
      ? {
          ...event,
          date: getWallDate(event.startsAt),
          startsAt: getWallTime(event.startsAt),
          endsAt: getWallTime(event.endsAt),
        }
      : { type: 'rehearsal', title: '', venue: '', date: '', startsAt: '19:30', endsAt: '21:30' },
    async onSubmit(input) {
      await (event ? updateEvent(event.id, input) : createEvent(group.id, input));
      goBack();
    },
  });
  return (
    <FormFrame
      header={<TitleBar title={event ? 'Edit event' : 'New event'} subtitle={group.name} />}
      form={form}
      submitLabel="Save event"
    >
      <Card>
        {!event && (
          <ChoiceField
            label="Type"
            options={toOptions(EVENT_TYPE_LABELS)}
            {...form.bindField('type')}
          />
        )}
        <TextField label="Title" {...form.bindField('title')} />
        <DateTimeField mode="date" label="Date" {...form.bindField('date')} />
        <Row gap="md" align="flex-start">
          <Column fills>
            <DateTimeField mode="time" label="Starts" {...form.bindField('startsAt')} />
          </Column>
          <Column fills>
            <DateTimeField mode="time" label="Ends" {...form.bindField('endsAt')} />
          </Column>
        </Row>
        <TextField label="Venue" autoCapitalize="words" {...form.bindField('venue')} />
      </Card>
    </FormFrame>
  );
}

export function NewEventScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="New event" requiresManager>
      {(group) => <EventForm group={group} />}
    </GroupGate>
  );
}

export function ChangeEventScreen({ eventId }: { eventId: string }): ReactNode {
  return (
    <EventGate eventId={eventId} title="Edit event" requiresManager>
      {(event, group) => <EventForm group={group} event={event} />}
    </EventGate>
  );
}
