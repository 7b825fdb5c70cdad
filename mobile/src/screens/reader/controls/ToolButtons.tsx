import { getInkShape } from '@ripieno/core/ink/shapes';
import { type StampName, STAMPS } from '@ripieno/core/ink/stamps';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, radii } from '../../../theme/tokens';
import { defineStyles, useContentColor } from '../../../theme/useTheme';
import { InkShapeView } from '../ink/InkShapeView';

const STAMP_ICON_SIZE = { width: 40, height: 28 };
const STAMP_ICON_HEIGHT = 21;

interface ToolButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button one of a set of choices. */
  isSelected?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

export function ToolButton({
  label,
  onPress,
  isSelected,
  isDisabled,
  children,
}: ToolButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

interface StampButtonProps {
  stamp: StampName;
  isSelected: boolean;
  onSelect: (stamp: StampName) => void;
}

export const StampButton = memo(function StampButton({
  stamp,
  isSelected,
  onSelect,
}: StampButtonProps): ReactNode {
  const color = useContentColor(isSelected ? 'onSolid' : 'primary');
  const shape = getInkShape(
    { id: stamp, stamp, color, width: STAMP_ICON_HEIGHT, points: [[0.5, 0.5]] },
    STAMP_ICON_SIZE,
  );
  return (
    <ToolButton label={STAMPS[stamp].label} isSelected={isSelected} onPress={() => onSelect(stamp)}>
      <Svg {...STAMP_ICON_SIZE} aria-hidden>
        <InkShapeView shape={shape} />
      </Svg>
    </ToolButton>
  );
});

interface ColorButtonProps {
  label: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorButton({ label, color, isSelected, onPress }: ColorButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tones, isDark }) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selected: { backgroundColor: tones.accent.solid },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  selectedRing: { borderColor: tones.accent.text },
  swatch: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.fieldEdge,
  },
}));
