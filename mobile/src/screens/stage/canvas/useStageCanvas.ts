import type { StageView } from '@ripieno/core/contracts/stage';
import { type Point, projectPoint } from '@ripieno/core/music/stage/geometry';
import type { StagePlan } from '@ripieno/core/music/stage/plan';
import { buildScene, getSceneBounds, type StageScene } from '@ripieno/core/music/stage/scene';
import type { Seat } from '@ripieno/core/music/stage/seats';
import { useMemo, useState } from 'react';
import { useViewport, type Viewport } from './useViewport';

const LABEL_PIXELS = 12;
const MIN_LABEL_PIXELS = 8.5;
/** The largest label, in metres, that fits between two arcs of seats. */
const MAX_FITTING_LABEL_SIZE = 0.3;

export interface StageCanvasState {
  scene: StageScene;
  viewport: Viewport;
  setView: (view: StageView) => void;
  toStagePoint: (canvasPoint: Point) => Point;
}

/** The perspective and the viewport of a plan on this device. */
export function useStageCanvas(plan: StagePlan, seats: Seat[]): StageCanvasState {
  const [view, setView] = useState<StageView>('conductor');
  const viewport = useViewport(getSceneBounds(plan, view));
  const scale = Math.max(1, viewport.fitScale * viewport.committedZoom);
  const labelSize = Math.max(
    MIN_LABEL_PIXELS / scale,
    Math.min(LABEL_PIXELS / scale, MAX_FITTING_LABEL_SIZE),
  );
  const scene = useMemo(
    () => buildScene(plan, seats, { view, labelSize }),
    [plan, seats, view, labelSize],
  );
  return {
    scene,
    viewport,
    setView,
    toStagePoint: (canvasPoint) => projectPoint(viewport.toScenePoint(canvasPoint), view),
  };
}
