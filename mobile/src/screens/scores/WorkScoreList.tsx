import type { Group } from '@ripieno/core/contracts/groups';
import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ScoreRow } from './ScoreRow';

interface WorkScoreListProps {
  group: Group;
  scores: PartScoreSummary[];
}

export function WorkScoreList({ group, scores }: WorkScoreListProps): ReactNode {
  return (
    <ListCard>
      {scores.map((score) => (
        <ScoreRow key={score.id} group={group} score={score} omitsWork />
      ))}
    </ListCard>
  );
}
