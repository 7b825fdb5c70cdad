import { formatSize } from '@ripieno/core/music/stage/geometry';
import { describeSeat } from '@ripieno/core/music/stage/seats';
import { type ReactNode, useState } from 'react';
import { SelectSheet } from '../../components/fields/SelectField';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Stack';
import { printStagePlan } from '../../services/stage';
import { ZoomButtons } from './canvas/ViewControls';
import { chooseMarker } from './editorActions';
import { getSeatTitle, getSelectionTitle } from './labels';
import type { EditorProps } from './useStageEditor';

/** Selects any marker by name, which needs no precise tap and works with a screen reader. */
function FindSheet({ editor, onClose }: EditorProps & { onClose: () => void }): ReactNode {
  const { seats, canvas, selection } = editor;
  const options = [
    ...seats.map((seat) => ({
      value: seat.id,
      label: getSeatTitle(seat),
      detail: describeSeat(seat),
    })),
    ...canvas.scene.fixtures.map((fixture) => ({
      value: fixture.id,
      label: getSelectionTitle([fixture], seats),
      detail: fixture.kind === 'text' ? undefined : formatSize(fixture),
    })),
  ];
  return (
    <SelectSheet
      label="Find on the plan"
      options={options}
      value={selection[0]?.id}
      onChange={(markerId) => chooseMarker(editor, markerId)}
      onClose={onClose}
    />
  );
}

export function EditorToolbar({
  editor,
  surface,
}: EditorProps & { surface: 'card' | 'backdrop' }): ReactNode {
  const { concert, plan, canvas } = editor;
  const [isFinding, setFinding] = useState(false);
  const isEmpty = plan.markers.length === 0;
  return (
    <Row gap="none" justify="space-between" role="toolbar" aria-label="Stage tools">
      <Row gap="xs">
        <ZoomButtons surface={surface} canvas={canvas} focus={editor.selection[0]} />
        <RoundButton
          icon="search"
          label="Find on the plan"
          surface={surface}
          isDisabled={isEmpty}
          onPress={() => setFinding(true)}
        />
      </Row>
      <Row gap="xs">
        <RoundButton
          icon="arrow-undo-outline"
          label="Undo"
          surface={surface}
          isDisabled={!editor.canUndo}
          onPress={editor.undoChange}
        />
        <RoundButton
          icon="arrow-redo-outline"
          label="Redo"
          surface={surface}
          isDisabled={!editor.canRedo}
          onPress={editor.redoChange}
        />
        <RoundButton
          icon="print-outline"
          label="Print stage plan"
          surface={surface}
          isDisabled={isEmpty}
          onPress={() => printStagePlan(concert, canvas.scene.view)}
        />
      </Row>
      {isFinding && <FindSheet editor={editor} onClose={() => setFinding(false)} />}
    </Row>
  );
}
