import { closedPeriodSchema, type Period } from '@ripieno/core/contracts/attendance';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { SubmitButton } from '../../components/fields/SubmitButton';
import { Sheet } from '../../components/overlays/Sheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const PRESETS = [
  { label: 'All', monthCount: null },
  { label: '1 year', monthCount: 12 },
  { label: '3 months', monthCount: 3 },
];

function subtractMonths(date: string, monthCount: number): string {
  return format(subMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

/** Null for the open period. */
export function describePeriod({ from, to }: Period): string | null {
  if (!from) return null;
  const firstDay = formatDate(from, 'd MMM yyyy');
  return to ? `${firstDay} to ${formatDate(to, 'd MMM yyyy')}` : `since ${firstDay}`;
}

interface PeriodPickerProps {
  today: string;
  value: Period;
  onChange: (period: Period) => void;
}

function PeriodSheet({
  today,
  value,
  onChange,
  onClose,
}: PeriodPickerProps & { onClose: () => void }): ReactNode {
  const form = useSchemaForm({
    schema: closedPeriodSchema,
    defaultValues: { from: value.from ?? subtractMonths(today, 1), to: value.to ?? today },
    onSubmit(period) {
      onChange(period);
      onClose();
    },
  });
  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Show these dates" />}
    >
      <DateTimeField mode="date" label="First day" {...form.bindField('from')} />
      <DateTimeField mode="date" label="Last day" {...form.bindField('to')} />
    </Sheet>
  );
}

/** The presets have no last day, so they include marks made ahead of an event. */
export function PeriodPicker(props: PeriodPickerProps): ReactNode {
  const { today, value, onChange } = props;
  const [isSheetOpen, setSheetOpen] = useState(false);
  const isCustom = value.to !== undefined;
  return (
    <View role="radiogroup" aria-label="Period">
      <ChipRow>
        {PRESETS.map(({ label, monthCount }) => {
          const from = monthCount ? subtractMonths(today, monthCount) : undefined;
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={!isCustom && from === value.from}
              onPress={() => onChange(from ? { from } : {})}
            />
          );
        })}
        <Chip role="radio" label="Dates" isSelected={isCustom} onPress={() => setSheetOpen(true)} />
      </ChipRow>
      {isSheetOpen && <PeriodSheet {...props} onClose={() => setSheetOpen(false)} />}
    </View>
  );
}
