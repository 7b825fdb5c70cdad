import { lte } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { annotations } from '../../db/schema/annotations';
import { renderInkOverlay } from '../../documents/inkOverlay';
import { getMediaPath } from '../../media/mediaStore';
import { overlayPdf } from '../../media/overlayPdf';
import type { Download } from '../../media/transfer';
import { getPartScore } from '../scores/readScores';
import { selectAnnotations } from './readAnnotations';

/** The part's current file with the caller's ink. */
export async function exportMarkedCopy(
  context: Context,
  caller: Member,
  partScoreId: string,
): Promise<Download> {
  const score = await getPartScore(context, caller, partScoreId);
  const pageAnnotations = await selectAnnotations(context, {
    userId: caller.userId,
    partScoreId,
    condition: lte(annotations.page, score.pageCount),
    limit: score.pageCount,
  });
  const strokesByPage = new Map(pageAnnotations.map(({ page, strokes }) => [page, strokes]));
  const overlay = await renderInkOverlay(
    score.pageSizes.map((size, index) => ({ size, strokes: strokesByPage.get(index + 1) ?? [] })),
  );
  return {
    content: await overlayPdf(getMediaPath(context, score.fileRef), overlay),
    fileName: `${score.workTitle}, ${score.name} (marked).pdf`,
  };
}
