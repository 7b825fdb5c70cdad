import type { WorkSummary } from '@ripieno/core/contracts/works';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { TitleBar } from '../../components/frames/TitleBar';
import { listMyWorks, useMyScores } from '../../services/scores';

interface WorkTitleBarProps {
  groupId: string;
  workId: string;
  /** Without it, the name comes from the member's stored scores, which are there offline too. */
  work?: WorkSummary;
}

export function WorkTitleBar({ groupId, workId, work }: WorkTitleBarProps): ReactNode {
  const myScores = useMyScores(groupId).data;
  const summary = work ?? (myScores && listMyWorks(myScores).find(({ id }) => id === workId));
  if (!summary) return <TitleBar title="Parts" />;
  return (
    <TitleBar
      isName
      title={summary.title}
      subtitle={joinDetails(summary.composer, summary.catalogNo)}
    />
  );
}
