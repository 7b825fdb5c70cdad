import { formatDuration } from '@ripieno/core/rules/wallClock';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../../components/overlays/toast';
import { addPractice, getDeviceDate } from '../../services/practice';
import { useSessionStore } from '../../stores/session';

const MIN_OFFERED_MINUTES = 3;

/** Counts the minutes that a screen is in the foreground, and offers to log them when it closes. */
export function usePracticeOffer(piece: string): void {
  useEffect(() => {
    let minutes = 0;
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') minutes += 1;
    }, millisecondsInMinute);

    return () => {
      clearInterval(timer);
      if (minutes < MIN_OFFERED_MINUTES || !useSessionStore.getState().credentials) return;
      showToast(`${formatDuration(minutes)} with ${piece}`, {
        label: 'Log as practice',
        onPress: () => addPractice({ date: getDeviceDate(), minutes, pieces: piece, note: '' }),
      });
    };
  }, [piece]);
}
