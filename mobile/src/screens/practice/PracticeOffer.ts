import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import { hasEnded } from '@ripieno/core/rules/locks';
import { PIECE_SEPARATOR } from '@ripieno/core/rules/practice';
import { formatDuration } from '@ripieno/core/rules/wallClock';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../../components/overlays/toast';
import { useNow } from '../../hooks/useNow';
import { useEvents } from '../../services/events';
import { addPractice, getDeviceDate } from '../../services/practice';
import { useSessionStore } from '../../stores/session';

const MIN_OFFERED_MINUTES = 3;

function isAttending(event: GroupEvent, now: Date): boolean {
  const isExpected = event.isCalled && !event.isCancelled && event.myAnswer !== 'no';
  return isExpected && new Date(event.callAt ?? event.startsAt) <= now && !hasEnded(event, now);
}

function offerEntry(minutes: number, titles: string[]): void {
  const pieces = titles.join(PIECE_SEPARATOR);
  const subject = titles.length > 1 ? `${titles.length} works` : pieces;
  showToast(`${formatDuration(minutes)} with ${subject}`, {
    label: 'Log as practice',
    onPress: () => addPractice({ date: getDeviceDate(), minutes, pieces, note: '' }),
  });
}

/**
 * Counts the foreground minutes spent with each `score`, and offers to log them when it unmounts.
 * Time at one of the group's events is not individual practice, so it resets the count.
 */
export function PracticeOffer({ score }: { score: PartScoreSummary }): null {
  const events = useEvents(score.groupId, 'upcoming').data ?? [];
  const now = useNow();
  const isAtEvent = useEffectEvent(() => events.some((event) => isAttending(event, now)));
  const getTitle = useEffectEvent(() => formatShortWorkTitle({ ...score, title: score.workTitle }));

  useEffect(() => {
    let titlesByMinute: string[] = [];
    const timer = setInterval(() => {
      if (isAtEvent()) titlesByMinute = [];
      else if (AppState.currentState === 'active') titlesByMinute.push(getTitle());
    }, millisecondsInMinute);

    return () => {
      clearInterval(timer);
      const minutes = titlesByMinute.length;
      if (minutes < MIN_OFFERED_MINUTES || !useSessionStore.getState().credentials) return;
      offerEntry(minutes, [...new Set(titlesByMinute)]);
    };
  }, []);

  return null;
}
