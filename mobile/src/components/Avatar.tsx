import { getInitials } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { radii, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Picture } from './Picture';
import { Column } from './Stack';
import { Text } from './Text';

const NAME_TONES: Tone[] = ['accent', 'woodwind', 'brass', 'percussion', 'voice'];

/** A stable colour for a person or group that has no section to take one from. */
export function getNameTone(name: string): Tone | undefined {
  return NAME_TONES[name.length % NAME_TONES.length];
}

interface AvatarProps {
  name: string;
  photoRef?: string | null;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, photoRef, size = 40, tone = 'accent' }: AvatarProps): ReactNode {
  const circle = {
    width: size,
    height: size,
    borderRadius: radii.pill,
    backgroundColor: useTheme().tones[tone].tint,
  };
  if (photoRef) return <Picture source={photoRef} style={circle} />;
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
