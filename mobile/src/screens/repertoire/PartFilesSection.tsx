import { useNavigation } from '@react-navigation/native';
import type { Group, Part } from '@ripieno/core/contracts/groups';
import type { RepertoireEntry } from '@ripieno/core/contracts/repertoire';
import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { listScoredParts } from '@ripieno/core/music/sectionPlans';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePartScores } from '../../services/library';
import { WorkScoresView } from '../scores/WorkScoresView';

export function listPartsWithFiles(
  group: Group,
  scores: PartScoreSummary[],
  workId: string,
): Part[] {
  const partNames = scores.filter((score) => score.workId === workId).flatMap(({ parts }) => parts);
  return group.parts.filter(({ name }) => partNames.includes(name));
}

export function PartFilesSection({
  group,
  entry,
}: {
  group: Group;
  entry: RepertoireEntry;
}): ReactNode {
  const navigation = useNavigation();
  const { id: workId, instrumentation } = entry;
  const scoredNames = listScoredParts(instrumentation, group.parts) ?? [];
  const resource = usePartScores(group.id, workId);
  const managerLabel = resource.data?.length === 0 ? 'Upload parts' : 'Manage files';
  return (
    <>
      <SectionHeading
        title="Parts with files"
        action={{
          label: group.role === 'manager' ? managerLabel : 'Open files',
          onPress: () => navigation.navigate('WorkFiles', { groupId: group.id, workId }),
        }}
      />
      <WorkScoresView group={group} workId={workId} resource={resource} skeletonCardCount={1}>
        {(scores) => {
          const partsWithFiles = listPartsWithFiles(group, scores, workId);
          const missingNames = scoredNames.filter(
            (name) => !partsWithFiles.some((part) => part.name === name),
          );
          if (partsWithFiles.length === 0)
            return (
              <Card>
                <Text color="secondary">No files have been uploaded yet.</Text>
              </Card>
            );
          return (
            <Card>
              <Row wraps>
                {partsWithFiles.map(({ id, name }) => (
                  <Badge key={id} tone="positive" icon="checkmark" label={name} />
                ))}
              </Row>
              {missingNames.length > 0 && (
                <Text variant="detail" color="secondary">
                  Missing: {missingNames.join(', ')}
                </Text>
              )}
            </Card>
          );
        }}
      </WorkScoresView>
    </>
  );
}
