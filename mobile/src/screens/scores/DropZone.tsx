import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { type PickedPdf, pickPdfs } from '../../services/library';
import { defineStyles } from '../../theme/useTheme';
import { useFileDrop } from './useFileDrop';

interface DropZoneProps {
  /** With drafts on screen, uploading them is the main action and this is secondary. */
  hasDrafts: boolean;
  onAddFiles: (files: PickedPdf[]) => void;
}

export function DropZone({ hasDrafts, onAddFiles }: DropZoneProps): ReactNode {
  const styles = useStyles();
  const { isSupported, isDragging } = useFileDrop(onAddFiles);
  const chooseFiles = async (): Promise<void> => onAddFiles(await pickPdfs({ multiple: true }));
  if (hasDrafts)
    return <Button variant="secondary" icon="add" label="Add more PDFs" onPress={chooseFiles} />;
  return (
    <Card style={[styles.zone, isDragging && styles.active]}>
      <Row gap="md">
        <IconTile icon="cloud-upload-outline" size={48} />
        <Column gap="none" fills>
          <Text variant="heading">
            {isSupported ? 'Drop all the parts here' : 'Add all the parts at once'}
          </Text>
          <Text variant="detail" color="secondary">
            Each PDF is matched to its part by name, for you to check.
          </Text>
        </Column>
      </Row>
      <Button icon="document-attach-outline" label="Choose PDFs" onPress={chooseFiles} />
    </Card>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  zone: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: tones.accent.text },
  active: { backgroundColor: tones.accent.tint },
}));
