import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { PartScoreSummary, ScoreAssignment } from '@ripieno/core/contracts/scores';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { updatePartScore } from '../../services/library';
import { AssignmentSheet } from './AssignmentSheet';
import { ScoreRow } from './ScoreRow';
import { ScoreSheet } from './ScoreSheet';

interface ManagedScoreListProps {
  group: Group;
  scores: PartScoreSummary[];
  onChooseFile: (assignment: ScoreAssignment) => Promise<void>;
}

export function ManagedScoreList({
  group,
  scores,
  onChooseFile,
}: ManagedScoreListProps): ReactNode {
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isReassigning, setReassigning] = useState(false);
  const selectedScore = scores.find(({ id }) => id === selectedId);
  if (scores.length === 0) return null;

  function openReader(partScoreId: string): void {
    setSelectedId(null);
    navigation.navigate('Reader', { partScoreId });
  }

  return (
    <>
      <SectionHeading title="Files" note={formatCount(scores.length, 'file')} />
      <ListCard>
        {scores.map((score) => (
          <ScoreRow
            key={score.id}
            group={group}
            score={score}
            omitsWork
            onPress={() => setSelectedId(score.id)}
          />
        ))}
      </ListCard>
      {selectedScore && !isReassigning && (
        <ScoreSheet
          score={selectedScore}
          onOpen={() => openReader(selectedScore.id)}
          onReplace={() => onChooseFile(selectedScore)}
          onReassign={() => setReassigning(true)}
          onClose={() => setSelectedId(null)}
        />
      )}
      {selectedScore && isReassigning && (
        <AssignmentSheet
          parts={group.parts}
          assignment={selectedScore}
          onSubmit={(assignment) => updatePartScore(selectedScore.id, assignment)}
          onClose={() => setReassigning(false)}
        >
          <Text variant="detail" color="secondary">
            {selectedScore.fileName}
          </Text>
        </AssignmentSheet>
      )}
    </>
  );
}

export function RemovedScoreList({ scores }: { scores: PartScoreSummary[] }): ReactNode {
  if (scores.length === 0) return null;
  return (
    <>
      <SectionHeading title="Removed" />
      <ListCard>
        {scores.map(({ id, name, fileName }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={fileName}
            accessory={
              <Button
                variant="secondary"
                label="Restore"
                onPress={() => updatePartScore(id, { isRemoved: false })}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
