import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { type ContentColor, useContentColor } from '../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useContentColor(color)} aria-hidden />;
}

/** The chevron at the end of a row or card that opens something. */
export function DisclosureIcon(): ReactNode {
  return <Icon name="chevron-forward" size={18} color="secondary" />;
}
