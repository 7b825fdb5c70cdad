import type { Group } from '@ripieno/core/contracts/groups';
import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { ResourceView } from '../../components/states/ResourceView';
import type { usePartScores } from '../../services/library';
import { useFallbackScores } from '../../services/scores';
import { WorkScoreList } from './WorkScoreList';

interface WorkScoresViewProps {
  group: Group;
  workId: string;
  resource: ReturnType<typeof usePartScores>;
  skeletonCardCount?: number;
  children: (scores: PartScoreSummary[]) => ReactNode;
}

/** A `ResourceView` of one work's scores that falls back to the user's own while offline. */
export function WorkScoresView({ group, workId, ...viewProps }: WorkScoresViewProps): ReactNode {
  const myScores = useFallbackScores(group.id, workId, viewProps.resource);
  if (myScores.length === 0) return <ResourceView {...viewProps} />;
  return (
    <>
      <WorkScoreList group={group} scores={myScores} />
      <Banner
        icon="cloud-offline-outline"
        message="Other parts need a connection."
        action={{ label: 'Try again', onPress: viewProps.resource.refetch }}
      />
    </>
  );
}
