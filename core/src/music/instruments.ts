import { foldText } from '../rules/text';
import { INSTRUMENT_ROWS } from './instrumentTable';

type InstrumentRow = (typeof INSTRUMENT_ROWS)[number];

/** The lower-case English name, for example `english horn`. */
export type InstrumentId = InstrumentRow[0];

/** What publishers' shorthand counts an instrument under: a piccolo is in the flute family. */
export type InstrumentFamily = InstrumentRow[2];

export type InstrumentCategory =
  'woodwind' | 'brass' | 'percussion' | 'strings' | 'voice' | 'other';

export interface Instrument {
  id: InstrumentId;
  name: string;
  family: InstrumentFamily;
  category: InstrumentCategory;
  scoreOrder: number;
  abbreviations: string[];
  /** Other English names, plurals, and Italian, German, French and Dutch names, all folded. */
  aliases: string[];
}

const CATEGORY_BY_FAMILY: Record<InstrumentFamily, InstrumentCategory> = {
  flute: 'woodwind',
  oboe: 'woodwind',
  clarinet: 'woodwind',
  bassoon: 'woodwind',
  saxophone: 'woodwind',
  horn: 'brass',
  trumpet: 'brass',
  trombone: 'brass',
  tuba: 'brass',
  timpani: 'percussion',
  percussion: 'percussion',
  harp: 'other',
  keyboard: 'other',
  voice: 'voice',
  strings: 'strings',
  other: 'other',
};

/** The parts that cover a family's other instruments, best first: a flute part covers the piccolo. */
export const COVERING_INSTRUMENTS: Partial<Record<InstrumentFamily, InstrumentId[]>> = {
  flute: ['flute'],
  oboe: ['oboe'],
  clarinet: ['clarinet'],
  bassoon: ['bassoon'],
  saxophone: ['saxophone'],
  horn: ['horn', 'tenor horn'],
  trumpet: ['trumpet', 'cornet'],
  trombone: ['trombone'],
  tuba: ['tuba'],
  keyboard: ['keyboard', 'piano'],
};

function splitList(list: string): string[] {
  return list ? list.split(', ') : [];
}

export const INSTRUMENTS: Instrument[] = INSTRUMENT_ROWS.map(
  ([id, name, family, abbreviations, aliases], scoreOrder) => ({
    id,
    name,
    family,
    category: CATEGORY_BY_FAMILY[family],
    scoreOrder,
    abbreviations: splitList(abbreviations),
    aliases: splitList(aliases),
  }),
);

const instrumentsById = new Map<string | null, Instrument>(
  INSTRUMENTS.map((instrument) => [instrument.id, instrument]),
);

export function getInstrument(id: string | null): Instrument | undefined {
  return instrumentsById.get(id);
}

/** Finds the instrument of a part name such as "Violin II", "2nd horn" or "Bratsche". */
export function findInstrumentByName(partName: string): Instrument | undefined {
  const name = foldText(partName)
    .trim()
    .replace(/^(\d(st|nd|rd|th|\.)?|first|second|third|fourth)\s+|\s+(\d+|[iv]+)$/g, '');
  return (
    INSTRUMENTS.find((entry) => entry.id === name || foldText(entry.name) === name) ??
    INSTRUMENTS.find((entry) => entry.aliases.includes(name) || entry.abbreviations.includes(name))
  );
}

/** Lowercases the first letter, except in a key ("E♭ bass") or a proper noun ("French horn"). */
export function formatInstrumentInSentence(name: string): string {
  return name.replace(/^(?!English|French|Wagner)[A-Z](?=[a-z]{2})/, (letter) =>
    letter.toLowerCase(),
  );
}
