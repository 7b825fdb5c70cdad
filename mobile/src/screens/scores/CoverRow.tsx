import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisclosureIcon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, type Tone } from '../../theme/tokens';
import { ScoreCover } from './ScoreCover';

interface CoverRowProps {
  workId: string;
  tone: Tone;
  title: string;
  titleVariant?: 'name' | 'heading';
  subtitle: string;
  onPress?: () => void;
  /** A control beside the row, which replaces its chevron. */
  accessory?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

/** A list row for a work or one of its parts, with the work's drawn cover. */
export function CoverRow({
  workId,
  tone,
  title,
  titleVariant = 'name',
  subtitle,
  onPress,
  accessory,
  children,
}: CoverRowProps): ReactNode {
  const content = (
    <>
      <ScoreCover workId={workId} tone={tone} />
      <Column gap="none" fills>
        <Text variant={titleVariant} style={styles.title}>
          {title}
        </Text>
        <Text variant="detail" color="secondary">
          {subtitle}
        </Text>
        {children}
      </Column>
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
          {!accessory && <DisclosureIcon />}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  title: { fontSize: 16, lineHeight: 21 },
});
