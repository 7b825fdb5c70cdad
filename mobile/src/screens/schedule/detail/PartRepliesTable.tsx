import type { PartReplies } from '@ripieno/core/contracts/replies';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NO_PART_LABEL } from '../../../components/fields/PartField';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';
import { ANSWER_STYLES, COUNT_KEYS, describeRsvpCounts } from '../labels';

/** The four count columns have a fixed width. */
const MAX_FONT_SCALE = 1.15;

export function getPartLabel({ part }: PartReplies): string {
  return part ?? NO_PART_LABEL;
}

interface PartRowProps {
  replies: PartReplies;
  onPress: ((replies: PartReplies) => void) | undefined;
}

function PartRow({ replies, onPress }: PartRowProps): ReactNode {
  const styles = useStyles();
  const { part, rsvpCounts } = replies;
  const label = `${getPartLabel(replies)}: ${describeRsvpCounts(rsvpCounts)}`;
  const cells = (
    <>
      <Row gap="xs" fills>
        <Text variant="detail">{getPartLabel(replies)}</Text>
        {part && rsvpCounts.yes === 0 && <Icon name="warning" size={14} color="warning" />}
      </Row>
      {COUNT_KEYS.map((key) => (
        <Text
          key={key}
          variant={rsvpCounts[key] > 0 ? 'strong' : 'detail'}
          color={rsvpCounts[key] > 0 ? ANSWER_STYLES[key].tone : 'secondary'}
          isCentered
          style={styles.count}
        >
          {rsvpCounts[key] || '–'}
        </Text>
      ))}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={() => onPress(replies)}
      style={[styles.row, styles.target]}
    >
      {cells}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {cells}
    </View>
  );
}

export function PartRepliesTable({
  parts,
  onPress,
}: Pick<PartRowProps, 'onPress'> & { parts: PartReplies[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="none">
      <Row gap="none" justify="flex-end" align="flex-end" aria-hidden style={styles.header}>
        {COUNT_KEYS.map((key) => (
          <Text
            key={key}
            variant="badge"
            color="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isCentered
            style={styles.count}
          >
            {ANSWER_STYLES[key].label}
          </Text>
        ))}
      </Row>
      {parts.map((replies) => (
        <PartRow key={replies.part} replies={replies} onPress={onPress} />
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: { paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  target: { minHeight: MIN_TARGET_SIZE },
  count: { width: '16%', maxWidth: 72, flexShrink: 0 },
}));
