import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Column } from '../Stack';
import type { FieldProps } from './FieldNotes';
import { PickerButton } from './PickerButton';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty when unset. */
  value: string | undefined;
  onChange: (value: string) => void;
  /** Lets the user clear the value. */
  isOptional?: boolean;
  minDate?: string;
  maxDate?: string;
}

// Times are picked on a fixed day without a clock change, so that every time exists.
const TIME_PICKER_DAY = '2001-01-15';

export function DateTimeField({
  mode,
  value,
  onChange,
  isOptional,
  minDate,
  maxDate,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { isDark, tones } = useTheme();
  /** The value in the open iOS sheet. */
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const range = {
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(maxDate) : undefined,
  };

  function commitValue(date: Date | null): void {
    setDraft(null);
    onChange(date ? format(date, isDate ? 'yyyy-MM-dd' : 'HH:mm') : '');
  }

  function openPicker(): void {
    const currentDate = value
      ? parseISO(isDate ? value : `${TIME_PICKER_DAY}T${value}`)
      : new Date();
    // iOS shows the nearest allowed day without reporting it as a change.
    const initialDate = clamp(currentDate, {
      start: range.minimumDate ?? minTime,
      end: range.maximumDate ?? maxTime,
    });
    if (Platform.OS === 'ios') return setDraft(initialDate);
    DateTimePickerAndroid.open({
      ...range,
      mode,
      value: initialDate,
      is24Hour: true,
      neutralButton: isOptional ? { label: 'Clear' } : undefined,
      onValueChange: (_event, date) => commitValue(date),
      onNeutralButtonPress: () => commitValue(null),
    });
  }

  return (
    <>
      <PickerButton
        {...fieldProps}
        valueText={value && isDate ? formatDate(value, 'EEE d MMM yyyy') : value}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
      />
      {draft && (
        <Sheet title={fieldProps.label} onClose={() => setDraft(null)}>
          <Column align="center">
            <NativePicker
              {...range}
              mode={mode}
              value={draft}
              display={isDate ? 'inline' : 'spinner'}
              themeVariant={isDark ? 'dark' : 'light'}
              accentColor={tones.accent.text}
              onValueChange={(_event, date) => setDraft(date)}
            />
          </Column>
          <Button label="Done" onPress={() => commitValue(draft)} />
          {isOptional && (
            <Button variant="secondary" label="Clear" onPress={() => commitValue(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}
