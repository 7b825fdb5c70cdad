import type { HistoryPreview } from '@ripieno/core/contracts/history';
import { toggleValues } from '@ripieno/core/rules/collections';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { PreviewConcertCard } from './PreviewConcertCard';

function PreviewSummary({
  preview,
  rejectedCount,
}: {
  preview: HistoryPreview;
  rejectedCount: number;
}): ReactNode {
  const { concerts, works, problems, ignoredColumns } = preview;
  const duplicateCount = concerts.filter((concert) => concert.isDuplicate).length;
  const linkedCount = works.filter((work) => work.match).length - rejectedCount;
  return (
    <>
      <Row wraps align="stretch">
        <StatTile
          icon="calendar"
          tone="warning"
          value={String(concerts.length - duplicateCount)}
          label="New concerts"
        />
        <StatTile icon="link" tone="positive" value={String(linkedCount)} label="Linked works" />
        <StatTile
          icon="sparkles"
          tone="accent"
          value={String(works.length - linkedCount)}
          label="New works"
        />
      </Row>
      {problems.length > 0 && (
        <Banner
          tone="negative"
          icon="alert-circle-outline"
          message={`Mend ${formatCount(problems.length, 'row')} in your spreadsheet first. Nothing is imported until then.`}
        />
      )}
      {duplicateCount > 0 && (
        <Banner
          icon="checkmark-done-outline"
          message={`Your history already has ${formatCount(duplicateCount, 'concert')} from this file.`}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message={`Columns that won’t be imported: ${ignoredColumns.join(', ')}.`}
        />
      )}
    </>
  );
}

interface ImportPreviewProps {
  header: ReactNode;
  preview: HistoryPreview;
  onRefresh: () => Promise<unknown>;
  onChooseFile: () => unknown;
  onImport: (rejectedIndexes: number[]) => unknown;
}

export function ImportPreview({
  header,
  preview,
  onRefresh,
  onChooseFile,
  onImport,
}: ImportPreviewProps): ReactNode {
  const [rejectedIndexes, setRejectedIndexes] = useState<number[]>([]);
  const { concerts, works, problems } = preview;
  const newCount = concerts.filter((concert) => !concert.isDuplicate).length;

  function toggleMatch(workIndex: number): void {
    setRejectedIndexes((indexes) => toggleValues(indexes, [workIndex]));
  }

  return (
    <ListFrame
      header={header}
      footer={
        newCount > 0 && problems.length === 0 ? (
          <Button
            label={`Import ${formatCount(newCount, 'concert')}`}
            onPress={() => onImport(rejectedIndexes)}
          />
        ) : (
          <Button label="Choose a file" icon="document-outline" onPress={onChooseFile} />
        )
      }
      intro={<PreviewSummary preview={preview} rejectedCount={rejectedIndexes.length} />}
      resource={{ data: [...problems, ...concerts], error: null, refetch: onRefresh }}
      getKey={({ rowNumber }) => String(rowNumber)}
      empty={{
        icon: 'document-outline',
        title: 'No concerts',
        message: 'Add one row for each work below the header.',
      }}
      renderItem={(item) =>
        'message' in item ? (
          <ListCard>
            <ListRow
              leading={<IconTile icon="alert" tone="negative" />}
              title={`Row ${item.rowNumber}`}
              subtitle={item.message}
            />
          </ListCard>
        ) : (
          <PreviewConcertCard
            concert={item}
            works={works}
            rejectedIndexes={rejectedIndexes}
            onToggleMatch={toggleMatch}
          />
        )
      }
    />
  );
}
