import type { WarningHandler } from './types';
import { matchInstrumentName } from './vocabulary';

/**
 * Applied in order. Each rewrites one publisher's notation into the form that the tokenizer reads.
 */
const REWRITES: [RegExp, string][] = [
  [/[\u0300-\u036f]/g, ''],
  [/♭/g, 'b'],
  [/[’‘]/g, "'"],
  [/[·•∙]/g, ','],
  [/[‐‑]/g, '-'],
  [/[‒–—―−]|--+/g, ' - '],
  [/[\r\n]+/g, '; '],
  [/\s+/g, ' '],
  // Keys and labels add no chairs.
  [/ in [A-H](?:b|s|[- ]?(?:flat|sharp))?(?![A-Za-z])/g, ''],
  [/\bB(?:b|[- ]flat) (?=[a-z])(?!bass(?! cl))/gi, ''],
  [/\bE(?:b|[- ]flat) (?=[a-z])(?!bass|cl|cornet)|\bF (?=horn)/gi, ''],
  [/\b(?:orch(?:estra|estration)?|instrumentation|scoring|woodwinds?|winds|brass) ?:/gi, ';'],
  [/\b(?:and|with|und|et)\b|&/gi, ','],
  [/\b(vn|vl|vln|violin)\.? ?(?:II?|[12])(?=,|;| -|$)/gi, '$1'],
  [/(\d) ?[x×] ?(?=[a-z])(?!yl)/gi, '$1 '],
  // Older Daniels marks a figure that includes an auxiliary instrument: `*3 *3 =3 2`.
  [/\*|(^|\d )[+=](?=\d)/g, '$1'],
  // In Daniels, `cnt` on its own is the continuo; elsewhere it is a cornet.
  [/(^|- )cnt\b/g, '$1continuo'],
  [/\bT(?= ?\+)/g, 'timp'],
  // Schott: Pauken, Schlagzeug.
  [/\bP\. ?S\./g, 'timp, perc'],
  [/\bstr(?:ing)?\.? trio\b/gi, 'vn, va, vc'],
  [/\bstr(?:ing)?\.? (?:quartet|4tet)\b/gi, '2vn, va, vc'],
  [/\bstr(?:ing)?\.? sextet\b/gi, '2vn, 2va, 2vc'],
  [/\bstr(?:ing)?\.? octet\b/gi, '4vn, 2va, 2vc'],
  [/\bpiano trio\b/gi, 'pf, vn, vc'],
  [/\b(?:wood)?wind quintet\b/gi, 'fl, ob, cl, bn, hn'],
  [/\bbrass quintet\b/gi, 'hn, 2tpt, tbn, tuba'],
];

export const STRINGS_PATTERN =
  /^(?:string orch(?:estra)?|strings?|strgs?|strs?|streicher|streichorchester|archi|cordes)(?![a-z])/i;

/** True when `text` names another player. Inside the list, timpani and keyboards are percussion too. */
function startsWithOtherPlayer(text: string, followsListSeparator: boolean): boolean {
  const name = text.replace(/^ ?\d* ?/, '');
  const family = matchInstrumentName(name)?.instrument.family;
  if (STRINGS_PATTERN.test(name) || family === 'harp') return true;
  return !followsListSeparator && family !== undefined && !['percussion', 'voice'].includes(family);
}

/** A hyphen can end the list (`SD-2pft`) or belong to a name in it (`tam-t`). */
function measurePercussionList(text: string): number {
  const boundaryIndex = text.search(/ -|- |[;:|]/);
  const list = boundaryIndex === -1 ? text : text.slice(0, boundaryIndex);
  for (const { 0: separator, index } of list.matchAll(/[-,/.]/g)) {
    const isListSeparator = separator === '/' || (separator === ',' && boundaryIndex !== -1);
    if (startsWithOtherPlayer(list.slice(index + 1), isListSeparator)) return index;
  }
  return list.length;
}

/** True for the Kalmus dialect, in which colons separate the groups. */
export function usesColonSeparators(text: string): boolean {
  return /\d\)?: ?\d+[.+d]|: ?str/i.test(text);
}

/** Removes the instruments after `perc(2):`, which would otherwise count as players. */
function removePercussionList(text: string): string {
  const heading = /(?:perc(?:ussion)?|prc|schlz?)\.? ?(?:\([^)]*\))? ?:/i.exec(text);
  if (!heading || usesColonSeparators(text)) return text;
  const colonIndex = heading.index + heading[0].length - 1;
  const remainingText = text.slice(colonIndex + 1);
  return text.slice(0, colonIndex) + remainingText.slice(measurePercussionList(remainingText));
}

export function normalizeShorthand(text: string, addWarning: WarningHandler): string {
  const rewritten = REWRITES.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    text.normalize('NFD'),
  );
  return removePercussionList(rewritten.normalize('NFC'))
    .replace(
      /\b(opt(?:ional)?|ad lib(?:itum)?|(?:off|back)-? ?stage)\b\.? ?/gi,
      (_match, mark: string) => {
        addWarning(`Something is marked “${mark}”. Check whether you need those players.`);
        return '';
      },
    )
    .trim();
}
