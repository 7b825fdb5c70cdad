import type { Group } from '@ripieno/core/contracts/groups';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { type Option, toOptions } from '../../../components/fields/option';
import { SelectField } from '../../../components/fields/SelectField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { SectionHeading } from '../../../components/SectionHeading';
import { useEvents } from '../../../services/events';
import { EVENT_TYPE_LABELS } from '../labels';
import { AudienceFields } from './AudienceFields';
import { type EventForm, type EventFormValues, hasNewVenue, isVenueEdited } from './eventForm';
import { PlanField } from './PlanField';
import { RepeatFields } from './RepeatFields';
import { TimeFields } from './TimeFields';
import { VenueFields } from './VenueFields';

function ConcertField({ form, groupId }: { form: EventForm; groupId: string }): ReactNode {
  const field = form.bindField('performanceId');
  const options: Option<string | null>[] = [
    { value: null, label: 'No particular concert' },
    ...(useEvents(groupId, 'upcoming').data ?? [])
      .filter((event) => event.type === 'performance')
      .map(({ performanceId, title, startsAt }) => ({
        value: performanceId,
        label: title,
        detail: formatDate(startsAt, 'EEE d MMM yyyy'),
      })),
  ];
  if (!options.some(({ value }) => value === field.value)) {
    options.push({ value: field.value, label: 'An earlier concert' });
  }
  return (
    <SelectField
      label="Rehearsal for"
      hint="That concert’s guests are called too, and missed rehearsals count towards it."
      options={options}
      {...field}
    />
  );
}

interface EventFieldsProps {
  form: EventForm;
  group: Group;
  /** The values before this edit; absent for a new event. */
  savedValues?: EventFormValues;
}

export function EventFields({ form, group, savedValues }: EventFieldsProps): ReactNode {
  return (
    <>
      <Card>
        {!savedValues && (
          <ChoiceField
            label="Type"
            options={toOptions(EVENT_TYPE_LABELS)}
            {...form.bindField('type')}
          />
        )}
        <TextField label="Title" {...form.bindField('title')} />
        <TimeFields form={form} group={group} />
        {!savedValues && <RepeatFields form={form} />}
      </Card>

      <SectionHeading title="Where" />
      <Card>
        <VenueFields form={form} groupId={group.id} />
        {savedValues && isVenueEdited(savedValues, form.values) && (
          <SwitchField
            label="It’s a different place"
            hint="Everyone called is told. Leave this off for a spelling fix."
            {...form.bindField('isNewVenue')}
            value={hasNewVenue(savedValues, form.values)}
          />
        )}
      </Card>

      <SectionHeading title="Who" />
      <Card>
        <AudienceFields form={form} group={group} />
      </Card>

      {form.values.type === 'rehearsal' && (
        <>
          <SectionHeading title="Rehearsal plan" />
          <Card>
            <PlanField groupId={group.id} {...form.bindField('plan')} />
            <ConcertField form={form} groupId={group.id} />
          </Card>
        </>
      )}

      <SectionHeading title="Good to know" />
      <Card>
        <TextField label="Dress (optional)" {...form.bindField('dress')} />
        <TextField label="Notes (optional)" multiline {...form.bindField('notes')} />
        {!savedValues && (
          <SwitchField
            label="Tell those called"
            hint="One notification, even for a whole term."
            {...form.bindField('isAnnounced')}
          />
        )}
      </Card>
    </>
  );
}
