import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Picture } from '../../components/Picture';
import type { PictureSource } from '../../services/pictures';
import { lightTheme, type Tone } from '../../theme/tokens';

const TONES: Tone[] = ['accent', 'woodwind', 'brass', 'percussion', 'voice'];

interface GroupLogoProps {
  name: string;
  source: PictureSource | null;
  size?: number;
}

/** Without a logo, shows the group's initials in a colour that follows from its name. */
export function GroupLogo({ name, source, size = 48 }: GroupLogoProps): ReactNode {
  if (source === null)
    return <Avatar name={name} size={size} tone={TONES[name.length % TONES.length]} />;
  // Logos are drawn for paper, so they lie on white in both themes.
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: lightTheme.colors.surface,
  };
  return <Picture source={source} contentFit="contain" style={tile} />;
}
