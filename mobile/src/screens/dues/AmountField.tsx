import { formatMajorUnits, formatMoney, listAmountReadings } from '@ripieno/core/rules/money';
import { type ReactNode, useState } from 'react';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { TextField } from '../../components/fields/TextField';
import type { FieldBinding } from '../../hooks/useSchemaForm';

const EXAMPLE_AMOUNT_MINOR = 3000;

interface AmountFieldProps extends FieldBinding<number> {
  currency: string;
  hint?: string;
}

/** Takes major units and gives minor units. The value is 0 until the text has exactly one meaning. */
export function AmountField({
  currency,
  value,
  onChange,
  error,
  hint,
}: AmountFieldProps): ReactNode {
  /** Null until the user types. */
  const [typedText, setTypedText] = useState<string | null>(null);
  const readings = typedText ? listAmountReadings(typedText, currency) : [value];
  const isAmbiguous = readings.length > 1;
  const formatError = `Enter an amount such as ${formatMajorUnits(EXAMPLE_AMOUNT_MINOR, currency)}.`;
  const textError = error && readings.length === 0 ? formatError : error;

  function changeText(text: string): void {
    const [reading = 0, otherReading] = listAmountReadings(text, currency);
    setTypedText(text);
    onChange(otherReading === undefined ? reading : 0);
  }

  return (
    <>
      <TextField
        label={`Amount (${currency})`}
        inputMode="decimal"
        value={typedText ?? (value > 0 ? formatMajorUnits(value, currency) : '')}
        onChange={changeText}
        error={isAmbiguous ? undefined : textError}
        hint={hint}
      />
      {isAmbiguous && (
        <ChoiceField
          label="Which amount do you mean?"
          options={readings.map((reading) => ({
            value: reading,
            label: formatMoney(reading, currency),
          }))}
          value={value}
          onChange={onChange}
          error={error && 'Choose one of these amounts.'}
        />
      )}
    </>
  );
}
