import { ORIGIN, type Point, projectPoint, snapToGrid } from '@ripieno/core/music/stage/geometry';
import { findMarkerAt } from '@ripieno/core/music/stage/markers';
import { useRef, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { listSceneMarkers } from './StageDrawing';
import type { StageCanvasState } from './useStageCanvas';

// In pixels. The tolerances extend a marker's target beyond its outline.
const TAP_TOLERANCE = 16;
const DRAG_TOLERANCE = 8;
const DRAG_THRESHOLD = 6;

/** Points and offsets are in stage coordinates. */
export interface MarkerDrop {
  markerIds: string[];
  offset: Point;
}

export interface CanvasHandlers {
  selectedIds: string[];
  onTap: (markerId: string | undefined, stagePoint: Point) => void;
  /** Without it, every drag pans. */
  onDrop?: (drop: MarkerDrop) => void;
  snapsToGrid?: boolean;
}

/** Points are in scene coordinates. `anchor` is the centre of the marker under the finger. */
interface Drag {
  markerIds: string[];
  anchor: Point;
  startPoint: Point;
}

interface CanvasGesture {
  gesture: ComposedGesture;
  draggedIds: string[] | undefined;
  dragOffset: SharedValue<Point>;
}

/** One finger taps, drags a marker or pans; two fingers pinch and pan. */
export function useCanvasGesture(
  { scene, viewport, toStagePoint }: StageCanvasState,
  { selectedIds, onTap, onDrop, snapsToGrid }: CanvasHandlers,
): CanvasGesture {
  const [draggedIds, setDraggedIds] = useState<string[]>();
  const dragOffset = useSharedValue(ORIGIN);
  const dragRef = useRef<Drag | null>(null);
  const touchDownRef = useRef(ORIGIN);
  const pinchFocusRef = useRef(ORIGIN);

  function findMarker(scenePoint: Point, tolerance: number): ReturnType<typeof findMarkerAt> {
    return findMarkerAt(listSceneMarkers(scene), scenePoint, tolerance / viewport.getScale());
  }

  function setDrag(drag: Drag | null): void {
    dragRef.current = drag;
    setDraggedIds(drag?.markerIds);
  }

  function getDragOffset({ anchor, startPoint }: Drag, canvasPoint: Point): Point {
    const { x, y } = viewport.toScenePoint(canvasPoint);
    const target = { x: anchor.x + x - startPoint.x, y: anchor.y + y - startPoint.y };
    const position = snapsToGrid ? snapToGrid(target) : target;
    return { x: position.x - anchor.x, y: position.y - anchor.y };
  }

  // Gesture Handler replaces its callbacks some time after a render. Until then, a plain closure
  // would act on the previous scene and selection.
  const handleTap = useLatestCallback((canvasPoint: Point) => {
    const marker = findMarker(viewport.toScenePoint(canvasPoint), TAP_TOLERANCE);
    onTap(marker?.id, toStagePoint(canvasPoint));
  });

  const handlePanStart = useLatestCallback(() => {
    const startPoint = viewport.toScenePoint(touchDownRef.current);
    const anchor = onDrop && findMarker(startPoint, DRAG_TOLERANCE);
    if (!anchor) return;
    dragOffset.set(ORIGIN);
    const markerIds = selectedIds.includes(anchor.id) ? selectedIds : [anchor.id];
    setDrag({ markerIds, anchor, startPoint });
  });

  const handlePanEnd = useLatestCallback((canvasPoint: Point, isCompleted: boolean) => {
    const drag = dragRef.current;
    setDrag(null);
    if (!drag || !isCompleted) return;
    const offset = projectPoint(getDragOffset(drag, canvasPoint), scene.view);
    onDrop?.({ markerIds: drag.markerIds, offset });
  });

  const tap = Gesture.Tap()
    .withTestId('stage-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(handleTap);

  /* eslint-disable react-hooks/refs -- A gesture builder stores its callbacks and never calls them during render. */
  const pan = Gesture.Pan()
    .withTestId('stage-pan')
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onBegin(({ x, y }) => (touchDownRef.current = { x, y }))
    .onStart(handlePanStart)
    .onChange((event) => {
      if (dragRef.current) dragOffset.set(getDragOffset(dragRef.current, event));
      else viewport.panBy({ x: event.changeX, y: event.changeY });
    })
    .onEnd(handlePanEnd);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      setDrag(null);
      pinchFocusRef.current = { x: focalX, y: focalY };
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other lifts.
      if (numberOfPointers < 2) return;
      viewport.panBy({ x: focalX - pinchFocusRef.current.x, y: focalY - pinchFocusRef.current.y });
      pinchFocusRef.current = { x: focalX, y: focalY };
      viewport.zoomBy(scaleChange, pinchFocusRef.current);
    })
    .onEnd(viewport.commitZoom);
  /* eslint-enable react-hooks/refs */

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), draggedIds, dragOffset };
}
