import { splitSearchWords } from '@ripieno/core/rules/searchText';
import type { Context } from '../../context';
import { type ParseOptions, parseTextQuery, type TextQuery } from './textQuery';

/** One of these words marks the text as a sentence, such as "who needs an oboe on Tuesdays?". */
const SENTENCE_WORDS = new Set(
  'who which near looking need needs want wants wanted play plays sing sings rehearse rehearses meet meets'.split(
    ' ',
  ),
);

/** Ignored only in a sentence, because a name or a key may need them. */
const STOP_WORDS = new Set(
  'a am an and are at for group groups i in is me of on that the to with'.split(' '),
);

const INSTRUMENTS_BY_PLAYER = new Map(
  Object.entries({
    bassist: 'bass',
    bassoonist: 'bassoon',
    cellist: 'cello',
    clarinetist: 'clarinet',
    clarinettist: 'clarinet',
    flautist: 'flute',
    flutist: 'flute',
    guitarist: 'guitar',
    harpist: 'harp',
    hornist: 'horn',
    oboist: 'oboe',
    organist: 'organ',
    percussionist: 'percussion',
    pianist: 'piano',
    saxophonist: 'saxophone',
    timpanist: 'timpani',
    trombonist: 'trombone',
    trumpeter: 'trumpet',
    tubist: 'tuba',
    violinist: 'violin',
    violist: 'viola',
  }),
);

function removeStopWords(text: string): string {
  const words = splitSearchWords(text);
  if (!words.some((word) => SENTENCE_WORDS.has(word))) return text;
  const keywords = words.filter((word) => !SENTENCE_WORDS.has(word) && !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords.join(' ') : text;
}

/** `parseTextQuery` for groups and their notices. It also reads a sentence, and "oboist" as "oboe". */
export function parseGroupQuery(
  context: Context,
  text: string | undefined,
  options?: ParseOptions,
): Promise<TextQuery | null> {
  return parseTextQuery(context, text && removeStopWords(text), {
    ...options,
    findSynonym: (word) => INSTRUMENTS_BY_PLAYER.get(word.replace(/s$/, '')),
  });
}
