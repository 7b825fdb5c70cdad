import {
  getBoxSize,
  getMarkerBox,
  mergeBoxes,
  type Point,
} from '@ripieno/core/music/stage/geometry';
import type { StageScene } from '@ripieno/core/music/stage/scene';
import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { FixtureShape, getViewBox, SeatShape } from './MarkerShapes';

const LAYER_MARGIN = 0.2;

interface DragLayerProps {
  scene: StageScene;
  markerIds: string[];
  /** In the scene's metres. */
  offset: SharedValue<Point>;
  /** Pixels a metre. */
  scale: number;
}

/** Copies of the dragged markers, moved by a transform so that no frame draws the plan again. */
export function DragLayer({ scene, markerIds, offset, scale }: DragLayerProps): ReactNode {
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x * scale }, { translateY: offset.get().y * scale }],
  }));
  const fixtures = scene.fixtures.filter(({ id }) => markerIds.includes(id));
  const seats = scene.seats.filter(({ id }) => markerIds.includes(id));
  // Another manager can delete the markers during the drag.
  if (fixtures.length + seats.length === 0) return null;

  const box = mergeBoxes([...fixtures, ...seats].map(getMarkerBox), LAYER_MARGIN);
  const { width, depth } = getBoxSize(box);
  const position = {
    position: 'absolute',
    left: (box.minX - scene.bounds.minX) * scale,
    top: (box.minY - scene.bounds.minY) * scale,
  } as const;
  return (
    <Animated.View style={[position, dragStyle]}>
      <Svg width={width * scale} height={depth * scale} viewBox={getViewBox(box)}>
        {fixtures.map((fixture) => (
          <FixtureShape key={fixture.id} fixture={fixture} />
        ))}
        {seats.map((seat) => (
          <SeatShape key={seat.id} seat={seat} />
        ))}
      </Svg>
    </Animated.View>
  );
}
