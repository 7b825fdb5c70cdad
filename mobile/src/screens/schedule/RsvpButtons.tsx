import { type GroupEvent, RSVP_ANSWERS } from '@ripieno/core/contracts/events';
import { isRsvpLocked } from '@ripieno/core/rules/locks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { saveRsvp } from '../../services/events';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/tokens';
import { type ContentColor, useTheme } from '../../theme/useTheme';
import { ANSWER_STYLES } from './labels';
import { LockedAnswer } from './LockedAnswer';
import { RsvpReason } from './RsvpReason';

export function RsvpButtons({
  event,
  isOnHero,
}: {
  event: GroupEvent;
  isOnHero?: boolean;
}): ReactNode {
  const { colors, tones } = useTheme();
  const now = useNow();
  const noteColor = isOnHero ? 'onSolid' : 'secondary';
  if (event.isCancelled) return null;
  if (!event.isCalled) {
    return <IconText icon="cafe-outline" text="You aren’t called to this one." color={noteColor} />;
  }
  if (isRsvpLocked(event.startsAt, now)) {
    return <LockedAnswer event={event} now={now} color={noteColor} />;
  }

  function getColors(
    tone: keyof typeof tones,
    isSelected: boolean,
  ): [background: string, content: ContentColor] {
    if (isOnHero) return isSelected ? [colors.onSolid, tone] : [colors.heroControl, 'onSolid'];
    return isSelected ? [tones[tone].solid, 'onSolid'] : [colors.control, 'primary'];
  }

  return (
    <>
      <Row role="radiogroup" aria-label={`Your answer for ${event.title}`} wraps>
        {RSVP_ANSWERS.map((answer) => {
          const { label, icon, tone } = ANSWER_STYLES[answer];
          const isSelected = answer === event.myAnswer;
          const [backgroundColor, color] = getColors(tone, isSelected);
          return (
            <Touchable
              key={answer}
              role="radio"
              aria-checked={isSelected}
              onPress={() => saveRsvp(event, answer, answer === 'yes' ? '' : event.myReason)}
              style={[styles.button, { backgroundColor }]}
            >
              <Icon name={icon} size={16} color={color} />
              <Text variant="strong" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {event.myAnswer && event.myAnswer !== 'yes' && (
        <RsvpReason
          key={event.id}
          event={event}
          answer={event.myAnswer}
          color={isOnHero ? 'onSolid' : 'accent'}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
