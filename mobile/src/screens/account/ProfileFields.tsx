import type { Profile } from '@ripieno/core/contracts/accounts';
import { findInstrumentByName, INSTRUMENTS } from '@ripieno/core/music/instruments';
import { listTemplateParts, PART_TEMPLATE_IDS } from '@ripieno/core/music/partTemplates';
import type { ReactNode } from 'react';
import { RegionField } from '../../components/fields/RegionField';
import { SuggestField } from '../../components/fields/SuggestField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import type { SchemaForm } from '../../hooks/useSchemaForm';

const VOICE = 'Voice';
// The commonest come first, because they are what an empty field offers.
const INSTRUMENT_NAMES = [
  ...new Set([VOICE, 'Violin', 'Cello', 'Flute', ...INSTRUMENTS.map(({ name }) => name)]),
];
const TEMPLATE_PARTS = [...new Set(PART_TEMPLATE_IDS.flatMap(listTemplateParts))].map((name) => ({
  name,
  instrument: findInstrumentByName(name),
}));

function listPartSuggestions(instrumentName: string): string[] {
  const typedInstrument = findInstrumentByName(instrumentName);
  return TEMPLATE_PARTS.filter(({ instrument }) =>
    instrumentName === VOICE ? instrument?.family === 'voice' : instrument === typedInstrument,
  ).map(({ name }) => name);
}

export function NameVisibilityField(binding: {
  value: boolean;
  onChange: (value: boolean) => unknown;
}): ReactNode {
  return (
    <SwitchField
      label="Show my name in programmes"
      hint="Signed-in people see your name and part on published concerts."
      {...binding}
    />
  );
}

export function ProfileFields({ form }: { form: SchemaForm<Profile> }): ReactNode {
  return (
    <>
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...form.bindField('displayName')}
      />
      <NameVisibilityField {...form.bindField('isNamePublic')} />
      <SuggestField
        label="Instrument"
        suggestions={INSTRUMENT_NAMES}
        {...form.bindField('instrument')}
      />
      <SuggestField
        label="Usual part"
        suggestions={listPartSuggestions(form.values.instrument)}
        {...form.bindField('part')}
      />
      <RegionField hint="For finding groups and concerts near you." {...form.bindField('region')} />
    </>
  );
}
