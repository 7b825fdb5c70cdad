import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { Card } from '../../../components/Card';
import { FormFrame } from '../../../components/frames/FormFrame';
import { TitleBar } from '../../../components/frames/TitleBar';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { goBack } from '../../../navigation/rootNavigationRef';
import { updateEvent } from '../../../services/events';
import { ScopeField, useFollowingCount } from '../ScopeField';
import { EventFields } from './EventFields';
import { eventFormSchema, type EventFormValues, toEventUpdate } from './eventForm';
import { EventValuesGate } from './EventValuesGate';

const TITLE = 'Edit event';

interface ChangeEventFormProps {
  event: GroupEvent;
  group: Group;
  values: EventFormValues;
}

function ChangeEventForm({ event, group, values }: ChangeEventFormProps): ReactNode {
  // The edit is measured against the event as it was opened, not as it has been refetched since.
  const [savedValues] = useState(values);
  const followingCount = useFollowingCount(event);
  const form = useSchemaForm({
    schema: eventFormSchema,
    defaultValues: savedValues,
    onSubmit: (output) => updateEvent(event.id, toEventUpdate(savedValues, output)).then(goBack),
  });
  return (
    <FormFrame
      header={<TitleBar title={TITLE} subtitle={group.name} />}
      form={form}
      submitLabel={
        form.values.scope === 'following' ? `Save ${followingCount + 1} events` : 'Save event'
      }
    >
      {followingCount > 0 && (
        <Card>
          <ScopeField
            followingCount={followingCount}
            hint="Later dates take only what you change here. Answers are kept."
            {...form.bindField('scope')}
          />
        </Card>
      )}
      <EventFields form={form} group={group} savedValues={savedValues} />
    </FormFrame>
  );
}

export function ChangeEventScreen({ eventId }: { eventId: string }): ReactNode {
  return (
    <EventValuesGate eventId={eventId} title={TITLE}>
      {(values, event, group) => <ChangeEventForm event={event} group={group} values={values} />}
    </EventValuesGate>
  );
}
