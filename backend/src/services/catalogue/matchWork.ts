import { extractTitleFeatures, type TitleFeatures } from './titleFeatures';

interface MatchableWork {
  title: string;
  catalogNo?: string | null;
  subtitle?: string;
  otherTitles?: string[];
  genre?: string | null;
}

// The overture or suite of an opera often shares its catalogue number, but is another work.
const PORTION_WORDS = ['overture', 'suite', 'prelude', 'excerpts', 'movement', 'movements'];

function listTitleFeatures(work: MatchableWork): TitleFeatures[] {
  const subtitleWords = extractTitleFeatures(work.subtitle ?? '').allWords;
  return [work.title, ...(work.otherTitles ?? [])].map((title) => {
    const features = extractTitleFeatures(`${title} (${work.catalogNo ?? ''})`);
    return { ...features, allWords: [...features.allWords, ...subtitleWords] };
  });
}

function areValuesInConflict(first: string | undefined, second: string | undefined): boolean {
  return first !== undefined && second !== undefined && first !== second;
}

function hasCatalogConflict(first: string[], second: string[]): boolean {
  const getPrefix = (catalogNumber: string): string | undefined => catalogNumber.split(':')[0];
  const sharedPrefixes = first.filter((number) => second.includes(number)).map(getPrefix);
  return first
    .map(getPrefix)
    .some((prefix) => !sharedPrefixes.includes(prefix) && second.map(getPrefix).includes(prefix));
}

function hasConflict(first: TitleFeatures, second: TitleFeatures): boolean {
  return (
    areValuesInConflict(first.number, second.number) ||
    areValuesInConflict(first.tonic, second.tonic) ||
    areValuesInConflict(first.mode, second.mode) ||
    hasCatalogConflict(first.catalogNumbers, second.catalogNumbers)
  );
}

function listMissingWords(features: TitleFeatures, other: TitleFeatures): string[] {
  return features.mainWords.filter((word) => !other.allWords.includes(word));
}

/** The strength of the evidence that two titles name one work; 0 when they may not. */
function scoreMatch(first: TitleFeatures, second: TitleFeatures, hasSameGenre: boolean): number {
  if (hasConflict(first, second)) return 0;
  const sharesCatalogNumber = first.catalogNumbers.some((number) =>
    second.catalogNumbers.includes(number),
  );
  const onlyInFirst = listMissingWords(first, second);
  const onlyInSecond = listMissingWords(second, first);
  const hasSameWords = onlyInFirst.length === 0 && onlyInSecond.length === 0;

  if (!sharesCatalogNumber) {
    return hasSameWords && first.mainWords.length > 0 && first.number === second.number ? 1 : 0;
  }
  if (hasSameWords) return first.number === second.number ? 4 : 3;
  const isLongerForm = onlyInFirst.length === 0 || onlyInSecond.length === 0;
  const mayBePortion =
    first.isExcerpt ||
    second.isExcerpt ||
    [...onlyInFirst, ...onlyInSecond].some((word) => PORTION_WORDS.includes(word));
  // An orchestral "Carnival" is the Carnival Overture, whereas "Egmont" is a stage work.
  return isLongerForm && (hasSameGenre || !mayBePortion) ? 2 : 0;
}

/**
 * Returns a lookup among the works of one composer. It finds nothing when two candidates fit
 * equally well, because a wrong link is worse than a duplicate.
 */
export function createWorkMatcher<Candidate extends MatchableWork>(
  candidates: Candidate[],
): (work: MatchableWork) => Candidate | undefined {
  const entries = candidates.map((candidate) => ({
    candidate,
    titles: listTitleFeatures(candidate),
  }));
  return (work) => {
    const workTitles = listTitleFeatures(work);
    const [best, runnerUp] = entries
      .flatMap(({ candidate, titles }) => {
        const hasSameGenre = Boolean(work.genre) && work.genre === candidate.genre;
        const titleScore = Math.max(
          ...titles.flatMap((title) =>
            workTitles.map((workTitle) => scoreMatch(workTitle, title, hasSameGenre)),
          ),
        );
        // The genre breaks ties, such as between the piano and orchestral versions of a work.
        const genreScore = hasSameGenre ? 0.5 : 0;
        return titleScore > 0 ? [{ candidate, score: titleScore + genreScore }] : [];
      })
      .sort((first, second) => second.score - first.score);
    return best?.score === runnerUp?.score ? undefined : best?.candidate;
  };
}
