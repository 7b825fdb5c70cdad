import { readNamedChairs, readPercussion } from './namedInstruments';
import { normalizeShorthand, usesColonSeparators } from './normalize';
import { readStrings } from './strings';
import { tokenizeShorthand } from './tokenize';
import type { ParsedInstrumentation, Token } from './types';
import { extractVoices } from './voices';
import { readWindFigures } from './windFigures';

/** A lone 0 stands for an absent group, such as the timpani. */
function isUnread(token: Token): boolean {
  return token.kind !== 'instrument' && token.text !== '0';
}

/**
 * Reads publishers' instrumentation shorthand, a spelled-out list or a choir's voicing. Each step
 * consumes the input that it recognizes and returns the remainder. Any final remainder becomes a
 * warning.
 */
export function parseInstrumentation(text: string): ParsedInstrumentation {
  const warnings = new Set<string>();
  const addWarning = (message: string): void => void warnings.add(message);

  const normalizedText = normalizeShorthand(text, addWarning);
  const { choirs, soloists, remainingText } = extractVoices(normalizedText, addWarning);
  const winds = readWindFigures(tokenizeShorthand(remainingText, addWarning), addWarning);
  const percussion = readPercussion(winds.remainingTokens, addWarning);
  const strings = readStrings(
    percussion.remainingTokens,
    usesColonSeparators(normalizedText),
    addWarning,
  );
  const otherChairs = strings.remainingTokens.flatMap((token) =>
    token.kind === 'instrument' ? readNamedChairs(token, addWarning) : [],
  );

  const unreadTexts = strings.remainingTokens.filter(isUnread).map((token) => token.text);
  if (unreadTexts.length > 0)
    addWarning(`Couldn’t read “${unreadTexts.join(' ')}”, so it makes no chairs.`);

  return {
    chairs: [...winds.chairs, ...percussion.chairs, ...otherChairs, ...strings.chairs],
    strings: strings.strings,
    choirs,
    soloists,
    warnings: Array.from(warnings),
  };
}
