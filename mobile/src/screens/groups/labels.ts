import type { Group, GroupType } from '@ripieno/core/contracts/groups';
import type { InstrumentCategory } from '@ripieno/core/music/instruments';
import { joinDetails } from '@ripieno/core/rules/text';

export const GROUP_TYPE_LABELS: Record<GroupType, string> = {
  orchestra: 'Orchestra',
  choir: 'Choir',
  ensemble: 'Ensemble',
};

export const CATEGORY_LABELS: Record<InstrumentCategory, string> = {
  strings: 'Strings',
  woodwind: 'Woodwind',
  brass: 'Brass',
  percussion: 'Percussion',
  voice: 'Singers',
  other: 'Others',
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
