import { MAX_DIVISION_COUNT, type SectionPlan } from '../contracts/chairs';
import type { Part } from '../contracts/groups';
import { sumBy } from '../rules/numbers';
import { foldText } from '../rules/text';
import { COVERING_INSTRUMENTS, type InstrumentId } from './instruments';
import { parseInstrumentation } from './shorthand/parseInstrumentation';
import { STRING_SECTIONS } from './shorthand/strings';
import type { ParsedChair, ParsedInstrumentation, Voicing } from './shorthand/types';
import { toNamedInstrument } from './shorthand/vocabulary';

const VOICE_INSTRUMENTS: [keyof Voicing, InstrumentId][] = [
  ['S', 'soprano'],
  ['A', 'alto'],
  ['T', 'tenor'],
  ['B', 'bass'],
];

function listPartNames(parts: Part[], id: InstrumentId): string[] {
  return parts.filter(({ instrument }) => instrument === id).map(({ name }) => name);
}

/** The group's parts for an instrument or, when it has none, the name of the part to add. */
function listSectionParts(parts: Part[], id: InstrumentId, partNumber?: number): string[] {
  const names = listPartNames(parts, id);
  if (!partNumber) return names.length > 0 ? names : [toNamedInstrument(id).name];
  return [
    names[partNumber - 1] ?? names[0] ?? `${toNamedInstrument(id).name} ${'I'.repeat(partNumber)}`,
  ];
}

function listChairParts(parts: Part[], chair: ParsedChair): string[] {
  if (chair.instrument && chair.partNumber)
    return listSectionParts(parts, chair.instrument, chair.partNumber);
  const coveringIds = COVERING_INSTRUMENTS[chair.family] ?? [];
  const candidateLists = [
    chair.instrument ? listPartNames(parts, chair.instrument) : [],
    parts.map(({ name }) => name).filter((name) => foldText(name) === foldText(chair.name)),
    ...coveringIds.map((id) => listPartNames(parts, id)),
  ];
  const newPart = coveringIds[0] ? toNamedInstrument(coveringIds[0]).name : chair.name;
  return candidateLists.find((names) => names.length > 0) ?? [newPart];
}

/** Maps parsed shorthand onto a group's parts. A plan may name a part that the group lacks. */
export function planSections(parsed: ParsedInstrumentation, parts: Part[]): SectionPlan[] {
  const plans = new Map<string, SectionPlan>();
  for (const chair of parsed.chairs) {
    // Where a group has "Horn 1" and "Horn 2", each gets a chair before the last gets the rest.
    const names = listChairParts(parts, chair);
    const part = names.find((name) => !plans.has(name)) ?? names.at(-1) ?? chair.name;
    const isOwnInstrument =
      foldText(part) === foldText(chair.name) ||
      (chair.instrument !== null &&
        listSectionParts(parts, chair.instrument, chair.partNumber).includes(part));
    const plan = plans.get(part) ?? { part, isRosterSized: false, divisionCount: 1, chairs: [] };
    plan.chairs.push({
      instrument: isOwnInstrument ? null : chair.name,
      doublings: chair.doublings,
    });
    plans.set(part, plan);
  }

  function addRosterSections(names: string[], lineCount: number): void {
    const divisionCount = Math.min(Math.ceil(lineCount / names.length), MAX_DIVISION_COUNT);
    for (const part of names)
      plans.set(part, { part, isRosterSized: true, divisionCount, chairs: [] });
  }
  for (const [letter, id] of VOICE_INSTRUMENTS) {
    const lineCount = sumBy(parsed.choirs, (choir) => choir[letter]);
    if (lineCount > 0) addRosterSections(listSectionParts(parts, id), lineCount);
  }
  if (parsed.strings === 'unspecified') {
    for (const { id, partNumber } of STRING_SECTIONS)
      addRosterSections(listSectionParts(parts, id, partNumber), 1);
  }
  return Array.from(plans.values());
}

/** The names of the parts that `shorthand` calls for; null when it names none or raises a warning. */
export function listScoredParts(shorthand: string, parts: Part[]): string[] | null {
  const parsed = parseInstrumentation(shorthand);
  const names = planSections(parsed, parts).map(({ part }) => part);
  return names.length > 0 && parsed.warnings.length === 0 ? names : null;
}
