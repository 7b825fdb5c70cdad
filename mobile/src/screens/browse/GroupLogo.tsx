import type { ReactNode } from 'react';
import { Avatar, getNameTone } from '../../components/Avatar';
import { Picture } from '../../components/Picture';
import type { PictureSource } from '../../services/pictures';
import { lightTheme } from '../../theme/tokens';

interface GroupLogoProps {
  name: string;
  source: PictureSource | null;
  size?: number;
}

/** Without a logo, shows the group's initials in a colour that follows from its name. */
export function GroupLogo({ name, source, size = 48 }: GroupLogoProps): ReactNode {
  if (source === null) return <Avatar name={name} size={size} tone={getNameTone(name)} />;
  // Logos assume a white background, so they get one in both themes.
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: lightTheme.colors.surface,
  };
  return <Picture source={source} contentFit="contain" style={tile} />;
}
