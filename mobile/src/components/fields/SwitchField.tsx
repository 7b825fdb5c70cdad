import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import type { FieldProps } from './FieldNotes';

interface SwitchFieldProps extends FieldProps {
  value: boolean | undefined;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, because the platforms' own are smaller than a touch target. */
export function SwitchField({ label, hint, value = false, onChange }: SwitchFieldProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow title={label} subtitle={hint} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.fieldEdge },
  activeTrack: { alignItems: 'flex-end', backgroundColor: tones.accent.solid },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onSolid },
}));
