import type { EditStamp } from '@ripieno/core/contracts/common';
import { randomUUID } from 'expo-crypto';
import { getServerNow } from '../api/serverClock';
import { useQueueStore } from './queueStore';

// A previous stamp further ahead than this came from a device clock that has since been corrected.
const MAX_LEAD_MS = 60_000;

let lastEditTimeMs = 0;

/**
 * Stamps increase strictly, also past unsent writes from before a restart. The clientId starts
 * with the time, so the order survives when the server caps two edits to the same arrival time.
 */
export function createEditStamp(): EditStamp {
  const nowMs = getServerNow().getTime();
  if (lastEditTimeMs > nowMs + MAX_LEAD_MS) lastEditTimeMs = 0;
  const lastQueuedTimeMs = parseInt(useQueueStore.getState().pendingWrites.at(-1)?.id ?? '0', 10);
  lastEditTimeMs = Math.max(nowMs, lastEditTimeMs + 1, lastQueuedTimeMs + 1);
  return {
    clientId: `${lastEditTimeMs}-${randomUUID()}`,
    editedAt: new Date(lastEditTimeMs).toISOString(),
  };
}
