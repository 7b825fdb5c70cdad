import { type Mark, MARKS, type RollCallMember } from '@ripieno/core/contracts/attendance';
import { MARK_LABELS } from '@ripieno/core/rules/attendance';
import { joinDetails } from '@ripieno/core/rules/text';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsWideWindow } from '../../hooks/useLayout';
import type { MarkChange } from '../../services/rollCall';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { MARK_STYLES } from './markStyles';

const MIN_NAME_WIDTH = 104;

interface MarkButtonsProps {
  member: RollCallMember;
  mark: Mark | null;
  onChange: (change: MarkChange) => void;
}

/** Pressing the selected mark clears it. */
function MarkButtons({ member, mark, onChange }: MarkButtonsProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const showsLabels = useIsWideWindow();
  return (
    <Row
      role="radiogroup"
      aria-label={member.displayName}
      gap="xs"
      style={!showsLabels && styles.iconButtons}
    >
      {MARKS.map((option) => {
        const { icon, tone } = MARK_STYLES[option];
        const isSelected = option === mark;
        const color = isSelected ? 'onSolid' : 'secondary';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${MARK_LABELS[option]}: ${member.displayName}`}
            aria-checked={isSelected}
            onPress={() => onChange({ member, mark: isSelected ? null : option })}
            style={[
              styles.button,
              !showsLabels && styles.iconButton,
              isSelected && { backgroundColor: tones[tone].solid },
            ]}
          >
            <Icon name={icon} size={18} color={color} />
            {showsLabels && (
              <Text variant="label" color={color}>
                {MARK_LABELS[option]}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

function describeAnswer({ answer, reason, isCalled, hasJoinedLater }: RollCallMember): string {
  if (!isCalled) return 'No longer called';
  if (answer) return joinDetails(`Said ${answer}`, reason);
  return hasJoinedLater ? 'Joined later' : 'No reply';
}

interface RollCallRowProps extends MarkButtonsProps {
  isEditable: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a section's card. It is memoized, so that a tap renders only the row that changed. */
export const RollCallRow = memo(function RollCallRow({
  isEditable,
  isFirst,
  isLast,
  ...buttonProps
}: RollCallRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { member, mark } = buttonProps;
  const badge = mark ? { label: MARK_LABELS[mark], ...MARK_STYLES[mark] } : { label: 'Not marked' };
  return (
    <View style={[styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom]}>
      <Row wraps style={[styles.content, !isFirst && styles.divider]}>
        <Column gap="none" style={[styles.person, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Text variant="strong">{member.displayName}</Text>
          <Text variant="caption" color="secondary">
            {describeAnswer(member)}
          </Text>
        </Column>
        {isEditable ? <MarkButtons {...buttonProps} /> : <Badge {...badge} />}
      </Row>
    </View>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: { minHeight: 60, paddingVertical: 9 },
  divider: { borderTopWidth: 1, borderColor: colors.divider },
  // The name takes the spare width; on a narrow screen the buttons wrap and fill their own line.
  person: { flexGrow: 100 },
  // Without a basis, Yoga gives a row with growing children all the available width.
  iconButtons: {
    flexBasis: MARKS.length * (MIN_TARGET_SIZE + spacing.xs) - spacing.xs,
    flexGrow: 1,
  },
  iconButton: { flexGrow: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
}));
