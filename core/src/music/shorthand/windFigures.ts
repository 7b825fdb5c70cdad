import type { InstrumentId } from '../instruments';
import { createChairs, readChairs } from './chairNotes';
import { readNamedChairs } from './namedInstruments';
import { isMajorSeparator } from './tokenize';
import type { FigureToken, InstrumentToken, ParsedChair, Token, WarningHandler } from './types';
import { toNamedInstrument } from './vocabulary';

type WindToken = FigureToken | InstrumentToken;

// Each slot is named by its standard instrument, whose id is also the name of its family.
const WOODWIND_SLOTS: InstrumentId[] = ['flute', 'oboe', 'clarinet', 'bassoon'];
const BRASS_SLOTS: InstrumentId[] = ['horn', 'trumpet', 'trombone', 'tuba'];
const WIND_FAMILIES: string[] = [...WOODWIND_SLOTS, ...BRASS_SLOTS];
const MAX_WIND_FIGURE = 12;

/** What `+1` and `d1` stand for. */
const AUXILIARIES: Partial<Record<InstrumentId, InstrumentId>> = {
  flute: 'piccolo',
  oboe: 'english horn',
  clarinet: 'bass clarinet',
  bassoon: 'contrabassoon',
  trumpet: 'cornet',
};

function isWindToken(token: Token | undefined): token is WindToken {
  if (token?.kind !== 'instrument') return token?.kind === 'figure';
  return token.instrument.family === 'saxophone' || WIND_FAMILIES.includes(token.instrument.family);
}

function countFigures(tokens: Token[]): number {
  return tokens.filter(({ kind }) => kind === 'figure').length;
}

/** The first unbroken run of figures and wind names that holds a figure. */
function findWindRun(tokens: Token[]): WindToken[] {
  const figureIndex = tokens.findIndex(({ kind }) => kind === 'figure');
  if (figureIndex === -1) return [];
  const startIndex = tokens.slice(0, figureIndex).findLastIndex((token) => !isWindToken(token)) + 1;
  // Figures straight after another word belong to it: `str 4.4.3.2`, `tmp+2`, `revised 1893`.
  if (startIndex > 0 && /^[ +.]?$/.test(tokens[startIndex]?.separator ?? '')) return [];
  const endIndex = tokens.findIndex((token, index) => index > figureIndex && !isWindToken(token));
  return tokens.slice(startIndex, endIndex === -1 ? undefined : endIndex).filter(isWindToken);
}

/** Splits `4231` and the `22` of `2(pic)2(ca)22` into digits. What follows belongs to the last. */
function unpackFigures(run: WindToken[]): WindToken[] {
  return run.flatMap((token, index): WindToken[] => {
    if (token.kind !== 'figure') return [token];
    const touchesNeighbour =
      (index > 0 && token.separator === '') || run[index + 1]?.separator === '';
    const isPacked =
      touchesNeighbour || token.digits.startsWith('0') || Number(token.digits) > MAX_WIND_FIGURE;
    if (!isPacked) return [token];
    return Array.from(token.digits, (digits, digitIndex) => {
      const separator = digitIndex === 0 ? token.separator : '';
      return digitIndex === token.digits.length - 1
        ? { ...token, digits, separator, text: token.text.slice(digitIndex) }
        : {
            kind: 'figure',
            digits,
            separator,
            text: digits,
            notes: [],
            doublingCount: 0,
            extraCount: 0,
          };
    });
  });
}

/** Splits a run into groups. The line's first separator is the one that it uses inside a group. */
function splitBlocks(run: WindToken[]): WindToken[][] {
  const innerSeparator = unpackFigures(run)
    .slice(1)
    .find(({ separator }) => separator !== '+')?.separator;
  const hasEightFigures = countFigures(unpackFigures(run)) === 8;
  const blocks: WindToken[][] = [];
  for (const token of run) {
    const block = blocks.at(-1);
    const isNewSeparator = token.separator !== innerSeparator;
    const isFifthFigure = token.kind === 'figure' && countFigures(unpackFigures(block ?? [])) === 4;
    const startsBlock =
      (isNewSeparator && isMajorSeparator(token.separator)) ||
      (isFifthFigure && (isNewSeparator || hasEightFigures));
    if (block && !startsBlock) block.push(token);
    else blocks.push([token]);
  }
  return blocks;
}

/**
 * The slots of a block's figures, in order; null when the block does not fit. A name stands beside
 * its family's figure (`2.corA`) or, when figures are missing, in place of it (`0.0.2BstHns.2`).
 */
