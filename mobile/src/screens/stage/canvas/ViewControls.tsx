import { type Point, projectPoint } from '@ripieno/core/music/stage/geometry';
import { VIEW_NAMES } from '@ripieno/core/music/stage/scene';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chip';
import { RoundButton } from '../../../components/RoundButton';
import type { StageCanvasState } from './useStageCanvas';

const ZOOM_STEP = 2;

interface ZoomButtonsProps {
  canvas: StageCanvasState;
  /** The stage point to zoom towards. */
  focus: Point | undefined;
  surface?: 'card' | 'backdrop';
}

export function ZoomButtons({
  canvas: { scene, viewport },
  focus,
  surface = 'card',
}: ZoomButtonsProps): ReactNode {
  function zoomBy(factor: number): void {
    viewport.zoomBy(factor);
    if (focus) viewport.centrePoint(projectPoint(focus, scene.view));
    viewport.commitZoom();
  }

  return (
    <>
      <RoundButton
        icon="remove"
        label="Zoom out"
        surface={surface}
        isDisabled={viewport.committedZoom <= 1}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <RoundButton
        icon="add"
        label="Zoom in"
        surface={surface}
        isDisabled={viewport.committedZoom >= viewport.maxZoom}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </>
  );
}

export function ViewChoice({ canvas }: { canvas: StageCanvasState }): ReactNode {
  return (
    <View role="radiogroup" aria-label="View">
      <ChipRow>
        {(['conductor', 'players'] as const).map((view) => (
          <Chip
            key={view}
            role="radio"
            label={VIEW_NAMES[view]}
            isSelected={view === canvas.scene.view}
            onPress={() => canvas.setView(view)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
