import type { Part } from '../contracts/groups';
import { foldText } from '../rules/text';
import {
  COVERING_INSTRUMENTS,
  findInstrumentByName,
  getInstrument,
  type Instrument,
  type InstrumentCategory,
  type InstrumentId,
} from './instruments';

interface PlayerProfile {
  instrument: string;
  part: string;
}

const NUMBER_SPELLINGS = [
  ['1', 'i', '1st', 'first'],
  ['2', 'ii', '2nd', 'second'],
  ['3', 'iii', '3rd', 'third'],
  ['4', 'iv', '4th', 'fourth'],
];

/** The number in a part name such as "Violin II" or "2nd cornet"; null when it has none. */
export function getPartNumber(partName: string): number | null {
  const words = foldText(partName).split(/[\s.]+/);
  const index = NUMBER_SPELLINGS.findIndex((spellings) =>
    spellings.some((spelling) => words.includes(spelling)),
  );
  return index === -1 ? null : index + 1;
}

/** The part is tried first, because a singer's instrument is only "Voice". */
export function findProfileInstrument(profile: PlayerProfile): Instrument | undefined {
  return findInstrumentByName(profile.part) ?? findInstrumentByName(profile.instrument);
}

/** The instruments of the parts that a user can play, best first: their own, then those covering it. */
export function listPlayableInstruments(profile: PlayerProfile): InstrumentId[] {
  const instrument = findProfileInstrument(profile);
  return instrument ? [instrument.id, ...(COVERING_INSTRUMENTS[instrument.family] ?? [])] : [];
}

/** Chooses the part of a group that fits a user's profile; null when none does. */
export function suggestPart(parts: Part[], profile: PlayerProfile): string | null {
  const exactMatch = parts.find((part) => foldText(part.name) === foldText(profile.part));
  if (exactMatch) return exactMatch.name;

  const instrumentId = listPlayableInstruments(profile).find((id) =>
    parts.some((part) => part.instrument === id),
  );
  const candidates = parts.filter((part) => part.instrument === instrumentId);
  const partNumber = getPartNumber(profile.part);
  const match = candidates.find((part) => getPartNumber(part.name) === partNumber) ?? candidates[0];
  return match?.name ?? null;
}

export function getPartInstrument(parts: Part[], partName: string | null): Instrument | undefined {
  return getInstrument(parts.find(({ name }) => name === partName)?.instrument ?? null);
}

export function getPartCategory(parts: Part[], partName: string | null): InstrumentCategory {
  return getPartInstrument(parts, partName)?.category ?? 'other';
}

export interface PartSection<Item> {
  part: string | null;
  items: Item[];
}

/** Groups `items` in the order of `parts`, omitting empty parts. Items with no part come last. */
export function groupByPart<Item extends { part: string | null }>(
  parts: Part[],
  items: Item[],
): PartSection<Item>[] {
  const itemsByPart = new Map<string | null, Item[]>(parts.map(({ name }) => [name, []]));
  const unassignedItems: Item[] = [];
  itemsByPart.set(null, unassignedItems);
  for (const item of items) (itemsByPart.get(item.part) ?? unassignedItems).push(item);
  return Array.from(itemsByPart, ([part, partItems]) => ({ part, items: partItems })).filter(
    (section) => section.items.length > 0,
  );
}

export function isConductorPart(parts: Part[], partName: string | null): boolean {
  return getPartInstrument(parts, partName)?.id === 'conductor';
}
