import type { ReactNode } from 'react';
import type { ContentColor } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  /** Renders nothing when empty. */
  text: string | null | undefined;
  color?: ContentColor;
}

export function IconText({ icon, text, color = 'secondary' }: IconTextProps): ReactNode {
  if (!text) return null;
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="detail" color={color}>
        {text}
      </Text>
    </Row>
  );
}
