import type { Concert } from '@ripieno/core/contracts/concerts';
import { listWorkSetups } from '@ripieno/core/music/stage/changeovers';
import { describeFit } from '@ripieno/core/music/stage/fit';
import type { StagePlan } from '@ripieno/core/music/stage/plan';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { ResourceView } from '../../components/states/ResourceView';
import { useGutter } from '../../hooks/useLayout';
import { useDisabledSwipeBack } from '../../hooks/useSystemBack';
import { useStagePlan } from '../../services/stage';
import { COLUMN_WIDTH, spacing } from '../../theme/tokens';
import { ArrangeCard } from './ArrangeCard';
import { StageCanvas } from './canvas/StageCanvas';
import { ViewChoice } from './canvas/ViewControls';
import { handleMarkerDrop, handleStageTap } from './editorActions';
import { EditorToolbar } from './EditorToolbar';
import { ExtraPlayersBanner } from './ExtraPlayersBanner';
import { MarkerPalette } from './MarkerPalette';
import { PlanStatus } from './PlanStatus';
import { SelectionCard } from './SelectionCard';
import { StageDragArea } from './StageDragArea';
import { StageSettings } from './StageSettings';
import { UnseatedList } from './UnseatedList';
import { useStageEditor } from './useStageEditor';
import { WorkStepper } from './WorkStepper';

const SIDE_PANEL_WIDTH = 300;
/** Below this window height the canvas needs all of its pane, as on a phone held sideways. */
const MIN_TALL_HEIGHT = 640;

function LoadedEditor({ concert, plan }: { concert: Concert; plan: StagePlan }): ReactNode {
  const editor = useStageEditor(concert, plan);
  const { canvas, seats, selection } = editor;
  useDisabledSwipeBack();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTall = height >= MIN_TALL_HEIGHT;
  const isLarge = isTall && width >= COLUMN_WIDTH;
  const paddingHorizontal = useGutter(true);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const canvasRef = useRef<View>(null);
  const panelRef = useRef<ScrollView>(null);

  const [itemId, setItemId] = useState<string>();
  const setups = useMemo(() => listWorkSetups(seats, concert), [seats, concert]);
  const setup = setups.find((candidate) => candidate.itemId === itemId);
  const dimmedIds = useMemo(() => setup?.unusedSeats.map(({ id }) => id), [setup]);

  // The selection card and the warning are at the top of the panel.
  const selectedId = selection[0]?.id;
  const fitWarning = describeFit(plan).warning;
  useEffect(() => {
    if (selectedId ?? fitWarning) panelRef.current?.scrollTo({ y: 0, animated: false });
  }, [selectedId, fitWarning]);

  const CanvasPane = isLarge ? Card : Column;
  return (
    <StageDragArea
      canvasRef={canvasRef}
      toStagePoint={canvas.toStagePoint}
      style={[styles.editor, isLandscape && styles.landscape, { paddingHorizontal }]}
    >
      <CanvasPane
        style={[
          styles.canvasPane,
          isTall && styles.tallPane,
          isLarge && styles.largePane,
          isLandscape && { marginBottom: paddingBottom },
        ]}
      >
        <EditorToolbar editor={editor} surface={isLarge ? 'card' : 'backdrop'} />
        <StageCanvas
          ref={canvasRef}
          canvas={canvas}
          dimmedIds={dimmedIds}
          selectedIds={selection.map(({ id }) => id)}
          snapsToGrid={editor.snapsToGrid}
          onTap={(markerId, point) => handleStageTap(editor, markerId, point)}
          onDrop={(drop) => handleMarkerDrop(editor, drop)}
        />
        {isTall && <MarkerPalette editor={editor} />}
        {isLarge && (
          <Row>
            <Column fills>
              <PlanStatus editor={editor} />
            </Column>
            <ViewChoice canvas={canvas} />
          </Row>
        )}
      </CanvasPane>
      <Column style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        <ScrollView
          ref={panelRef}
          style={styles.panelScroller}
          contentContainerStyle={[styles.panelContent, { paddingBottom }]}
        >
          <SelectionCard editor={editor} />
          {fitWarning && <Banner tone="negative" icon="resize-outline" message={fitWarning} />}
          {!isLarge && <PlanStatus editor={editor} />}
          <ArrangeCard editor={editor} />
          {!isTall && <MarkerPalette editor={editor} />}
          <UnseatedList editor={editor} />
          <ExtraPlayersBanner editor={editor} />
          {setups.length > 1 && seats.length > 0 && (
            <WorkStepper parts={concert.parts} setups={setups} setup={setup} onChange={setItemId} />
          )}
          {!isLarge && <ViewChoice canvas={canvas} />}
          <StageSettings editor={editor} />
        </ScrollView>
      </Column>
    </StageDragArea>
  );
}

/** The Stage tab of a concert's preparation. It fills a frame that does not scroll. */
export function StageEditor({ concert }: { concert: Concert }): ReactNode {
  const resource = useStagePlan(concert.id);
  const paddingHorizontal = useGutter(true);
  return (
    <Column fills style={!resource.data && { paddingHorizontal }}>
      <ResourceView resource={resource}>
        {({ plan }) => <LoadedEditor key={concert.id} concert={concert} plan={plan} />}
      </ResourceView>
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, rowGap: spacing.sm, columnGap: spacing.lg },
  landscape: { flexDirection: 'row' },
  canvasPane: { flex: 1.15, gap: spacing.xs },
  // Keeps the plan legible on a small phone.
  tallPane: { minHeight: 320 },
  largePane: { flex: 2 },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '45%' },
  bottomPanel: { flex: 1 },
  // The scroll view extends into the gutters, so that it does not clip the cards' shadows.
  panelScroller: { marginHorizontal: -spacing.lg },
  panelContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
