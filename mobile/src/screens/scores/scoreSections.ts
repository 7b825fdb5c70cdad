import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { MyScores, MyWork, PartScoreSummary } from '@ripieno/core/contracts/scores';
import { listMyWorks, selectEventWorks } from '../../services/scores';

interface ScoreSection {
  /** Null for the next event, whose hero card is its heading. */
  title: string | null;
  event?: GroupEvent;
  works: MyWork[];
}

interface ScoreListItem {
  score: PartScoreSummary;
  eventId?: string;
  /** Set on the first item of a section. */
  heading: string | null;
}

/** Each score once: the next event's, then each upcoming concert's, then the rest. */
export function listScoreItems(myScores: MyScores, playedEvents: GroupEvent[]): ScoreListItem[] {
  const eventSections = playedEvents
    .filter((event, index) => index === 0 || event.type === 'performance')
    .map((event, index) => ({
      title: index === 0 ? null : `For ${event.title}`,
      event,
      works: selectEventWorks(myScores, event),
    }));
  const sections: ScoreSection[] = [
    ...eventSections,
    {
      title: eventSections.length > 0 ? 'More of your music' : 'Your music',
      works: listMyWorks(myScores),
    },
  ];

  const itemsByScoreId = new Map<string, ScoreListItem>();
  for (const { title, event, works } of sections) {
    const firstIndex = itemsByScoreId.size;
    for (const score of works.flatMap(({ scores }) => scores)) {
      if (itemsByScoreId.has(score.id)) continue;
      const heading = itemsByScoreId.size === firstIndex ? title : null;
      itemsByScoreId.set(score.id, { score, eventId: event?.id, heading });
    }
  }
  return [...itemsByScoreId.values()];
}
