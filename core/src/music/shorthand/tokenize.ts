import { STRINGS_PATTERN } from './normalize';
import type { Token } from './types';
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

/** In `4 2 3 1 timp` the 1 completes a group of four figures; it does not count the timpani. */
function isAwaitingFourthFigure(tokens: Token[], separator: string): boolean {
  const figureCount = tokens.length - 1 - tokens.findLastIndex(({ kind }) => kind !== 'figure');
  return figureCount % 4 === 3 && separator === tokens.at(-1)?.separator;
}

function readToken(text: string, separator: string, previousTokens: Token[]): Token {
  const base = { separator, notes: [] };
  const [countText = '', digits = '', space] = /^(\d+)( ?)/.exec(text) ?? [];
  const name = matchInstrumentName(text.slice(countText.length));
  const isCount =
    /^([1-9]\d?)?$/.test(digits) && !(space && isAwaitingFourthFigure(previousTokens, separator));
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

/** True for `2/pic` and `pf/cel`; false for `4231/timp` and `hp/str`. */
function canBeDoubling(previous: Token | undefined, token: Token): boolean {
  if (token.kind !== 'instrument' || token.count !== null) return false;
  const { family, instrument } = token.instrument;
  if (previous?.kind === 'instrument')
    return previous.instrument.family === family && family !== 'percussion';
  const isAuxiliaryWoodwind =
    ['flute', 'oboe', 'clarinet', 'bassoon'].includes(family) && instrument !== family;
  return previous?.kind === 'figure' && isAuxiliaryWoodwind;
}

/** Turns `pf/cel` into `pf(cel)`, unless the line uses slashes to separate its groups. */
function mergeSlashDoublings(tokens: Token[]): Token[] {
  const usesSlashSeparators = tokens.some(
    (token, index) => token.separator === '/' && !canBeDoubling(tokens[index - 1], token),
  );
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = mergedTokens.at(-1);
    const isDoubling =
      token.separator === '/' &&
      canBeDoubling(previous, token) &&
      (!usesSlashSeparators || previous?.kind === 'figure');
    if (previous && isDoubling) {
      previous.notes.push({ text: token.text, isSquare: false });
      previous.text += `/${token.text}`;
    } else {
      mergedTokens.push(token);
    }
  }
  return mergedTokens;
}

/** Splits normalized shorthand into figures and names, each with the brackets that follow it. */
export function tokenizeShorthand(text: string): Token[] {
  const tokens: Token[] = [];
  let rest = text;
  while (rest) {
    const separatorText = /^[-;:|/+,. ]*/.exec(rest)?.[0] ?? '';
    rest = rest.slice(separatorText.length);
    if (!rest) break;

    const separator = classifySeparator(separatorText);
    const brackets = rest.slice(0, measureBrackets(rest));
    const previous = tokens.at(-1);
    if (brackets && previous && /^[. ]*$/.test(separatorText)) {
      previous.notes.push({
        text: brackets.slice(1, -1).trim(),
        isSquare: brackets.startsWith('['),
      });
      previous.text += separatorText + brackets;
      rest = rest.slice(brackets.length);
    } else {
      const token: Token = brackets
        ? { kind: 'unknown', text: brackets, separator, notes: [] }
        : readToken(rest, separator, tokens);
      tokens.push(token);
      rest = rest.slice(token.text.length);
    }
  }
  return mergeSlashDoublings(tokens);
}
