import { concertInputSchema } from '@ripieno/core/contracts/concerts';
import type { Group } from '@ripieno/core/contracts/groups';
import { isConductorPart } from '@ripieno/core/music/parts';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { SuggestField } from '../../components/fields/SuggestField';
import { TextField } from '../../components/fields/TextField';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useMembers } from '../../services/members';
import { TimeFields } from '../schedule/form/TimeFields';
import { VenueFields } from '../schedule/form/VenueFields';
import { eventFormSchema } from '../schedule/form/eventForm';

export const concertFormSchema = eventFormSchema.extend(
  concertInputSchema.pick({ conductor: true, description: true, ticketUrl: true }).shape,
);

interface ConcertFieldsProps {
  form: SchemaForm<z.output<typeof concertFormSchema>>;
  group: Group;
  /** A concert that was entered as history has no event, so no times, address or dress. */
  isHistory?: boolean;
}

export function ConcertFields({ form, group, isHistory }: ConcertFieldsProps): ReactNode {
  const conductors = (useMembers(group.id).data ?? []).filter(({ part }) =>
    isConductorPart(group.parts, part),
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
