import { type GroupInput, groupInputSchema } from '@ripieno/core/contracts/groups';
import {
  DEFAULT_PART_TEMPLATES,
  listTemplateParts,
  type PartTemplateId,
} from '@ripieno/core/music/partTemplates';
import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { toOptions } from '../../components/fields/option';
import { RegionField } from '../../components/fields/RegionField';
import { SelectField } from '../../components/fields/SelectField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { replaceScreen } from '../../navigation/rootNavigationRef';
import { createGroup } from '../../services/groups';
import { useUser } from '../../services/profile';
import { GROUP_TYPE_LABELS } from './labels';
import { LocaleFields } from './LocaleFields';

const TEMPLATE_LABELS: Record<PartTemplateId, string> = {
  orchestra: 'Symphony orchestra',
  choir: 'Mixed choir',
  strings: 'Strings',
  concertBand: 'Concert band',
  brassBand: 'Brass band',
  windQuintet: 'Wind quintet',
  empty: 'Start with an empty list',
};

function getDeviceDefaults(): Pick<GroupInput, 'timeZone' | 'currency'> {
  // A browser reports a region but no currency.
  const currencyByCountry: Record<string, string> = countryToCurrency;
  return {
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    currency: currencyByCountry[getLocales()[0].regionCode ?? ''] ?? '',
  };
}

export function CreateGroupScreen(): ReactNode {
  const user = useUser().data;
  const form = useSchemaForm({
    schema: groupInputSchema,
    defaultValues: {
      name: '',
      type: 'orchestra',
      region: user?.region ?? '',
      intro: '',
      isPublic: true,
      ...getDeviceDefaults(),
    },
    async onSubmit(input) {
      const group = await createGroup(input);
      replaceScreen('Invite', { groupId: group.id });
    },
  });
  const partTemplate = form.values.partTemplate ?? DEFAULT_PART_TEMPLATES[form.values.type];

  return (
    <FormFrame header={<TitleBar title="Create group" />} form={form} submitLabel="Create group">
      <Card>
        <TextField label="Group name" autoCapitalize="words" {...form.bindField('name')} />
        <ChoiceField
          label="Type"
          options={toOptions(GROUP_TYPE_LABELS)}
          {...form.bindField('type')}
        />
        <SelectField
          label="Parts"
          options={toOptions(TEMPLATE_LABELS)}
          hint={`${listTemplateParts(partTemplate).join(', ')}. You can change these later.`}
          {...form.bindField('partTemplate')}
          value={partTemplate}
        />
      </Card>
      <Card>
        <RegionField {...form.bindField('region')} />
        <TextField label="Introduction" multiline {...form.bindField('intro')} />
        <SwitchField
          label="List in search"
          hint="Anyone can see your introduction and published concerts."
          {...form.bindField('isPublic')}
        />
      </Card>
      <Card>
        <LocaleFields timeZone={form.bindField('timeZone')} currency={form.bindField('currency')} />
      </Card>
    </FormFrame>
  );
}
