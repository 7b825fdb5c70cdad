import type { PartScore, PartScoreSummary } from '@ripieno/core/contracts/scores';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import { Column } from '../../components/Stack';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { removePartScore, updatePartScore } from '../../services/library';
import { useScoreFile } from '../../services/scoreFiles';
import { usePartScore } from '../../services/scores';
import { spacing } from '../../theme/tokens';
import { describeScoreFile } from './labels';
import { PdfPreview } from './PdfPreview';

interface ScoreSheetProps {
  score: PartScoreSummary;
  onOpen: () => void;
  onReplace: () => unknown;
  onReassign: () => void;
  onClose: () => void;
}

function CurrentFile({ score }: { score: PartScore }): ReactNode {
  const { data: file, error } = useScoreFile(score);
  return (
    <Column gap="none">
      {!error && !file?.isOutdated && (
        <PdfPreview key={score.fileRef} uri={file?.uri} pageSize={score.pageSizes[0]} />
      )}
      <ListRow title={score.fileName} subtitle={describeScoreFile(score)} />
    </Column>
  );
}

function EarlierFiles({ score }: { score: PartScore }): ReactNode {
  if (score.earlierFiles.length === 0) return null;

  async function revertToFile(fileRef: string): Promise<void> {
    await updatePartScore(score.id, { fileRef });
    showToast(`${score.name} is back to the earlier file.`);
  }

  return (
    <Column gap="none">
      <Text variant="overline" color="secondary" role="heading" style={styles.heading}>
        Earlier files
      </Text>
      {score.earlierFiles.map((file) => (
        <ListRow
          key={file.fileRef}
          title={file.fileName}
          subtitle={describeScoreFile(file)}
          accessory={
            <Button
              variant="secondary"
              label="Use this"
              onPress={() => revertToFile(file.fileRef)}
            />
          }
        />
      ))}
    </Column>
  );
}

/** A manager's preview of one score, with everything that can be done to it. */
export function ScoreSheet({
  score,
  onOpen,
  onReplace,
  onReassign,
  onClose,
}: ScoreSheetProps): ReactNode {
  const details = usePartScore(score.id);

  async function removeScore(): Promise<void> {
    onClose();
    await removePartScore(score.id);
    showToast(`${score.name} removed. Markings are kept.`, {
      label: 'Undo',
      onPress: () => updatePartScore(score.id, { isRemoved: false }),
    });
  }

  return (
    <Sheet title={score.name} onClose={onClose} footer={<Button label="Open" onPress={onOpen} />}>
      <ResourceView resource={details} skeletonCardCount={2}>
        {(detailedScore) => (
          <Column gap="none">
            <CurrentFile score={detailedScore} />
            <ListRow
              leading={<IconTile icon="swap-horizontal" size={32} />}
              title="Replace file"
              onPress={onReplace}
            />
            <ListRow
              leading={<IconTile icon="people-outline" size={32} />}
              title="Change parts or name"
              onPress={onReassign}
            />
            <ListRow
              leading={<IconTile icon="trash-outline" tone="negative" size={32} />}
              title="Remove"
              trailing={false}
              onPress={removeScore}
            />
            <EarlierFiles score={detailedScore} />
          </Column>
        )}
      </ResourceView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
