import type { Marker } from '@ripieno/core/contracts/stage';
import { formatSize, GRID_STEP, projectPoint } from '@ripieno/core/music/stage/geometry';
import { deleteMarkers, updateMarker } from '@ripieno/core/music/stage/operations';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, type ButtonAction } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { Row } from '../../components/Stack';
import { spacing } from '../../theme/tokens';
import { commitMove } from './editorActions';
import { getSelectionTitle, MARKER_ICONS } from './labels';
import { MarkerSheet } from './MarkerSheet';
import { SeatRow } from './SeatRow';
import type { EditorProps, StageEditorState } from './useStageEditor';

const ROTATION_STEP = 45;
const MOVE_STEPS = [
  { icon: 'arrow-back', direction: 'left', x: -GRID_STEP, y: 0 },
  { icon: 'arrow-up', direction: 'up', x: 0, y: -GRID_STEP },
  { icon: 'arrow-down', direction: 'down', x: 0, y: GRID_STEP },
  { icon: 'arrow-forward', direction: 'right', x: GRID_STEP, y: 0 },
] as const;

function listMarkerActions(editor: StageEditorState, marker: Marker): ButtonAction[] {
  const { plan, selection, seats, commitPlan, setMode } = editor;
  const title = getSelectionTitle(selection, seats);
  const actions: ButtonAction[] = [{ label: 'Move', onPress: () => setMode('move') }];
  if (selection.length > 1) return actions;

  actions.push({ label: 'Label', onPress: () => setMode('label') });
  if (marker.kind !== 'seat') {
    const rotation = (marker.rotation + ROTATION_STEP) % 360;
    const rotateMarker = (): void =>
      commitPlan(updateMarker(plan, marker.id, { rotation }), `turning ${title}`);
    return [...actions, { label: 'Turn', onPress: rotateMarker }];
  }

  actions.push({ label: 'Swap', onPress: () => setMode('swap') });
  const section = seats.filter(({ part }) => part !== null && part === marker.part);
  if (section.length > 1) {
    actions.push({ label: 'Section', onPress: () => editor.selectMarkers(section) });
  }
  if (marker.userId) {
    const clearSeat = (): void =>
      commitPlan(updateMarker(plan, marker.id, { userId: null }), `unseating ${title}`);
    actions.push({ label: 'Clear', onPress: clearSeat });
  }
  return actions;
}

function MoveControls({ editor }: EditorProps): ReactNode {
  return (
    <>
      <Banner
        icon="move-outline"
        message="Tap the stage, or use the arrows."
        action={{ label: 'Done', onPress: () => editor.setMode('select') }}
      />
      <Row justify="space-evenly">
        {MOVE_STEPS.map(({ icon, direction, ...offset }) => (
          <RoundButton
            key={direction}
            icon={icon}
            label={`Move ${direction}`}
            surface="card"
            onPress={() => {
              commitMove(editor, editor.selection, projectPoint(offset, editor.canvas.scene.view));
              editor.setMode('move');
            }}
          />
        ))}
      </Row>
    </>
  );
}

function SelectionControls({ editor, marker }: EditorProps & { marker: Marker }): ReactNode {
  const { plan, selection, seats, mode } = editor;
  if (mode === 'move') return <MoveControls editor={editor} />;
  if (mode === 'swap') {
    return (
      <Banner
        icon="swap-horizontal"
        message="Tap the seat to swap with."
        action={{ label: 'Cancel', onPress: () => editor.setMode('select') }}
      />
    );
  }

  function deleteSelection(): void {
    const ids = selection.map(({ id }) => id);
    editor.commitPlan(deleteMarkers(plan, ids), `deleting ${getSelectionTitle(selection, seats)}`);
  }

  return (
    <Row wraps>
      {listMarkerActions(editor, marker).map((action) => (
        <Button key={action.label} variant="secondary" style={styles.action} {...action} />
      ))}
      <Button variant="danger" label="Delete" style={styles.action} onPress={deleteSelection} />
    </Row>
  );
}

export function SelectionCard({ editor }: EditorProps): ReactNode {
  const { selection, seats } = editor;
  const [marker] = selection;
  if (!marker) return null;

  const isSection = selection.length > 1;
  const seat = seats.find(({ id }) => id === marker.id);
  const size = marker.kind === 'text' ? undefined : formatSize(marker);
  const deselectButton = (
    <RoundButton
      icon="close"
      label="Deselect"
      surface="card"
      onPress={() => editor.selectMarkers([])}
    />
  );
  return (
    <Card role="region" aria-label="Selection" style={styles.card}>
      {seat && !isSection ? (
        <SeatRow seat={seat} accessory={deselectButton} />
      ) : (
        <ListRow
          title={getSelectionTitle(selection, seats)}
          subtitle={
            isSection ? `${formatCount(selection.length, 'seat')}, which move together` : size
          }
          leading={<IconTile icon={isSection ? 'people-outline' : MARKER_ICONS[marker.kind]} />}
          accessory={deselectButton}
        />
      )}
      <SelectionControls editor={editor} marker={marker} />
      {editor.mode === 'label' && <MarkerSheet editor={editor} marker={marker} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  action: { flexGrow: 1, minWidth: '31%', paddingHorizontal: spacing.xs },
});
