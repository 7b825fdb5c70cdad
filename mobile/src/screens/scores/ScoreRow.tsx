import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { getPartCategory } from '@ripieno/core/music/parts';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { type ScoreStatus, useScoreStatus } from '../../services/offlineScores';
import { CoverRow } from './CoverRow';
import { PinButton } from './PinButton';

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
    <CoverRow
      workId={score.workId}
      tone={getPartCategory(group.parts, score.part)}
      title={omitsWork ? score.name : score.workTitle}
      titleVariant={omitsWork ? 'heading' : 'name'}
      subtitle={
        omitsWork
          ? formatCount(score.pageCount, 'page')
          : joinDetails(score.composerSurname, score.name)
      }
      onPress={onPress ?? openReader}
      accessory={<PinButton score={score} isPinned={status.isPinned} />}
    >
      <Row wraps style={styles.status}>
        {status.isNew && <Badge tone="warning" label="New" />}
        <Row gap="xs" style={styles.availability}>
          <Icon name={availability.icon} size={15} color={statusColor} />
          <Text variant="caption" color={statusColor}>
            {joinDetails(availability.label, status.isPinned && 'Pinned')}
          </Text>
        </Row>
      </Row>
    </CoverRow>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: 2 },
  availability: { flexShrink: 1 },
});
