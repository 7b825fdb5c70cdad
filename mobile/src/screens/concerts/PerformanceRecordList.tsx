import { useNavigation } from '@react-navigation/native';
import type { PerformanceRecordEntry } from '@ripieno/core/contracts/performers';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { ResourceView } from '../../components/states/ResourceView';
import { usePerformanceRecord } from '../../services/performers';
import { summarizeList } from './labels';

const INITIAL_ROW_COUNT = 3;

function RecordRow({ entry }: { entry: PerformanceRecordEntry }): ReactNode {
  const navigation = useNavigation();
  const params = { performanceId: entry.performanceId };
  const openPage = {
    member: () => navigation.navigate('Concert', params),
    public: () => navigation.navigate('Performance', params),
    none: undefined,
  }[entry.access];
  const lines = [
    joinDetails(entry.groupName, formatDate(entry.date, 'yyyy')),
    joinDetails(entry.part, summarizeList(entry.composers)),
  ];
  return (
    <ListRow
      leading={<DateTile date={entry.date} caption="month" tone="warning" />}
      title={entry.title}
      titleVariant="name"
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={openPage}
    />
  );
}

/** For Profile: the performances that the user took part in, under their own heading. */
export function PerformanceRecordList(): ReactNode {
  const record = usePerformanceRecord();
  const [isExpanded, setExpanded] = useState(false);
  const count = record.loadMore ? 0 : (record.data?.length ?? 0);
  return (
    <>
      <SectionHeading
        title="Performance history"
        note={count > 0 ? formatCount(count, 'concert') : undefined}
      />
      <ResourceView resource={record} skeletonCardCount={1}>
        {(entries) => {
          const visibleEntries = isExpanded ? entries : entries.slice(0, INITIAL_ROW_COUNT);
          const showMore =
            visibleEntries.length < entries.length ? () => setExpanded(true) : record.loadMore;
          return (
            <ListCard>
              {entries.length === 0 && (
                <ListRow
                  leading={<IconTile icon="ribbon-outline" tone="warning" />}
                  title="No concerts yet"
                  subtitle="Each concert that you take part in is added here afterwards."
                />
              )}
              {visibleEntries.map((entry) => (
                <RecordRow key={entry.performanceId} entry={entry} />
              ))}
              {showMore && (
                <Button variant="link" label="Show earlier concerts" onPress={showMore} />
              )}
            </ListCard>
          );
        }}
      </ResourceView>
    </>
  );
}
