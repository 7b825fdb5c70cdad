import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useLayout';
import { spacing, type TextVariant } from '../theme/tokens';
import { DisclosureIcon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  subtitleLineLimit?: number;
  leading?: ReactNode;
  /** Static content at the end of the row. It replaces the chevron. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  accessory?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  titleVariant = 'strong',
  subtitle,
  subtitleLineLimit,
  leading,
  trailing,
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {leading}
      <Column gap="none" fills style={isLargeText && styles.wrappingText}>
        <Text variant={titleVariant}>{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="secondary" numberOfLines={subtitleLineLimit}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && !accessory && <DisclosureIcon />)}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  // Wide trailing content moves to a line of its own instead of squeezing the title.
  wrappingRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.xs,
  },
  wrappingText: { minWidth: '55%' },
});
