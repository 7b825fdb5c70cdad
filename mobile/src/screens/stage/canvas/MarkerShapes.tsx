import type { Marker } from '@ripieno/core/contracts/stage';
import { getFixturePath } from '@ripieno/core/music/stage/fixtureShapes';
import { type Box, getBoxSize } from '@ripieno/core/music/stage/geometry';
import { TEXT_MARKER_FONT_SIZE } from '@ripieno/core/music/stage/markers';
import type { SceneSeat } from '@ripieno/core/music/stage/scene';
import type { Label } from '@ripieno/core/music/stage/sectionLabels';
import { getInitials } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Circle, G, Path, type PathProps, Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../../../theme/fonts';
import { useTheme } from '../../../theme/useTheme';

/** SVG user units are centimetres, because phones lay out very small font sizes badly. */
const UNITS_PER_METRE = 100;
const DIMMED_OPACITY = 0.22;
/** From the middle of a capital letter to the baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

export function toUnits(metres: number): number {
  return metres * UNITS_PER_METRE;
}

export function getViewBox(box: Box): string {
  const { width, depth } = getBoxSize(box);
  return [box.minX, box.minY, width, depth].map(toUnits).join(' ');
}

function getTransform({ x, y, rotation }: Marker): string {
  return `translate(${toUnits(x)} ${toUnits(y)}) rotate(${rotation})`;
}

export function LabelShape({
  x,
  y,
  text,
  size,
  color,
}: Label & { size: number; color: string }): ReactNode {
  return (
    <SvgText
      x={toUnits(x)}
      y={toUnits(y + size * BASELINE_OFFSET)}
      fontSize={toUnits(size)}
      fontFamily={fontFamilies.semibold}
      textAnchor="middle"
      fill={color}
    >
      {text}
    </SvgText>
  );
}

type OutlineProps = Pick<
  PathProps,
  'fill' | 'stroke' | 'strokeWidth' | 'strokeDasharray' | 'opacity' | 'testID'
> & {
  marker: Marker;
  /** The metres by which the outline lies outside the marker. */
  outset?: number;
};

export function MarkerOutline({ marker, outset = 0, ...paint }: OutlineProps): ReactNode {
  const { x, y, width, depth } = marker;
  if (marker.kind === 'seat') {
    return <Circle cx={toUnits(x)} cy={toUnits(y)} r={toUnits(width / 2 + outset)} {...paint} />;
  }
  const outline = { ...marker, width: width + 2 * outset, depth: depth + 2 * outset };
  return (
    <Path
      d={getFixturePath(outline, UNITS_PER_METRE)}
      transform={getTransform(marker)}
      {...paint}
    />
  );
}

export function SeatShape({ seat, isDimmed }: { seat: SceneSeat; isDimmed?: boolean }): ReactNode {
  const { colors, stage, tones } = useTheme();
  const { x, y, name, width } = seat;
  const vacantColor = tones[seat.instrument?.category ?? 'other'].text;
  const paint = name
    ? { fill: seat.color, stroke: stage.seatEdge }
    : { fill: stage.floor, stroke: vacantColor, strokeDasharray: '7 6' };
  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      <MarkerOutline marker={seat} strokeWidth={2.5} testID={`seat:${name}`} {...paint} />
      <LabelShape
        x={x}
        y={y}
        text={name ? getInitials(name) : '+'}
        size={width * 0.38}
        color={name ? colors.onSolid : vacantColor}
      />
    </G>
  );
}

export function FixtureShape({ fixture }: { fixture: Marker }): ReactNode {
  const { colors, stage } = useTheme();
  if (fixture.kind === 'text') {
    return (
      <G transform={getTransform(fixture)}>
        <LabelShape
          x={0}
          y={0}
          text={fixture.label}
          size={TEXT_MARKER_FONT_SIZE}
          color={colors.text}
        />
      </G>
    );
  }
  const isPodium = fixture.kind === 'podium';
  return (
    <MarkerOutline
      marker={fixture}
      fill={isPodium ? colors.text : stage.fixture}
      stroke={isPodium ? 'none' : colors.fieldEdge}
      strokeWidth={3}
      testID={fixture.kind}
    />
  );
}
