import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { textVariants } from '../theme/tokens';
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
  const firstLineHeight = textVariants.detail.lineHeight * useWindowDimensions().fontScale;
  if (!text) return null;
  return (
    <Row align="flex-start">
      <Row style={{ height: firstLineHeight }}>
        <Icon name={icon} size={16} color={color} />
      </Row>
      <Text variant="detail" color={color}>
        {text}
      </Text>
    </Row>
  );
}
