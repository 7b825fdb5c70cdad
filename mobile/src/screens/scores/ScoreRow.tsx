import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { getPartCategory } from '@ripieno/core/music/parts';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type ScoreStatus, useScoreStatus } from '../../services/offlineScores';
import { spacing } from '../../theme/tokens';
import { PinButton } from './PinButton';
import { ScoreCover } from './ScoreCover';

interface ScoreRowProps {
  group: Group;
  score: PartScoreSummary;
  /** Lets the reader continue through that event's programme. */
  eventId?: string;
  /** For a list of one work's parts, where the part and not the work is the title. */
  omitsWork?: boolean;
  /** Replaces opening the reader. */
  onPress?: () => void;
}

function describeAvailability(status: ScoreStatus): { icon: IconName; label: string } {
  if (status.isCached) return { icon: 'cloud-done-outline', label: 'Ready offline' };
  if (status.isDownloading) return { icon: 'cloud-download-outline', label: 'Downloading…' };
  return { icon: 'cloud-outline', label: 'Not downloaded' };
}

/** Opens a score, says whether it is ready offline, and pins it. */
export function ScoreRow({ group, score, eventId, omitsWork, onPress }: ScoreRowProps): ReactNode {
  const navigation = useNavigation();
  const status = useScoreStatus(score);
  const availability = describeAvailability(status);
  const statusColor = status.isCached ? 'positive' : 'secondary';

  function openReader(): void {
    navigation.navigate('Reader', { partScoreId: score.id, eventId });
  }

  return (
    <Row>
      <Touchable onPress={onPress ?? openReader} style={styles.target}>
        <ScoreCover workId={score.workId} tone={getPartCategory(group.parts, score.part)} />
        <Column gap="none" fills>
          <Text variant={omitsWork ? 'heading' : 'name'} style={styles.title}>
            {omitsWork ? score.name : score.workTitle}
          </Text>
          <Text variant="detail" color="secondary">
            {omitsWork
              ? formatCount(score.pageCount, 'page')
              : joinDetails(score.composerSurname, score.name)}
          </Text>
          <Row wraps style={styles.status}>
            {status.isNew && <Badge tone="warning" label="New" />}
            <Row gap="xs" style={styles.availability}>
              <Icon name={availability.icon} size={15} color={statusColor} />
              <Text variant="caption" color={statusColor}>
                {joinDetails(availability.label, status.isPinned && 'Pinned')}
              </Text>
            </Row>
          </Row>
        </Column>
      </Touchable>
      <PinButton score={score} isPinned={status.isPinned} />
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  title: { fontSize: 16, lineHeight: 21 },
  status: { marginTop: 2 },
  availability: { flexShrink: 1 },
});
