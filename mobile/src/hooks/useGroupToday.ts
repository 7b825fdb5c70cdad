import type { Group } from '@ripieno/core/contracts/groups';
import { getDateAtOffset } from '@ripieno/core/rules/wallClock';
import { useNow } from './useNow';

/** Today's `YYYY-MM-DD` in the group's time zone. */
export function useGroupToday(group: Group): string {
  return getDateAtOffset(useNow(), group.utcOffsetMinutes);
}
