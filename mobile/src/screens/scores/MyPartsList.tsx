import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { MyWork } from '@ripieno/core/contracts/scores';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { type MusicSelection, selectMyWorks, useMyScores } from '../../services/scores';
import { CoverRow } from './CoverRow';
import { ScoreRow } from './ScoreRow';

interface MyPartsListProps extends MusicSelection {
  group: Group;
  /** Lets the reader continue through that event's programme. */
  eventId?: string;
}

function describeMissingScore({ parts, isTacet }: MyWork): string {
  if (parts.length === 0) return 'You have no part yet';
  const partNames = parts.join(', ');
  return isTacet ? `Tacet for ${partNames}` : `No ${partNames} file yet`;
}

/** The member's own scores for a programme or rehearsal plan, with their heading. */
export function MyPartsList({ group, eventId, ...selection }: MyPartsListProps): ReactNode {
  const navigation = useNavigation();
  const myScores = useMyScores(group.id).data;
  const works = myScores ? selectMyWorks(myScores, selection) : [];
  if (works.length === 0) return null;

  function renderWork(work: MyWork): ReactNode {
    if (work.scores.length > 0) {
      return work.scores.map((score) => (
        <ScoreRow key={score.id} group={group} score={score} eventId={eventId} />
      ));
    }
    // The work's page offers a manager its uploads, and a member only the other parts' files.
    const canOpen = group.role === 'manager' || myScores?.works.some(({ id }) => id === work.id);
    const openFiles = (): void =>
      navigation.navigate('WorkFiles', { groupId: group.id, workId: work.id });
    return (
      <CoverRow
        key={work.id}
        workId={work.id}
        tone="neutral"
        title={work.title}
        subtitle={describeMissingScore(work)}
        onPress={canOpen ? openFiles : undefined}
      />
    );
  }

  return (
    <>
      <SectionHeading title="Your parts" />
      <ListCard>{works.map(renderWork)}</ListCard>
    </>
  );
}
