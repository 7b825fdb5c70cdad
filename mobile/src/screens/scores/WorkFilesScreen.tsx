import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { Placeholder } from '../../components/states/Placeholder';
import { usePartScores } from '../../services/library';
import { GroupGate } from '../groups/GroupGate';
import { ScoreRow } from './ScoreRow';
import { WorkFilesEditor } from './WorkFilesEditor';
import { WorkScoresView } from './WorkScoresView';
import { WorkTitleBar } from './WorkTitleBar';

function WorkParts({ group, workId }: { group: Group; workId: string }): ReactNode {
  const resource = usePartScores(group.id, workId);
  return (
    <ScrollFrame
      header={<WorkTitleBar groupId={group.id} workId={workId} />}
      onRefresh={resource.refetch}
    >
      <WorkScoresView group={group} workId={workId} resource={resource}>
        {(scores) =>
          scores.length > 0 ? (
            <ListCard>
              {scores.map((score) => (
                <ScoreRow key={score.id} group={group} score={score} omitsWork />
              ))}
            </ListCard>
          ) : (
            <Placeholder
              icon="musical-notes-outline"
              title="No files yet"
              message="This work’s parts appear here as soon as a manager uploads them."
            />
          )
        }
      </WorkScoresView>
    </ScrollFrame>
  );
}

export function WorkFilesScreen({
  groupId,
  workId,
}: {
  groupId: string;
  workId: string;
}): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Parts">
      {(group) =>
        group.role === 'manager' ? (
          <WorkFilesEditor key={workId} group={group} workId={workId} />
        ) : (
          <WorkParts group={group} workId={workId} />
        )
      }
    </GroupGate>
  );
}
