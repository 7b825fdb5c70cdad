import { getInitials } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { radii, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Column } from './Stack';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = 'accent' }: AvatarProps): ReactNode {
  const circle = {
    width: size,
    height: size,
    borderRadius: radii.pill,
    backgroundColor: useTheme().tones[tone].tint,
  };
  return (
    <Column align="center" justify="center" style={circle} aria-hidden>
      <Text
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
