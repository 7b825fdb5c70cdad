import type { Marker } from '@ripieno/core/contracts/stage';
import { type Box, getBoxSize, type Point } from '@ripieno/core/music/stage/geometry';
import type { StageScene } from '@ripieno/core/music/stage/scene';
import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import {
  FixtureShape,
  getViewBox,
  LabelShape,
  MarkerOutline,
  SeatShape,
  toUnits,
} from './MarkerShapes';

const SELECTION_OUTSET = 0.07;

interface SceneProps {
  scene: StageScene;
  /** Seats to fade. Keep the array's identity stable, or every seat renders again. */
  dimmedIds?: string[];
  hasGrid?: boolean;
}

interface StageDrawingProps extends SceneProps {
  /** Pixels a metre. */
  scale: number;
  selectedIds: string[];
  /** Markers whose copies are being dragged. */
  draggedIds?: string[];
}

export function listSceneMarkers({ fixtures, seats }: StageScene): Marker[] {
  return [...fixtures, ...seats];
}

function buildLinePath(lines: { from: Point; to: Point }[]): string {
  return lines
    .map(
      ({ from, to }) => `M${toUnits(from.x)} ${toUnits(from.y)}L${toUnits(to.x)} ${toUnits(to.y)}`,
    )
    .join('');
}

/** The whole numbers strictly between `min` and `max`. */
function listWholeMetres(min: number, max: number): number[] {
  const first = Math.floor(min) + 1;
  return Array.from({ length: Math.ceil(max) - first }, (_, index) => first + index);
}

function buildGridPath({ minX, maxX, minY, maxY }: Box): string {
  return buildLinePath([
    ...listWholeMetres(minX, maxX).map((x) => ({ from: { x, y: minY }, to: { x, y: maxY } })),
    ...listWholeMetres(minY, maxY).map((y) => ({ from: { x: minX, y }, to: { x: maxX, y } })),
  ]);
}

// Memoized, so that selecting or dragging costs the same however many seats there are.
const SceneLayer = memo(function SceneLayer({ scene, dimmedIds = [], hasGrid }: SceneProps) {
  const { colors, stage } = useTheme();
  const { floor, labelSize } = scene;
  const floorSize = getBoxSize(floor);
  const stands = scene.stands.filter(({ seatIds }) =>
    seatIds.some((id) => !dimmedIds.includes(id)),
  );
  return (
    <G>
      <Rect
        x={toUnits(floor.minX)}
        y={toUnits(floor.minY)}
        width={toUnits(floorSize.width)}
        height={toUnits(floorSize.depth)}
        rx={toUnits(labelSize)}
        fill={stage.floor}
        stroke={stage.floorEdge}
        strokeWidth={toUnits(labelSize / 8)}
      />
      {hasGrid && <Path d={buildGridPath(floor)} stroke={colors.divider} strokeWidth={2} />}
      {scene.fixtures.map((fixture) => (
        <FixtureShape key={fixture.id} fixture={fixture} />
      ))}
      <Path
        d={buildLinePath([scene.scaleBar, ...stands])}
        stroke={colors.fieldEdge}
        strokeWidth={5}
        strokeLinecap="round"
      />
      {scene.seats.map((seat) => (
        <SeatShape key={seat.id} seat={seat} isDimmed={dimmedIds.includes(seat.id)} />
      ))}
      {[...scene.labels, scene.audienceLabel].map((label, index) => (
        <LabelShape key={index} {...label} size={labelSize} color={colors.secondaryText} />
      ))}
    </G>
  );
});

export function StageDrawing({
  scale,
  selectedIds,
  draggedIds = [],
  ...sceneProps
}: StageDrawingProps): ReactNode {
  const { stage } = useTheme();
  const { scene } = sceneProps;
  const { width, depth } = getBoxSize(scene.bounds);
  const listMarkers = (ids: string[]): Marker[] =>
    listSceneMarkers(scene).filter(({ id }) => ids.includes(id));
  return (
    <Svg width={width * scale} height={depth * scale} viewBox={getViewBox(scene.bounds)}>
      <SceneLayer {...sceneProps} />
      {listMarkers(selectedIds).map((marker) => (
        <MarkerOutline
          key={marker.id}
          marker={marker}
          outset={SELECTION_OUTSET}
          fill="none"
          stroke={stage.selection}
          strokeWidth={7}
        />
      ))}
      {listMarkers(draggedIds).map((marker) => (
        <MarkerOutline
          key={marker.id}
          marker={marker}
          outset={1.5 * SELECTION_OUTSET}
          fill={stage.floor}
          opacity={0.75}
        />
      ))}
    </Svg>
  );
}
