import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { Placeholder } from '../../components/states/Placeholder';
import { usePartScores } from '../../services/library';
import { GroupGate } from '../groups/GroupGate';
import { WorkFilesEditor } from './WorkFilesEditor';
import { WorkScoreList } from './WorkScoreList';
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
            <WorkScoreList group={group} scores={scores} />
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
