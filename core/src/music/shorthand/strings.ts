import type { InstrumentId } from '../instruments';
import { createChairs } from './chairNotes';
import { readNamedChairs } from './namedInstruments';
import type { ParsedChair, ParsedInstrumentation, Token, WarningHandler } from './types';
import { toNamedInstrument } from './vocabulary';

/** The five sections, in the order of printed string figures. */
export const STRING_SECTIONS: { id: InstrumentId; partNumber?: number }[] = [
  { id: 'violin', partNumber: 1 },
  { id: 'violin', partNumber: 2 },
  { id: 'viola' },
  { id: 'cello' },
  { id: 'double bass' },
];

/** Reads `14.12.10.8.6`, `66442` or `6.5.4.3.2 desks` as players; null for any other text. */
function readSectionSizes(text: string): number[] | null {
  const numbers = text.match(/\d+/g) ?? [];
  const figures = numbers.length === 1 ? Array.from(numbers.join('')) : numbers;
  if (figures.length !== STRING_SECTIONS.length || figures.some((figure) => figure.length > 2))
    return null;
  const playersPerFigure = /desk|stand|pult/i.test(text) ? 2 : 1;
  return figures.map((figure) => Number(figure) * playersPerFigure);
}

/** `sizeText` is whatever was printed with the word "strings", or the figures in its place. */
function readSection(
  sizeText: string,
  countsCopies: boolean,
  addWarning: WarningHandler,
): number[] | 'unspecified' {
  if (/\b(no|without|ohne|senza|sans|only)\b/i.test(sizeText)) {
    addWarning(`The strings are marked “${sizeText}”. Remove the sections that don’t play.`);
    return 'unspecified';
  }
  if (countsCopies || /\b(set|copies|parts)\b/i.test(sizeText) || !/\d/.test(sizeText))
    return 'unspecified';
  const sizes = readSectionSizes(sizeText);
  if (!sizes)
    addWarning(
      `“${sizeText}” isn’t five string figures, so the sections are sized from your roster.`,
    );
  return sizes ?? 'unspecified';
}

/** Named violins are shared between Violin I and II, with the odd one in I. */
function numberViolins(chairs: ParsedChair[]): ParsedChair[] {
  const violins = chairs.filter(({ instrument }) => instrument === 'violin');
  return chairs.map((chair) =>
    violins.includes(chair)
      ? { ...chair, partNumber: violins.indexOf(chair) < violins.length / 2 ? 1 : 2 }
      : chair,
  );
}

/** After a string instrument, "bass" is not a voice. */
function resolveBass(token: Token, previous: Token | undefined): Token {
  const followsStrings =
    previous?.kind === 'instrument' && previous.instrument.family === 'strings';
  return followsStrings && token.kind === 'instrument' && token.instrument.instrument === 'bass'
    ? { ...token, instrument: toNamedInstrument('double bass') }
    : token;
}

interface StringReading extends Pick<ParsedInstrumentation, 'chairs' | 'strings'> {
  remainingTokens: Token[];
}

export function readStrings(
  allTokens: Token[],
  countsCopies: boolean,
  addWarning: WarningHandler,
): StringReading {
  const tokens = allTokens.map((token, index) => resolveBass(token, allTokens[index - 1]));
  const sectionTokens = tokens.filter(({ kind }) => kind === 'strings');
  const namedTokens = tokens
    .filter((token) => token.kind === 'instrument')
    .filter(({ instrument }) => instrument.family === 'strings');
  const figures = tokens.filter(({ kind }) => kind === 'figure');
  const sizeTokens = readSectionSizes(figures.map(({ text }) => text).join('.')) ? figures : [];
  const usedTokens = new Set([...sectionTokens, ...namedTokens, ...sizeTokens]);
  const remainingTokens = tokens.filter((token) => !usedTokens.has(token));

  if (sectionTokens.length === 0 && sizeTokens.length === 0) {
    const chairs = numberViolins(
      namedTokens.flatMap((token) => readNamedChairs(token, addWarning)),
    );
    const sizes = STRING_SECTIONS.map(
      ({ id, partNumber }) =>
        chairs.filter((chair) => chair.instrument === id && chair.partNumber === partNumber).length,
    );
    return { chairs, strings: chairs.length > 0 ? sizes : null, remainingTokens };
  }

  for (const { text } of namedTokens)
    addWarning(`“${text}” is listed beside the strings and adds no chair.`);
  const sizeText = [...sizeTokens, ...sectionTokens.flatMap(({ notes }) => notes)]
    .map(({ text }) => text)
    .join('.');
  const strings = readSection(sizeText, countsCopies, addWarning);
  const chairs = STRING_SECTIONS.flatMap(({ id, partNumber }, index) =>
    createChairs(toNamedInstrument(id), strings === 'unspecified' ? 0 : (strings[index] ?? 0)).map(
      (chair) => ({ ...chair, partNumber }),
    ),
  );
  return { chairs, strings, remainingTokens };
}
