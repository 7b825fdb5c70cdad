import { concertInputSchema } from '@ripieno/core/contracts/concerts';
import type { Group } from '@ripieno/core/contracts/groups';
import { getWallDate, getWallTime } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { SuggestField } from '../../components/fields/SuggestField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { SectionHeading } from '../../components/SectionHeading';
import { useClientId } from '../../hooks/useClientId';
import { type SchemaForm, useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack, replaceScreen } from '../../navigation/rootNavigationRef';
import { createConcert, updateConcert } from '../../services/concerts';
import { useMembers } from '../../services/members';
import { GroupGate } from '../groups/GroupGate';
import { EventGate } from '../schedule/EventGate';
import {
  BLANK_EVENT_FORM,
  eventFormSchema,
  type EventFormValues,
  toEventInput,
  toEventUpdate,
  toFormValues,
} from '../schedule/form/eventForm';
import { TimeFields } from '../schedule/form/TimeFields';
import { VenueFields } from '../schedule/form/VenueFields';
import { ConcertGate, type ConcertProps } from './ConcertGate';

const concertFormSchema = eventFormSchema.extend(
  concertInputSchema.pick({ conductor: true, description: true, ticketUrl: true }).shape,
);

interface ConcertFieldsProps {
  form: SchemaForm<z.output<typeof concertFormSchema>>;
  group: Group;
  /** A concert that was entered as history has no event, so no times, address or dress. */
  isHistory?: boolean;
}

function ConcertFields({ form, group, isHistory }: ConcertFieldsProps): ReactNode {
  const conductorPart = group.parts.find(({ instrument }) => instrument === 'conductor');
  const conductors = (useMembers(group.id).data ?? []).filter(
    ({ part }) => part === conductorPart?.name,
  );
  return (
    <>
      <Card>
        <TextField label="Title" autoCapitalize="words" {...form.bindField('title')} />
        {isHistory ? (
          <>
            <DateTimeField
              mode="date"
              label="Date"
              {...form.bindField('date')}
              error={form.bindField('date').error ?? form.bindField('startsAt').error}
            />
            <TextField label="Venue" autoCapitalize="words" {...form.bindField('venue')} />
          </>
        ) : (
          <>
            <TimeFields form={form} group={group} />
            <VenueFields form={form} groupId={group.id} />
            <TextField label="Dress (optional)" {...form.bindField('dress')} />
          </>
        )}
      </Card>
      <SectionHeading title="For the audience" />
      <Card>
        <SuggestField
          label="Conductor (optional)"
          autoCapitalize="words"
          suggestions={conductors.map(({ displayName }) => displayName)}
          {...form.bindField('conductor')}
        />
        <TextField label="Description (optional)" multiline {...form.bindField('description')} />
        <TextField
          label="Ticket link (optional)"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('ticketUrl')}
        />
      </Card>
    </>
  );
}

function NewConcertForm({ group }: { group: Group }): ReactNode {
  const clientId = useClientId();
  const form = useSchemaForm({
    schema: concertFormSchema,
    defaultValues: { ...BLANK_EVENT_FORM, conductor: '', description: '', ticketUrl: '' },
    async onSubmit(values) {
      const { conductor, description, ticketUrl, isAnnounced } = values;
      const { id } = await createConcert(group.id, {
        ...toEventInput(values),
        conductor,
        description,
        ticketUrl,
        isAnnounced,
        clientId,
      });
      replaceScreen('ConcertPrep', { performanceId: id });
    },
  });
  return (
    <FormFrame
      header={<TitleBar title="New concert" subtitle={group.name} />}
      form={form}
      submitLabel="Create concert"
    >
      <ConcertFields form={form} group={group} />
      <Card>
        <SwitchField
          label="Tell the group now"
          hint="It goes in the schedule either way. The public sees it only when you publish it."
          {...form.bindField('isAnnounced')}
        />
      </Card>
    </FormFrame>
  );
}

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

export function NewConcertScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="New concert" requiresManager>
      {(group) => <NewConcertForm group={group} />}
    </GroupGate>
  );
}

export function ChangeConcertScreen({ performanceId }: { performanceId: string }): ReactNode {
  return (
    <ConcertGate performanceId={performanceId} title="Edit concert" requiresManager>
      {(props) => <ChangeConcertLoader {...props} />}
    </ConcertGate>
  );
}
