import { formatDate } from '@ripieno/core/rules/wallClock';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { Sheet } from '../../../components/overlays/Sheet';
import { useNow } from '../../../hooks/useNow';
import { type PerformanceFilters, useBrowseStore } from '../../../stores/browse';

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Next 7 days', dayCount: 7 },
  { label: 'Next 30 days', dayCount: 30 },
];

/** Undefined while neither day is set. */
export function describeDateRange({ from, to }: PerformanceFilters): string | undefined {
  const [firstDay, lastDay] = [from, to].map((date) => date && formatDate(date, 'd MMM yyyy'));
  if (!from) return lastDay && `Until ${lastDay}`;
  if (!to) return `From ${firstDay}`;
  if (from === to) return firstDay;
  return `${from.slice(0, 4) === to.slice(0, 4) ? formatDate(from, 'd MMM') : firstDay} to ${lastDay}`;
}

export function DateRangeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const now = useNow();
  const [from, setFrom] = useState('');
  const [to, setTo] = useState('');
  const getDateAfter = (dayCount: number): string => format(addDays(now, dayCount), 'yyyy-MM-dd');
  const today = getDateAfter(0);
  const isReversed = to !== '' && to < from;

  /** A range that lies wholly on the other side of today switches the period. */
  function applyRange(range: PerformanceFilters): void {
    let { period } = useBrowseStore.getState().performanceFilters;
    if (range.to && range.to < today) period = 'past';
    if (range.from && range.from >= today) period = 'upcoming';
    useBrowseStore.setState({ performanceFilters: { ...range, period } });
    onClose();
  }

  return (
    <Sheet
      title="Dates"
      onClose={onClose}
      footer={
        <Button
          label="Show these dates"
          isDisabled={isReversed}
          onPress={() => applyRange({ from: from || undefined, to: to || undefined })}
        />
      }
    >
      <ChipRow>
        {PRESETS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            onPress={() => applyRange({ from: today, to: getDateAfter(dayCount - 1) })}
          />
        ))}
      </ChipRow>
      <DateTimeField mode="date" label="First day" isOptional value={from} onChange={setFrom} />
      <DateTimeField
        mode="date"
        label="Last day"
        isOptional
        value={to}
        onChange={setTo}
        error={isReversed ? 'The last day can’t be before the first.' : undefined}
      />
    </Sheet>
  );
}
