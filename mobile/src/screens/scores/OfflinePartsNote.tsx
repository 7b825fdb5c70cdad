import { useNavigation } from '@react-navigation/native';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconText } from '../../components/IconText';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCachedScoreCount } from '../../services/offlineScores';
import { useEventScores } from '../../services/scores';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';

function describeOfflineParts(cachedCount: number, totalCount: number): string {
  if (cachedCount === 0) return 'Your music isn’t downloaded yet';
  if (cachedCount < totalCount) return `${cachedCount} of ${totalCount} parts ready offline`;
  return totalCount === 1
    ? 'Your part is ready offline'
    : `Your ${totalCount} parts are ready offline`;
}

/** For a hero card: whether the member's parts for `event` are on the device. It opens the first. */
export function OfflinePartsNote({ event }: { event: GroupEvent }): ReactNode {
  const navigation = useNavigation();
  const scores = useEventScores(event);
  const cachedCount = useCachedScoreCount(scores);
  const [firstScore] = scores;
  if (!firstScore) return null;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Reader', { partScoreId: firstScore.id, eventId: event.id })
      }
      style={styles.target}
    >
      <Column fills>
        <IconText
          color="onSolid"
          icon={cachedCount === scores.length ? 'cloud-done-outline' : 'cloud-download-outline'}
          text={describeOfflineParts(cachedCount, scores.length)}
        />
      </Column>
      <Text variant="strong" color="onSolid">
        Open
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's gap and padding instead of adding to them.
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
