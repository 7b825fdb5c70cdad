import { formatDate } from '@ripieno/core/rules/wallClock';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactWindow } from '../hooks/useLayout';
import { MARK_ACCENT_COLOR } from '../theme/mark';
import { MIN_TARGET_SIZE, radii, spacing, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { RoundButton } from './RoundButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_DOT_COUNT = 3;
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

/** Hex alphas. They skip the middle, where neither dark nor white text has enough contrast. */
const SHADE_ALPHAS = ['38', '70', 'DD', 'FF'];

export interface DayMarker {
  /** One dot for each tone. The first also tints the day. */
  tones: Tone[];
  /** From 0 to 1: fills the day more strongly as it grows. */
  shade?: number;
  /** What the dots mean, for screen readers: "2 events". */
  label: string;
}

interface MonthCalendarProps {
  /** `YYYY-MM`. Every other date is `YYYY-MM-DD`. */
  month: string;
  onMonthChange: (month: string) => void;
  today: string;
  markers: ReadonlyMap<string, DayMarker>;
  selectedDate?: string | null;
  onSelectDate: (date: string) => void;
  /** `ring` leaves the selected day's shade visible. */
  selection?: 'fill' | 'ring';
  /** Later days and months are disabled. */
  maxDate?: string;
}

/** The dates of each week that touches `month`, from Monday. */
function listWeeks(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: 7 }, (_, index) => format(addDays(monday, index), 'yyyy-MM-dd')),
  );
}

function DayCell({ date, ...calendar }: MonthCalendarProps & { date: string }): ReactNode {
  const { colors, tones } = useTheme();
  const marker = calendar.markers.get(date);
  const tone = marker?.tones[0];
  const isSelected = date === calendar.selectedDate;
  const isToday = date === calendar.today;
  const isFilled = isSelected && calendar.selection !== 'ring';
  const shadeIndex = Math.ceil(Math.min(marker?.shade ?? 0, 1) * SHADE_ALPHAS.length) - 1;
  const labels = [
    formatDate(date, 'EEEE d MMMM'),
    isToday && 'today',
    marker?.label,
    isSelected && 'selected',
  ];
  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      disabled={calendar.maxDate !== undefined && date > calendar.maxDate}
      onPress={() => calendar.onSelectDate(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          tone && { backgroundColor: tones[tone].tint },
          isToday && { borderColor: tones.accent.text },
          shadeIndex >= 0 && { backgroundColor: tones.accent.solid + SHADE_ALPHAS[shadeIndex] },
          isSelected &&
            (isFilled
              ? { backgroundColor: tones.accent.solid }
              : { borderColor: MARK_ACCENT_COLOR }),
        ]}
      >
        <Text
          variant={marker || isToday || isSelected ? 'strong' : 'detail'}
          color={
            isFilled || shadeIndex >= SHADE_ALPHAS.length / 2 ? 'onSolid' : (tone ?? 'primary')
          }
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'd')}
        </Text>
        <View style={styles.dots}>
          {marker?.tones.slice(0, MAX_DOT_COUNT).map((dotTone, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: isFilled ? colors.onSolid : tones[dotTone].text },
              ]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

/** A card with one month's days. */
export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { month, onMonthChange, maxDate } = props;
  const isCompact = useIsCompactWindow();
  const weeks = listWeeks(month);
  const shiftMonth = (count: number): string =>
    format(addMonths(parseISO(month), count), 'yyyy-MM');
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <Row justify="space-between" style={styles.header}>
        <RoundButton
          icon="chevron-back"
          label="Previous month"
          surface="card"
          onPress={() => onMonthChange(shiftMonth(-1))}
        />
        <Text variant="heading" role="heading" aria-live="polite" isCentered>
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        <RoundButton
          icon="chevron-forward"
          label="Next month"
          surface="card"
          isDisabled={maxDate !== undefined && shiftMonth(1) > maxDate}
          onPress={() => onMonthChange(shiftMonth(1))}
        />
      </Row>
      <Column gap="none">
        <Row gap="none" aria-hidden>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="badge"
              color="secondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              isCentered
              style={styles.cell}
            >
              {formatDate(date, 'EEE')}
            </Text>
          ))}
        </Row>
        {weeks.map((dates) => (
          <Row key={dates[0]} gap="none">
            {dates.map((date) =>
              date.startsWith(month) ? (
                <DayCell key={date} date={date} {...props} />
              ) : (
                <View key={date} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  compactCard: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  header: { paddingHorizontal: spacing.sm },
  cell: { flex: 1, padding: 2 },
  day: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  dots: { position: 'absolute', bottom: spacing.xs, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
