import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { radii } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';

/** Replaces the avatar for an empty chair. */
export function GapMarker({ size }: { size: number }): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      style={[useStyles().marker, { width: size, height: size }]}
    >
      <Icon name="add" size={size / 2} color="negative" />
    </Column>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  marker: {
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tones.negative.text,
  },
}));