function assignSlots(
  block: WindToken[],
  slots: InstrumentId[],
  mayEndEarly: boolean,
): InstrumentId[] | null {
  function searchSlots(
    tokenIndex: number,
    slotIndex: number,
    hasFigure: boolean,
  ): InstrumentId[] | null {
    const token = block[tokenIndex];
    if (!token) return mayEndEarly || slotIndex === slots.length - 1 ? [] : null;
    if (token.kind === 'instrument') {
      const familyIndex = slots.findIndex((slot) => slot === token.instrument.family);
      const isTrailing = countFigures(block.slice(tokenIndex)) === 0;
      if (familyIndex === slotIndex + 1) return searchSlots(tokenIndex + 1, familyIndex, false);
      const fits =
        token.instrument.family === 'saxophone' ||
        (familyIndex >= 0 && familyIndex === slotIndex) ||
        isTrailing;
      return fits ? searchSlots(tokenIndex + 1, slotIndex, hasFigure) : null;
    }
    for (const index of hasFigure ? [slotIndex + 1] : [slotIndex + 1, slotIndex]) {
      const slot = slots[index];
      const laterSlots = slot && searchSlots(tokenIndex + 1, index, true);
      if (slot && laterSlots) return [slot, ...laterSlots];
    }
    return null;
  }
  return searchSlots(0, -1, true);
}

function readFigureChairs(
  token: FigureToken,
  slot: InstrumentId,
  addWarning: WarningHandler,
): ParsedChair[] {
  const chairs = readChairs(token, toNamedInstrument(slot), Number(token.digits), addWarning);
  const auxiliary = toNamedInstrument(AUXILIARIES[slot] ?? slot);
  if (token.doublingCount > chairs.length) {
    addWarning(`“${token.text}” has more doublings than players.`);
  } else if (slot in AUXILIARIES) {
    for (const chair of chairs.slice(chairs.length - token.doublingCount))
      chair.doublings.push(auxiliary.name);
  }
  return [...chairs, ...createChairs(auxiliary, token.extraCount)];
}

function readBlock(
  packedBlock: WindToken[],
  slots: InstrumentId[],
  mayEndEarly: boolean,
  addWarning: WarningHandler,
): ParsedChair[] | null {
  const block = unpackFigures(packedBlock);
  const figureSlots = assignSlots(block, slots, mayEndEarly);
  if (!figureSlots) return null;
  return block.flatMap((token) => {
    if (token.kind === 'instrument') return readNamedChairs(token, addWarning);
    const slot = figureSlots.shift();
    return slot ? readFigureChairs(token, slot, addWarning) : [];
  });
}

function quoteBlock(block: WindToken[]): string {
  return `“${block.map(({ text }) => text).join(' ')}”`;
}

interface WindReading {
  chairs: ParsedChair[];
  remainingTokens: Token[];
}

/** Reads the woodwind and brass figures. A block that does not fit makes a warning and no chairs. */
export function readWindFigures(tokens: Token[], addWarning: WarningHandler): WindReading {
  const [firstBlock, nextBlock = []] = splitBlocks(findWindRun(tokens)).filter(
    (block) => countFigures(block) > 0,
  );
  if (!firstBlock) return { chairs: [], remainingTokens: tokens };
  const usedTokens = new Set<Token>([...firstBlock, ...nextBlock]);
  const remainingTokens = tokens.filter((token) => !usedTokens.has(token));
  const isOnlyBlock = nextBlock.length === 0;

  const namesBrass = (token: Token): boolean =>
    token.kind === 'instrument' && BRASS_SLOTS.some((slot) => slot === token.instrument.family);
  const woodwind = readBlock(firstBlock, WOODWIND_SLOTS, false, addWarning);
  const brassOnlyChairs =
    !woodwind && isOnlyBlock && readBlock(firstBlock, BRASS_SLOTS, false, addWarning);
  if (brassOnlyChairs) return { chairs: brassOnlyChairs, remainingTokens };

  if (!woodwind) {
    addWarning(`${quoteBlock(firstBlock)} doesn’t fit the order flute, oboe, clarinet, bassoon.`);
  } else if (isOnlyBlock && !tokens.some(namesBrass) && !/[a-z]/i.test(quoteBlock(firstBlock))) {
    addWarning(
      `${quoteBlock(firstBlock)} is shown as woodwind, but one group of figures could also be brass.`,
    );
  }
  const brass = readBlock(nextBlock, BRASS_SLOTS, true, addWarning);
  if (!brass)
    addWarning(`${quoteBlock(nextBlock)} doesn’t fit the order horn, trumpet, trombone, tuba.`);

  for (const token of remainingTokens) {
    if (
      !isOnlyBlock &&
      token.kind === 'instrument' &&
      WIND_FAMILIES.includes(token.instrument.family)
    ) {
      addWarning(
        `“${token.text}” is counted as ${token.instrument.name}, on top of the figures. Check that it is extra.`,
      );
    }
  }
  return { chairs: [...(woodwind ?? []), ...(brass ?? [])], remainingTokens };
}
