import { createChairs, readChairs } from './chairNotes';
import type { InstrumentToken, Note, ParsedChair, Token, WarningHandler } from './types';
import { toNamedInstrument } from './vocabulary';

const COUNT_NOTE_PATTERN =
  /^(\d{1,2})(?: ?(?:-|or|to) ?(\d{1,2}))?(?: ?(?:players?|spieler|esecutori)\b.*| ?:.*)?$/i;

/** The count before the name (`2hp`) or in brackets after it (`hp(2)`, `perc (3 players)`). */
function readCount(
  token: InstrumentToken,
  addWarning: WarningHandler,
): { count: number | null; otherNotes: Note[] } {
  const countNote = token.notes.find(({ text }) => COUNT_NOTE_PATTERN.test(text));
  const [, least, most] = COUNT_NOTE_PATTERN.exec(countNote?.text ?? '') ?? [];
  const notedCount = least ? Number(most ?? least) : null;
  const count = token.count ?? notedCount;
  if (most || (notedCount !== null && notedCount !== count)) {
    addWarning(`“${token.text}” gives more than one number of players. Check the count.`);
  }
  return { count, otherNotes: token.notes.filter((note) => note !== countNote) };
}

export function readNamedChairs(token: InstrumentToken, addWarning: WarningHandler): ParsedChair[] {
  const { count, otherNotes } = readCount(token, addWarning);
  if (token.instrument.family === 'voice' && (count ?? 1) === 1) {
    addWarning(
      `“${token.text}” could be a soloist or a section. Add “solo”, or write a voicing such as SATB.`,
    );
    return [];
  }
  if (count === null && token.isPlural)
    addWarning(`“${token.text}” doesn’t say how many. Set the number of players.`);
  return readChairs({ ...token, notes: otherNotes }, token.instrument, count ?? 1, addWarning);
}

function readTimpani(token: InstrumentToken, addWarning: WarningHandler): ParsedChair[] {
  const count = readCount(token, addWarning).count ?? 1;
  // `2tmp` is Daniels for two players, whereas "3 timpani" and `timp(4)` usually count drums.
  const countsPlayers = count === 1 || /^2ti?mp\b|player|spieler|timpanist/i.test(token.text);
  if (!countsPlayers)
    addWarning(`“${token.text}” could count drums or players. One timpanist is shown.`);
  return createChairs(token.instrument, countsPlayers ? count : 1);
}

/** Named instruments add no chairs once the line has a count of percussionists. */
function countPercussionists(tokens: InstrumentToken[], addWarning: WarningHandler): number {
  const playerTokens = tokens.filter(({ instrument }) => instrument.instrument === 'percussion');
  const counts = playerTokens.flatMap((token) => readCount(token, addWarning).count ?? []);
  if (counts.length > 0) return counts.reduce((sum, count) => sum + count);
  if (playerTokens.length > 0 || tokens.length > 1) {
    addWarning('The number of percussionists isn’t given. One is shown: set how many you need.');
  }
  return Math.min(tokens.length, 1);
}

interface PercussionReading {
  chairs: ParsedChair[];
  remainingTokens: Token[];
}

export function readPercussion(tokens: Token[], addWarning: WarningHandler): PercussionReading {
  const percussion = toNamedInstrument('percussion');
  const chairs: ParsedChair[] = [];
  const percussionTokens: InstrumentToken[] = [];
  const remainingTokens: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    const previous = tokens[index - 1];
    const followsTimpani =
      previous?.kind === 'instrument' && previous.instrument.family === 'timpani';
    if (
      token.kind === 'figure' &&
      token.separator === '+' &&
      followsTimpani &&
      token.digits.length <= 2
    ) {
      percussionTokens.push({
        ...token,
        kind: 'instrument',
        instrument: percussion,
        count: Number(token.digits),
        isPlural: false,
      });
    } else if (token.kind === 'instrument' && token.instrument.family === 'timpani') {
      chairs.push(...readTimpani(token, addWarning));
    } else if (token.kind === 'instrument' && token.instrument.family === 'percussion') {
      percussionTokens.push(token);
    } else {
      remainingTokens.push(token);
    }
  }
  chairs.push(...createChairs(percussion, countPercussionists(percussionTokens, addWarning)));
  return { chairs, remainingTokens };
}
