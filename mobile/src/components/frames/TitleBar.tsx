import type { ReactNode } from 'react';
import { goBack } from '../../navigation/rootNavigationRef';
import { MAX_TITLE_FONT_SCALE } from '../../theme/tokens';
import { RoundButton } from '../RoundButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Sets the title in the serif face, for the name of a work, concert or group. */
  isName?: boolean;
  /** For the title and for the subtitle. */
  lineLimit?: number;
  /** Round buttons or a badge at the right. */
  children?: ReactNode;
}

/** The header of every screen above the tabs. */
export function TitleBar({
  title,
  subtitle,
  isName,
  lineLimit = 2,
  children,
}: TitleBarProps): ReactNode {
  const textLimits = { numberOfLines: lineLimit, maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE };
  return (
    <Row>
      <RoundButton icon="chevron-back" label="Back" onPress={goBack} />
      <Column gap="none" fills>
        <Text variant={isName ? 'name' : 'subtitle'} role="heading" aria-level={1} {...textLimits}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondary" {...textLimits}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
