import { formatTimeZone } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { SelectField } from '../../components/fields/SelectField';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { useLocaleOptions } from '../../services/groups';

export function LocaleFields({
  timeZone,
  currency,
}: Record<'timeZone' | 'currency', FieldBinding<string>>): ReactNode {
  const options = useLocaleOptions().data;
  // The device may name its zone by an alias that the server's list lacks.
  const timeZones = [...new Set([timeZone.value, ...(options?.timeZones ?? [])])];
  const currencies = options?.currencies ?? [{ code: currency.value, name: currency.value }];
  return (
    <>
      <SelectField
        label="Time zone"
        hint="Rehearsal times and due dates follow this clock."
        options={timeZones.map((value) => ({
          value,
          label: formatTimeZone(value),
          detail: value.split('/')[0],
        }))}
        {...timeZone}
      />
      <SelectField
        label="Currency"
        options={currencies.map(({ code, name }) => ({ value: code, label: name, detail: code }))}
        {...currency}
      />
    </>
  );
}
