import type { Clock } from '@ripieno/backend/ports/clock';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

export interface TestClock extends Clock {
  /** Stops the clock at `time`. Null returns it to the system time. */
  setTime(time: Date | string | null): void;
  advanceTime(duration: Duration): void;
}

export function createTestClock(): TestClock {
  let fixedTimeMs: number | null = null;
  let offsetMs = 0;
  return {
    now: () => new Date((fixedTimeMs ?? Date.now()) + offsetMs),
    setTime(time) {
      fixedTimeMs = time === null ? null : new Date(time).getTime();
      offsetMs = 0;
    },
    advanceTime(duration) {
      offsetMs += milliseconds(duration);
    },
  };
}
