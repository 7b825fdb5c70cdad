import type { PracticeEntry } from '@ripieno/core/contracts/practice';
import { splitPieces, sumMinutes } from '@ripieno/core/rules/practice';
import { formatCount } from '@ripieno/core/rules/text';
import { formatDate, formatDuration } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { type DayMarker, MonthCalendar } from '../../components/MonthCalendar';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { ResourceView } from '../../components/states/ResourceView';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { getDeviceDate, usePracticeEntries } from '../../services/practice';
import { PracticeSheet } from './PracticeSheet';
import { useStreaks } from './useStreaks';
import { WeeklyChart } from './WeeklyChart';

const DEFAULT_MINUTES = 30;
const FULL_SHADE_MINUTES = 75;

function toDayMarker({ date, minutes }: PracticeEntry): [string, DayMarker] {
  return [date, { tones: [], shade: minutes / FULL_SHADE_MINUTES, label: formatDuration(minutes) }];
}

/** Repeats the latest entry's minutes and pieces, so that a usual day needs no typing. */
function suggestEntry(entries: PracticeEntry[], date: string): PracticeEntry {
  const [latest] = [...entries].sort((first, second) => (first.date < second.date ? 1 : -1));
  return {
    date,
    minutes: latest?.minutes ?? DEFAULT_MINUTES,
    pieces: latest?.pieces ?? '',
    note: '',
  };
}

function DayEntry({
  entry,
  onPress,
}: {
  entry: PracticeEntry | undefined;
  onPress: () => void;
}): ReactNode {
  return (
    <ListCard>
      {entry ? (
        <ListRow
          title={splitPieces(entry.pieces).join('\n') || 'Practice'}
          titleVariant="name"
          subtitle={entry.note}
          trailing={
            <Text variant="strong" color="accent">
              {formatDuration(entry.minutes)}
            </Text>
          }
          onPress={onPress}
        />
      ) : (
        <ListRow title="Nothing logged" subtitle="Even a few minutes keep a streak going." />
      )}
    </ListCard>
  );
}

export function PracticeScreen(): ReactNode {
  const resource = usePracticeEntries();
  const streaks = useStreaks(resource.data);
  const today = getDeviceDate(useNow());
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [month, setMonth] = useState(today.slice(0, 7));
  const [sheetMode, setSheetMode] = useState<'add' | 'correct' | null>(null);

  const entries = resource.data ?? [];
  const selectedDate = chosenDate ?? today;
  const selectedEntry = entries.find(({ date }) => date === selectedDate);
  const monthMinutes = sumMinutes(entries, `${today.slice(0, 7)}-01`, today);
  return (
    <ScrollFrame
      header={
        <TitleBar
          title="Practice"
          subtitle={resource.data && `${formatDuration(monthMinutes)} this month`}
        />
      }
      footer={<Button label="Log practice" onPress={() => setSheetMode('add')} />}
      onRefresh={resource.refetch}
    >
      <ResourceView resource={resource}>
        {() => (
          <>
            <Row wraps align="stretch">
              <StatTile
                icon="flame"
                tone="warning"
                value={formatCount(streaks.current, 'day')}
                label="Current streak"
              />
              <StatTile
                icon="trophy"
                tone="warning"
                value={formatCount(streaks.best, 'day')}
                label="Best streak"
              />
            </Row>
            <MonthCalendar
              month={month}
              onMonthChange={setMonth}
              today={today}
              maxDate={today}
              markers={
                new Map(entries.filter(({ date }) => date.startsWith(month)).map(toDayMarker))
              }
              selectedDate={selectedDate}
              onSelectDate={setChosenDate}
              selection="ring"
            />
            <SectionHeading
              title={selectedDate === today ? 'Today' : formatDate(selectedDate, 'EEEE d MMMM')}
            />
            <DayEntry entry={selectedEntry} onPress={() => setSheetMode('correct')} />
            <WeeklyChart entries={entries} today={today} />
          </>
        )}
      </ResourceView>
      {sheetMode && (
        <PracticeSheet
          mode={sheetMode}
          initialEntry={
            sheetMode === 'correct' && selectedEntry
              ? selectedEntry
              : suggestEntry(entries, selectedDate)
          }
          entries={entries}
          today={today}
          onClose={() => setSheetMode(null)}
        />
      )}
    </ScrollFrame>
  );
}
