import type { Group, GroupType } from '@ripieno/core/contracts/groups';
import { joinDetails } from '@ripieno/core/rules/text';

export const GROUP_TYPE_LABELS: Record<GroupType, string> = {
  orchestra: 'Orchestra',
  choir: 'Choir',
  ensemble: 'Ensemble',
};

/** For example "Manager · Clarinet". */
export function describeMembership({
  role,
  isGuest,
  part,
}: Pick<Group, 'role' | 'isGuest' | 'part'>): string {
  if (role === 'manager') return joinDetails('Manager', part);
  return joinDetails(isGuest ? 'Guest' : 'Member', part);
}
