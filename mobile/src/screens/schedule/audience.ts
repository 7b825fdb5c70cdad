import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Part } from '@ripieno/core/contracts/groups';
import { getPartCategory } from '@ripieno/core/music/parts';
import { formatCount } from '@ripieno/core/rules/text';
import { CATEGORY_LABELS } from '../groups/labels';
import { countCalled } from './labels';

const SECTION_CATEGORIES = ['strings', 'woodwind', 'brass', 'percussion', 'voice'] as const;
const MAX_BADGE_LENGTH = 12;

/** The instrument families of which a group has several parts. */
export function listSections(parts: Part[]): { label: string; partNames: string[] }[] {
  const names = parts.map(({ name }) => name);
  return SECTION_CATEGORIES.map((category) => ({
    label: CATEGORY_LABELS[category],
    partNames: names.filter((name) => getPartCategory(parts, name) === category),
  })).filter(({ partNames }) => partNames.length > 1);
}

/** For example "Strings, Horn" or "5 people". Null when everyone is called. */
export function describeAudience(event: GroupEvent, parts: Part[]): string | null {
  if (event.audience === 'everyone') return null;
  if (event.audience === 'people') {
    return formatCount(countCalled(event.rsvpCounts), 'person', 'people');
  }
  const isCalled = (name: string): boolean => event.audienceParts.includes(name);
  const sections = listSections(parts).filter(({ partNames }) => partNames.every(isCalled));
  const otherNames = parts
    .map(({ name }) => name)
    .filter(
      (name) => isCalled(name) && !sections.some(({ partNames }) => partNames.includes(name)),
    );
  return [...sections.map(({ label }) => label), ...otherNames].join(', ') || 'Nobody';
}

/** `describeAudience`, shortened to fit a badge. */
export function summarizeAudience(event: GroupEvent, parts: Part[]): string | null {
  const description = describeAudience(event, parts);
  return description && description.length > MAX_BADGE_LENGTH
    ? formatCount(event.audienceParts.length, 'part')
    : description;
}
