import type { Group, Part } from '../contracts/groups';
import { MAX_SCORE_LABEL_LENGTH, type ScoreAssignment } from '../contracts/scores';
import { type GuessedPart, guessParts } from './guessParts';
import { getInstrument, type InstrumentId } from './instruments';
import { getPartNumber } from './parts';
import { VOCAL_SCORE_LABEL } from './scoreAssignments';

/** The parts for `instrumentId` or, failing that, its section: piccolo goes to the flutes. */
function listCandidateParts(parts: Part[], instrumentId: InstrumentId): Part[] {
  const exactParts = parts.filter((part) => part.instrument === instrumentId);
  if (exactParts.length > 0) return exactParts;
  if (instrumentId === 'violone') return listCandidateParts(parts, 'double bass');

  const family = getInstrument(instrumentId)?.family;
  return parts.filter(({ instrument }) =>
    family === 'keyboard' ? getInstrument(instrument)?.family === family : instrument === family,
  );
}

function findPart(parts: Part[], { instrument, number }: GuessedPart): Part | undefined {
  const candidates = listCandidateParts(parts, instrument);
  return (
    candidates.find((part) => getPartNumber(part.name) === number) ??
    (candidates.length === 1 ? candidates[0] : undefined)
  );
}

/** Formats "Horn 1 & 2" or "Flute 2, Piccolo". */
function formatGuesses(guesses: GuessedPart[]): string {
  const instrumentIds = new Set(guesses.map(({ instrument }) => instrument));
  return Array.from(instrumentIds, (id) => {
    const numbers = guesses.flatMap(
      ({ instrument, number }) => (instrument === id && number) || [],
    );
    return `${getInstrument(id)?.name} ${numbers.join(' & ')}`.trim();
  }).join(', ');
}

function matchWholeScore(parts: Part[], isVocalScore: boolean): ScoreAssignment | null {
  if (!isVocalScore) {
    const conductorPart = parts.find((part) => part.instrument === 'conductor');
    return conductorPart ? { parts: [conductorPart.name], label: '' } : null;
  }
  const getFamily = (part: Part): string | undefined => getInstrument(part.instrument)?.family;
  if (!parts.some((part) => getFamily(part) === 'voice')) return null;
  const readers = parts.filter(
    (part) =>
      part.instrument === 'conductor' || ['voice', 'keyboard'].includes(getFamily(part) ?? ''),
  );
  return { parts: readers.map(({ name }) => name), label: VOCAL_SCORE_LABEL };
}

/** Proposes the group's parts for a file. Null when the user must choose them. */
export function matchScoreFile(
  fileName: string,
  { type, parts }: Pick<Group, 'type' | 'parts'>,
): ScoreAssignment | null {
  const guesses = guessParts(fileName, type);
  if (guesses === null) return null;
  if (guesses === 'score') return matchWholeScore(parts, type === 'choir');
  if (guesses.some(({ instrument }) => instrument === 'choir')) return matchWholeScore(parts, true);

  const partNames = new Set<string>();
  let needsLabel = false;
  for (const guess of guesses) {
    const part = findPart(parts, guess);
    if (!part) return null;
    partNames.add(part.name);
    needsLabel ||=
      part.instrument !== guess.instrument || getPartNumber(part.name) !== guess.number;
  }
  const label = needsLabel ? formatGuesses(guesses).slice(0, MAX_SCORE_LABEL_LENGTH) : '';
  return { parts: [...partNames], label };
}
