import type { InstrumentFamily } from '../instruments';
import { STRINGS_PATTERN } from './normalize';
import type { Token, WarningHandler } from './types';
import { matchInstrumentName } from './vocabulary';

/** In order of precedence: `.-` is a dash. */
const SEPARATOR_CLASSES = ['-', ';', ':', '|', '/', '+', ',', '.', ' '];

/** A major separator divides groups, such as the woodwind from the brass. */
export function isMajorSeparator(separator: string): boolean {
  return /[-;:|/]/.test(separator);
}

function classifySeparator(text: string): string {
  // A slash with a space beside it never joins the two instruments of one player.
  if (/ \/|\/ /.test(text)) return '|';
  return SEPARATOR_CLASSES.find((character) => text.includes(character)) ?? '';
}

/** The length of the bracketed group that `text` starts with; 0 if there is none or it never closes. */
function measureBrackets(text: string): number {
  if (!/^[([]/.test(text)) return 0;
  let depth = 0;
  for (const { 0: bracket, index } of text.matchAll(/[()[\]]/g)) {
    depth += '(['.includes(bracket) ? 1 : -1;
    if (depth === 0) return index + 1;
  }
  return 0;
}

/** In `4 2 3 1 timp` and `tmp+2 hp`, the last number belongs to what precedes it, not to the name. */
function continuesFigures(
  tokens: Token[],
  separator: string,
  family: InstrumentFamily | undefined,
): boolean {
  const previous = tokens.at(-1);
  if (previous?.kind === 'instrument') {
    return separator === '+' && previous.instrument.family === 'timpani' && family !== 'percussion';
  }
  const figures = tokens.slice(tokens.findLastIndex(({ kind }) => kind !== 'figure') + 1);
  const isGroupComplete = figures.length % 4 === 0 || /^\d{3}/.test(previous?.text ?? '');
  return !isGroupComplete && (separator === ' ' || separator === figures[1]?.separator);
}

function readToken(text: string, separator: string, previousTokens: Token[]): Token {
  const base = { separator, notes: [] };
  const [countText = '', digits = '', space] = /^(\d+)( ?)/.exec(text) ?? [];
  const name = matchInstrumentName(text.slice(countText.length));
  const isCount =
    /^([1-9]\d?)?$/.test(digits) &&
    !(space && continuesFigures(previousTokens, separator, name?.instrument.family));
  if (name && isCount) {
    const { instrument, isPlural, length } = name;
    const count = digits ? Number(digits) : null;
    return {
      ...base,
      kind: 'instrument',
      text: text.slice(0, countText.length + length),
      count,
      instrument,
      isPlural,
    };
  }

  // The count of an unknown name, as in `3tb`, must not be parsed as a figure.
  const countedWord = /^\d+ ?([a-z]+)\b/i.exec(text);
  if (countedWord && isCount && !STRINGS_PATTERN.test(countedWord[1] ?? '')) {
    return { ...base, kind: 'unknown', text: countedWord[0] };
  }

  const figure = /^\d+(?:d(\d))?(?:\+(\d)(?!\d| ?[a-z]))?/i.exec(text);
  if (figure) {
    const [doublingCount = 0, extraCount = 0] = [figure[1], figure[2]].map((digit) =>
      Number(digit ?? 0),
    );
    return { ...base, kind: 'figure', text: figure[0], digits, doublingCount, extraCount };
  }

  const strings = STRINGS_PATTERN.exec(text);
  if (strings) return { ...base, kind: 'strings', text: strings[0] };
  return { ...base, kind: 'unknown', text: /^.[^-;:|/+,. ([\d]*/u.exec(text)?.[0] ?? text };
}

function isUsualDoubling(token: Token): boolean {
  if (token.kind !== 'instrument') return false;
  const { family, instrument } = token.instrument;
  const isWoodwind = ['flute', 'oboe', 'clarinet', 'bassoon'].includes(family);
  return isWoodwind ? instrument !== family : instrument === 'celesta';
}

/** True for `2/pic` and `pf/org`; false for `4231/timp` and `hp/str`. */
function canBeDoubling(previous: Token | undefined, token: Token): boolean {
  if (token.kind !== 'instrument' || token.count !== null) return false;
  const { family } = token.instrument;
  if (previous?.kind === 'figure') return isUsualDoubling(token) && family !== 'keyboard';
  return (
    previous?.kind === 'instrument' &&
    previous.instrument.family === family &&
    family !== 'percussion'
  );
}

/** Turns `pf/cel` into `pf(cel)`. In a line that slashes divide, only the usual doublings qualify. */
function mergeSlashDoublings(tokens: Token[], addWarning: WarningHandler): Token[] {
  const usesSlashSeparators = tokens.some(
    (token, index) => token.separator === '/' && !canBeDoubling(tokens[index - 1], token),
  );
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = mergedTokens.at(-1);
    const isCandidate = token.separator === '/' && canBeDoubling(previous, token);
    if (!previous || !isCandidate || (usesSlashSeparators && !isUsualDoubling(token))) {
      mergedTokens.push(token);
      continue;
    }
    previous.notes.push({ text: token.text, isSquare: false });
    previous.text += `/${token.text}`;
    if (usesSlashSeparators && previous.kind === 'instrument') {
      addWarning(`“${previous.text}” is shown as a doubling, but could be a separate player.`);
    }
  }
  return mergedTokens;
}

/** Splits normalized shorthand into figures and names, each with the brackets that follow it. */
export function tokenizeShorthand(text: string, addWarning: WarningHandler): Token[] {
  const tokens: Token[] = [];
  let remainingText = text;
  while (remainingText) {
    const separatorText = /^[-;:|/+,. ]*/.exec(remainingText)?.[0] ?? '';
    remainingText = remainingText.slice(separatorText.length);
    if (!remainingText) break;

    const separator = classifySeparator(separatorText);
    const brackets = remainingText.slice(0, measureBrackets(remainingText));
    const previous = tokens.at(-1);
    if (brackets && previous && /^[. ]*$/.test(separatorText)) {
      previous.notes.push({
        text: brackets.slice(1, -1).trim(),
        isSquare: brackets.startsWith('['),
      });
      previous.text += separatorText + brackets;
      remainingText = remainingText.slice(brackets.length);
    } else {
      const token: Token = brackets
        ? { kind: 'unknown', text: brackets, separator, notes: [] }
        : readToken(remainingText, separator, tokens);
      tokens.push(token);
      remainingText = remainingText.slice(token.text.length);
    }
  }
  return mergeSlashDoublings(tokens, addWarning);
}
