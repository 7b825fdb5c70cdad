import { type Box, getBoxSize, type Point } from '@ripieno/core/music/stage/geometry';
import { clamp } from '@ripieno/core/rules/numbers';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** Pixels a metre at which a seat is comfortably larger than a touch target. */
const MAX_SCALE = 110;
const MIN_MAX_ZOOM = 2;

/** `x` and `y` are the pixels from the centre of the canvas to the centre of the scene. */
interface Transform extends Point {
  zoom: number;
}

const FITTED_TRANSFORM: Transform = { x: 0, y: 0, zoom: 1 };

/** Canvas points are pixels from the canvas's top left. Scene points are metres. */
export interface Viewport {
  /** The pixels a metre at which the whole scene fits; 0 before the first layout. */
  fitScale: number;
  /** The zoom at the end of the last gesture. `transform` has that of the current frame. */
  committedZoom: number;
  maxZoom: number;
  transform: SharedValue<Transform>;
  handleLayout: (event: LayoutChangeEvent) => void;
  getScale: () => number;
  toScenePoint: (canvasPoint: Point) => Point;
  panBy: (pixels: Point) => void;
  /** `focus`, by default the centre of the canvas, is the fixed point of the zoom. */
  zoomBy: (factor: number, focus?: Point) => void;
  commitZoom: () => void;
  centrePoint: (scenePoint: Point) => void;
  /** Centres `scenePoint` unless it is in view. */
  revealPoint: (scenePoint: Point) => void;
}

export function useViewport(bounds: Box): Viewport {
  const [canvasSize, setCanvasSize] = useState({ width: 0, height: 0 });
  const [committedZoom, setCommittedZoom] = useState(1);
  const transform = useSharedValue(FITTED_TRANSFORM);
  // On a phone a shared value is written asynchronously, so gestures read this copy.
  const transformRef = useRef(FITTED_TRANSFORM);

  const sceneSize = getBoxSize(bounds);
  const sceneCentre = {
    x: bounds.minX + sceneSize.width / 2,
    y: bounds.minY + sceneSize.depth / 2,
  };
  const canvasCentre = { x: canvasSize.width / 2, y: canvasSize.height / 2 };
  const fitScale = Math.min(
    canvasSize.width / sceneSize.width,
    canvasSize.height / sceneSize.depth,
  );
  const maxZoom = Math.max(MIN_MAX_ZOOM, MAX_SCALE / fitScale);
  const getScale = (): number => fitScale * transformRef.current.zoom;

  function setTransform({ x, y, zoom }: Transform): void {
    const maxX = Math.max(0, (sceneSize.width * fitScale * zoom) / 2 - canvasCentre.x);
    const maxY = Math.max(0, (sceneSize.depth * fitScale * zoom) / 2 - canvasCentre.y);
    transformRef.current = { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), zoom };
    transform.set(transformRef.current);
  }

  function getCentringTransform({ x, y }: Point): Transform {
    const { zoom } = transformRef.current;
    return { x: (sceneCentre.x - x) * getScale(), y: (sceneCentre.y - y) * getScale(), zoom };
  }

  return {
    fitScale,
    committedZoom,
    maxZoom,
    transform,
    getScale,
    handleLayout: ({ nativeEvent }) => setCanvasSize(nativeEvent.layout),
    toScenePoint: ({ x, y }) => ({
      x: sceneCentre.x + (x - canvasCentre.x - transformRef.current.x) / getScale(),
      y: sceneCentre.y + (y - canvasCentre.y - transformRef.current.y) / getScale(),
    }),
    panBy(pixels) {
      const { x, y, zoom } = transformRef.current;
      setTransform({ x: x + pixels.x, y: y + pixels.y, zoom });
    },
    zoomBy(factor, focus = canvasCentre) {
      const current = transformRef.current;
      const zoom = clamp(current.zoom * factor, 1, maxZoom);
      const ratio = zoom / current.zoom;
      setTransform({
        x: current.x * ratio + (focus.x - canvasCentre.x) * (1 - ratio),
        y: current.y * ratio + (focus.y - canvasCentre.y) * (1 - ratio),
        zoom,
      });
    },
    commitZoom: () => setCommittedZoom(transformRef.current.zoom),
    centrePoint: (scenePoint) => setTransform(getCentringTransform(scenePoint)),
    revealPoint(scenePoint) {
      const { x, y } = transformRef.current;
      const centred = getCentringTransform(scenePoint);
      if (Math.abs(centred.x - x) > canvasCentre.x || Math.abs(centred.y - y) > canvasCentre.y) {
        setTransform(centred);
      }
    },
  };
}
