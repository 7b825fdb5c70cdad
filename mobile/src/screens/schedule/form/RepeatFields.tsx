import { dateSchema } from '@ripieno/core/contracts/common';
import { toggleValues } from '@ripieno/core/rules/collections';
import { findSeriesError, listSeriesDates } from '@ripieno/core/rules/eventSeries';
import { formatCount } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { FieldNotes } from '../../../components/fields/FieldNotes';
import { Text } from '../../../components/Text';
import type { EventForm, EventFormValues } from './eventForm';

const INTERVAL_OPTIONS = [
  { value: 0, label: 'Once' },
  { value: 1, label: 'Weekly' },
  { value: 2, label: 'Fortnightly' },
];

interface SeriesPreview {
  /** Empty until the form describes a valid series. */
  dates: string[];
  includedCount: number;
  error: string | null;
}

export function previewSeries({
  date,
  until,
  everyWeeks,
  skippedDates,
}: EventFormValues): SeriesPreview {
  const isComplete =
    everyWeeks > 0 && [date, until].every((text) => dateSchema.safeParse(text).success);
  if (!isComplete) return { dates: [], includedCount: 0, error: null };
  const recurrence = { firstDate: date, everyWeeks, until };
  const error = findSeriesError(recurrence);
  const dates = error ? [] : listSeriesDates(recurrence);
  return { dates, includedCount: dates.filter((day) => !skippedDates.includes(day)).length, error };
}

export function RepeatFields({ form }: { form: EventForm }): ReactNode {
  const { dates, includedCount, error } = previewSeries(form.values);
  const untilField = form.bindField('until');
  const skipped = form.bindField('skippedDates');

  function toggleDate(date: string): void {
    skipped.onChange(toggleValues(skipped.value, [date]));
  }

  return (
    <>
      <ChoiceField label="Repeats" options={INTERVAL_OPTIONS} {...form.bindField('everyWeeks')} />
      {form.values.everyWeeks > 0 && (
        <DateTimeField
          mode="date"
          label="Until"
          minDate={form.values.date}
          {...untilField}
          error={error ?? untilField.error}
        />
      )}
      {dates.length > 0 && (
        <FieldNotes error={skipped.error} hint="Untick holidays to leave them out.">
          <Text variant="label" color="secondary" aria-live="polite">
            {formatCount(includedCount, formatDate(form.values.date, 'EEEE'))}
          </Text>
          <ChipRow>
            {dates.map((date) => {
              const isIncluded = !skipped.value.includes(date);
              return (
                <Chip
                  key={date}
                  role="checkbox"
                  label={formatDate(date, 'd MMM')}
                  icon={isIncluded ? 'checkmark' : 'close'}
                  isSelected={isIncluded}
                  onPress={() => toggleDate(date)}
                />
              );
            })}
          </ChipRow>
        </FieldNotes>
      )}
    </>
  );
}
