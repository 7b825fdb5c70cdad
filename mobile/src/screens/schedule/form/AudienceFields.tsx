import type { EventAudience } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { toggleValues } from '@ripieno/core/rules/collections';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';
import { ChoiceField, MultiChoiceField } from '../../../components/fields/ChoiceField';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { MemberPicker } from '../../../components/fields/MemberPicker';
import { toNameOptions, toOptions } from '../../../components/fields/option';
import { useMembers } from '../../../services/members';
import { listSections } from '../audience';
import type { EventForm } from './eventForm';

const AUDIENCE_OPTIONS = toOptions<EventAudience>({
  everyone: 'Everyone',
  parts: 'Some parts',
  people: 'Some people',
});

interface AudienceProps {
  form: EventForm;
  group: Group;
}

function CalledPartsField({ form, group }: AudienceProps): ReactNode {
  const field = form.bindField('audienceParts');
  const sections = listSections(group.parts);
  return (
    <>
      {sections.length > 0 && (
        <ChipRow>
          {sections.map(({ label, partNames }) => {
            const isSelected = partNames.every((name) => field.value.includes(name));
            return (
              <Chip
                key={label}
                role="checkbox"
                label={`All ${label.toLowerCase()}`}
                icon={isSelected ? 'checkmark' : 'add'}
                isSelected={isSelected}
                onPress={() => field.onChange(toggleValues(field.value, partNames))}
              />
            );
          })}
        </ChipRow>
      )}
      <MultiChoiceField label="Parts called" options={toNameOptions(group.parts)} {...field} />
    </>
  );
}

export function AudienceFields({ form, group }: AudienceProps): ReactNode {
  const { audience, date, everyWeeks } = form.values;
  const members = useMembers(group.id).data ?? [];
  return (
    <>
      <ChoiceField
        label="Who is called"
        options={AUDIENCE_OPTIONS}
        {...form.bindField('audience')}
      />
      {audience === 'parts' && <CalledPartsField form={form} group={group} />}
      {audience === 'people' && (
        <MemberPicker
          label="People called"
          parts={group.parts}
          members={members}
          {...form.bindField('audienceUserIds')}
        />
      )}
      <DateTimeField
        mode="date"
        label="Reply by (optional)"
        isOptional
        maxDate={date}
        hint={
          everyWeeks > 0
            ? 'For the first date. Replies to each later one are due as many days ahead.'
            : 'Those who haven’t replied are reminded the day before.'
        }
        {...form.bindField('replyBy')}
      />
    </>
  );
}
