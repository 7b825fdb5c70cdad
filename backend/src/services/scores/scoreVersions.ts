import type { PageSize } from '@ripieno/core/contracts/scores';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { files, type StoredFile } from '../../db/schema/files';
import { partScores, scoreVersions } from '../../db/schema/scores';

const RETAINED_EARLIER_FILE_COUNT = 5;

/** The join condition between `partScores` and the `scoreVersions` of their current files. */
export const isCurrentVersion = and(
  eq(scoreVersions.partScoreId, partScores.id),
  eq(scoreVersions.version, partScores.version),
);

/** Keeps the recent files, and for each page number the latest file that has it, for its ink. */
async function pruneVersions({ db }: Context, partScoreId: string): Promise<void> {
  const versions = await db
    .select({ fileId: scoreVersions.fileId, pageCount: scoreVersions.pageCount })
    .from(scoreVersions)
    .where(eq(scoreVersions.partScoreId, partScoreId))
    .orderBy(desc(scoreVersions.version));
  const obsoleteFileIds = versions
    .filter(
      ({ pageCount }, index) =>
        index > RETAINED_EARLIER_FILE_COUNT &&
        versions.slice(0, index).some((laterVersion) => laterVersion.pageCount >= pageCount),
    )
    .map(({ fileId }) => fileId);
  await db.delete(scoreVersions).where(equalsAny(scoreVersions.fileId, obsoleteFileIds));
}

/** Makes a new or earlier file the current one. */
export async function setCurrentFile(
  transaction: Context,
  partScoreId: string,
  fileId: string,
  pageSizes: PageSize[],
): Promise<void> {
  const { db, clock } = transaction;
  const { version } = getOnlyRow(
    await db
      .update(partScores)
      .set({
        version: sql`${partScores.version} + 1`,
        replacedAt: sql`case when ${partScores.version} > 0 then ${clock.now().toISOString()}::timestamptz end`,
      })
      .where(eq(partScores.id, partScoreId))
      .returning({ version: partScores.version }),
  );
  await db
    .insert(scoreVersions)
    .values({ fileId, partScoreId, version, pageSizes, pageCount: pageSizes.length })
    .onConflictDoUpdate({ target: scoreVersions.fileId, set: { version } });
  if (version > RETAINED_EARLIER_FILE_COUNT) await pruneVersions(transaction, partScoreId);
}

/** The id of the score's current or earlier file that has the same content as `file`. */
export async function findIdenticalFileId(
  { db }: Context,
  partScoreId: string,
  file: StoredFile,
): Promise<string | undefined> {
  const [row] = await db
    .select({ id: files.id })
    .from(scoreVersions)
    .innerJoin(files, eq(files.id, scoreVersions.fileId))
    .where(and(eq(scoreVersions.partScoreId, partScoreId), eq(files.sha256, file.sha256)));
  return row?.id;
}
