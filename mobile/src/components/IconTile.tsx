import type { ReactNode } from 'react';
import type { Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactNode {
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.32,
    backgroundColor: useTheme().tones[tone].tint,
  };
  return (
    <Column align="center" justify="center" style={tile}>
      <Icon name={icon} size={size / 2} color={tone} />
    </Column>
  );
}
