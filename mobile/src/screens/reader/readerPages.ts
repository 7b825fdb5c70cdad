import type { ScorePage } from '@ripieno/core/contracts/annotations';
import {
  A4_SIZE,
  type PageSize,
  type PartScoreSummary,
  type ScoreFile,
} from '@ripieno/core/contracts/scores';
import type { useScoreFile } from '../../services/scoreFiles';

export interface PartFiles {
  /** The file that is open. */
  file: ReturnType<typeof useScoreFile>;
  earlierFiles: ScoreFile[];
}

export interface OpenPart extends PartFiles {
  score: PartScoreSummary;
}

export interface ReaderPage extends ScorePage {
  size: PageSize;
  part: OpenPart;
}

/** The pages of all parts in playing order. A part without its file is one blank page. */
export function listReaderPages(parts: OpenPart[]): ReaderPage[] {
  return parts.flatMap((part) =>
    (part.file.data?.pageSizes ?? [A4_SIZE]).map((size, index) => ({
      partScoreId: part.score.id,
      page: index + 1,
      size,
      part,
    })),
  );
}

/** The index of `target` or, when its file is shorter, of that part's last page. */
export function findPageIndex(pages: ReaderPage[], { partScoreId, page }: ScorePage): number {
  const index = pages.findLastIndex(
    (other) => other.partScoreId === partScoreId && other.page <= page,
  );
  return Math.max(index, 0);
}

export function formatPartName({ workTitle, name }: PartScoreSummary): string {
  return `${workTitle}, ${name}`;
}

export function isShowingEarlierFile({ score, file }: OpenPart): boolean {
  return file.data !== undefined && file.data.fileRef !== score.fileRef;
}
