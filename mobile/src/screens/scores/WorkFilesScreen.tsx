import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { Placeholder } from '../../components/states/Placeholder';
import { usePartScores } from '../../services/library';
import { GroupGate } from '../groups/GroupGate';
import { ScoreRow } from './ScoreRow';
import { WorkFilesEditor } from './WorkFilesEditor';
import { WorkTitleBar } from './WorkTitleBar';

function WorkParts({ group, workId }: { group: Group; workId: string }): ReactNode {
  return (
    <DetailFrame
      header={<WorkTitleBar groupId={group.id} workId={workId} />}
      resource={usePartScores(group.id, workId)}
    >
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
    </DetailFrame>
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
