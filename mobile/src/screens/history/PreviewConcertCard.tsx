import type { HistoryPreview } from '@ripieno/core/contracts/history';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { OptionRow } from '../../components/fields/OptionRow';
import { ListRow } from '../../components/ListRow';

interface PreviewConcertCardProps {
  concert: HistoryPreview['concerts'][number];
  works: HistoryPreview['works'];
  rejectedIndexes: number[];
  onToggleMatch: (workIndex: number) => void;
}

export function PreviewConcertCard({
  concert,
  works,
  rejectedIndexes,
  onToggleMatch,
}: PreviewConcertCardProps): ReactNode {
  const { title, date, time, venue, conductor, isDuplicate, workIndexes } = concert;

  function renderWork(workIndex: number, position: number): ReactNode {
    const work = works[workIndex];
    if (!work) return null;
    const label = `${work.composer}: ${work.title}`;
    if (!work.match)
      return (
        <ListRow key={position} title={label} trailing={<Badge label="New" tone="accent" />} />
      );
    const isLinked = !rejectedIndexes.includes(workIndex);
    return (
      <OptionRow
        key={position}
        role="checkbox"
        label={label}
        detail={`${isLinked ? 'Linked to' : 'Not linked to'} ${work.match.composerSurname}, ${formatWorkTitle(work.match)}`}
        isSelected={isLinked}
        onPress={() => onToggleMatch(workIndex)}
      />
    );
  }

  return (
    <ListCard>
      <ListRow
        leading={
          <DateTile date={date} caption="month" tone={isDuplicate ? 'neutral' : 'warning'} />
        }
        title={title}
        titleVariant="name"
        subtitle={joinDetails(
          formatDate(date, 'yyyy'),
          time,
          venue,
          isDuplicate ? 'already in your history' : conductor,
        )}
      />
      {!isDuplicate && workIndexes.map(renderWork)}
    </ListCard>
  );
}
