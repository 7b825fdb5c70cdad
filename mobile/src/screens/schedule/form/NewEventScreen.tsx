import { dateSchema, idSchema } from '@ripieno/core/contracts/common';
import type { Group } from '@ripieno/core/contracts/groups';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { FormFrame } from '../../../components/frames/FormFrame';
import { TitleBar } from '../../../components/frames/TitleBar';
import { showToast } from '../../../components/overlays/toast';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { goBack } from '../../../navigation/rootNavigationRef';
import { createEvent, createEventSeries } from '../../../services/events';
import { GroupGate } from '../../groups/GroupGate';
import type { ScheduleRoutes } from '../routes';
import { EventFields } from './EventFields';
import {
  BLANK_EVENT_FORM,
  type EventFormValues,
  newEventFormSchema,
  toEventInput,
} from './eventForm';
import { EventValuesGate } from './EventValuesGate';
import { previewSeries } from './RepeatFields';

const TITLE = 'New event';
const WEEKLY_EVENT_FORM = { ...BLANK_EVENT_FORM, title: 'Rehearsal', everyWeeks: 1 };

function NewEventForm({ group, values }: { group: Group; values: EventFormValues }): ReactNode {
  const clientId = useClientId();
  const form = useSchemaForm({
    schema: newEventFormSchema,
    defaultValues: values,
    async onSubmit(output) {
      const { isAnnounced, everyWeeks, until, skippedDates } = output;
      const input = { ...toEventInput(output), isAnnounced, clientId };
      const events =
        everyWeeks > 0
          ? await createEventSeries(group.id, { ...input, everyWeeks, until, skippedDates })
          : [await createEvent(group.id, input)];
      showToast(`${formatCount(events.length, 'event')} added`);
      goBack();
    },
  });
  const { includedCount } = previewSeries(form.values);
  return (
    <FormFrame
      header={<TitleBar title={TITLE} subtitle={group.name} />}
      form={form}
      submitLabel={includedCount > 1 ? `Save ${includedCount} events` : 'Save event'}
    >
      <EventFields form={form} group={group} />
    </FormFrame>
  );
}

export function NewEventScreen({
  groupId,
  date,
  repeat,
  until,
  performanceId,
}: ScheduleRoutes['NewEvent']): ReactNode {
  const template = repeat === 'weekly' ? WEEKLY_EVENT_FORM : BLANK_EVENT_FORM;
  const values = {
    ...template,
    date: dateSchema.safeParse(date).data ?? '',
    until: dateSchema.safeParse(until).data ?? '',
    performanceId: idSchema.safeParse(performanceId).data ?? null,
  };
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {(group) => <NewEventForm group={group} values={values} />}
    </GroupGate>
  );
}

export function CopyEventScreen({ eventId }: { eventId: string }): ReactNode {
  return (
    <EventValuesGate eventId={eventId} title={TITLE}>
      {(values, _event, group) => (
        <NewEventForm group={group} values={{ ...values, date: '', replyBy: '' }} />
      )}
    </EventValuesGate>
  );
}
