import { WEEKDAY_LABELS } from '@ripieno/core/contracts/groupPages';
import type { Part } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceField, MultiChoiceField } from '../../../components/fields/ChoiceField';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { toNameOptions, toOptions } from '../../../components/fields/option';
import { PictureField } from '../../../components/fields/PictureField';
import { RegionField } from '../../../components/fields/RegionField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { SectionHeading } from '../../../components/SectionHeading';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { AUDITION_LABELS, LEVEL_LABELS } from '../labels';
import type { PageFormValues } from './pageForm';

const UNSTATED_OPTION = { value: null, label: 'Don’t say' };
const LEVEL_OPTIONS = [...toOptions(LEVEL_LABELS), UNSTATED_OPTION];
const AUDITION_OPTIONS = [...toOptions(AUDITION_LABELS), UNSTATED_OPTION];

export function PageFields({
  form,
  parts,
}: {
  form: SchemaForm<PageFormValues>;
  parts: Part[];
}): ReactNode {
  return (
    <>
      <SectionHeading title="About the group" />
      <Card>
        <TextField label="Introduction" multiline {...form.bindField('intro')} />
        <TextField label="Conductor" autoCapitalize="words" {...form.bindField('conductor')} />
        <TextField label="Year founded" inputMode="numeric" {...form.bindField('foundedYear')} />
        <TextField
          label="Website"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bindField('website')}
        />
        <PictureField label="logo" shape="logo" {...form.bindField('logo')} />
        <PictureField label="cover photo" shape="wide" {...form.bindField('cover')} />
      </Card>

      <SectionHeading title="Rehearsals" />
      <Card>
        <MultiChoiceField
          label="Days"
          options={toOptions(WEEKDAY_LABELS)}
          {...form.bindField('rehearsalDays')}
        />
        <DateTimeField
          mode="time"
          label="Start time"
          isOptional
          {...form.bindField('rehearsalTime')}
        />
        <TextField
          label="Venue"
          autoCapitalize="words"
          hint="Anyone can read this, so leave out a home address."
          {...form.bindField('rehearsalVenue')}
        />
        <TextField label="Town" autoCapitalize="words" {...form.bindField('town')} />
        <RegionField {...form.bindField('region')} />
      </Card>

      <SectionHeading title="Joining" />
      <Card>
        <ChoiceField label="Level" options={LEVEL_OPTIONS} {...form.bindField('level')} />
        <ChoiceField label="Audition" options={AUDITION_OPTIONS} {...form.bindField('audition')} />
        <TextField
          label="Fees"
          hint="For example “£30 a term, free for students”."
          {...form.bindField('fees')}
        />
        <MultiChoiceField
          label="Parts wanted"
          hint="Parts in your open recruitment notices are shown too."
          options={toNameOptions(parts)}
          {...form.bindField('vacancies')}
        />
      </Card>

      <Card>
        <SwitchField
          label="List in search"
          hint={
            form.values.isPublic
              ? 'Anyone can see this page and your published concerts.'
              : 'The group and its concerts leave every search, and shared links stop working.'
          }
          {...form.bindField('isPublic')}
        />
      </Card>
    </>
  );
}
