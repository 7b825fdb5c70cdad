import {
  type PageSize,
  type PartScore,
  type PartScoreSummary,
  SCORE_TOPICS,
  type ScoreAssignment,
  type ScoreUpdate,
  type ScoreUpload,
} from '@ripieno/core/contracts/scores';
import { getAssignmentKey } from '@ripieno/core/music/scoreAssignments';
import { eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { partScoreParts, partScores } from '../../db/schema/scores';
import { FieldError } from '../../errors';
import { inspectPdf } from '../../media/inspectPdf';
import type { UploadedFile } from '../../media/transfer';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { storeFile } from '../files/storedFiles';
import { lockGroup } from '../groups/lockGroup';
import { resolvePartNames } from '../groups/parts';
import { assertInRepertoire } from '../works/repertoire';
import { getPartScore, listPartScores } from './readScores';
import { notifyScoreReplaced } from './replacementNotifications';
import { findIdenticalFileId, setCurrentFile } from './scoreVersions';

interface InspectedPdf {
  path: string;
  fileName: string;
  pageSizes: PageSize[];
}

/** The group's lock keeps assignments unique within a work, and the part list stable. */
function changeLibrary<Result>(
  context: Context,
  { groupId }: Member,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const result = await operation(transaction);
    await broadcastInvalidation(transaction, { groupId }, [...SCORE_TOPICS]);
    return result;
  });
}

async function resolveAssignment(
  context: Context,
  groupId: string,
  { parts, label }: ScoreAssignment,
  field: string,
): Promise<ScoreAssignment> {
  return { parts: await resolvePartNames(context, groupId, parts, field), label };
}

/** Prefers a score that is in the library to a removed one. */
async function findScoreByAssignment(
  transaction: Context,
  caller: Member,
  workId: string,
  assignment: ScoreAssignment,
): Promise<PartScoreSummary | undefined> {
  const { items } = await listPartScores(transaction, caller, { workId, status: 'all' });
  const matches = items.filter((score) => getAssignmentKey(score) === getAssignmentKey(assignment));
  return matches.find((score) => !score.isRemoved) ?? matches[0];
}

async function setScoreParts(
  { db }: Context,
  groupId: string,
  partScoreId: string,
  partNames: string[],
): Promise<void> {
  await db.delete(partScoreParts).where(eq(partScoreParts.partScoreId, partScoreId));
  await db.insert(partScoreParts).values(partNames.map((part) => ({ partScoreId, groupId, part })));
}

async function setRemovedAt(
  { db }: Context,
  partScoreId: string,
  removedAt: Date | null,
): Promise<void> {
  await db.update(partScores).set({ removedAt }).where(eq(partScores.id, partScoreId));
}

async function insertScore(
  transaction: Context,
  groupId: string,
  workId: string,
  { parts, label }: ScoreAssignment,
): Promise<string> {
  const { db } = transaction;
  await assertInRepertoire(transaction, groupId, workId);
  const { id } = getOnlyRow(
    await db.insert(partScores).values({ groupId, workId, label, version: 0 }).returning(),
  );
  await setScoreParts(transaction, groupId, id, parts);
  return id;
}

/** Adds a score or, for a work, parts and label that have or had one, replaces its file. */
export async function savePartScore(
  context: Context,
  caller: Member,
  { workId, part, label = '' }: ScoreUpload,
  { path, fileName, pageSizes }: InspectedPdf,
): Promise<PartScore> {
  const { groupId } = caller;
  const description = { kind: 'score', mediaType: 'application/pdf', fileName } as const;
  const file = await storeFile(context, description, { path });

  return changeLibrary(context, caller, async (transaction) => {
    const requestedAssignment = { parts: [part].flat(), label };
    const assignment = await resolveAssignment(transaction, groupId, requestedAssignment, 'part');
    const existing = await findScoreByAssignment(transaction, caller, workId, assignment);
    if (!existing) {
      const partScoreId = await insertScore(transaction, groupId, workId, assignment);
      await setCurrentFile(transaction, partScoreId, file.id, pageSizes);
      return getPartScore(transaction, caller, partScoreId);
    }

    if (existing.isRemoved) await setRemovedAt(transaction, existing.id, null);
    // A retry after a lost response sends the same bytes, and must not count as a replacement.
    const fileId = (await findIdenticalFileId(transaction, existing.id, file)) ?? file.id;
    if (fileId !== existing.fileRef) {
      await setCurrentFile(transaction, existing.id, fileId, pageSizes);
      await notifyScoreReplaced(transaction, caller, existing);
    }
    return getPartScore(transaction, caller, existing.id);
  });
}

export async function uploadPartScore(
  context: Context,
  caller: Member,
  input: ScoreUpload,
  file: UploadedFile,
): Promise<PartScore> {
  return savePartScore(context, caller, input, { ...file, pageSizes: await inspectPdf(file) });
}

async function reassignScore(
  transaction: Context,
  caller: Member,
  score: PartScore,
  { parts = score.parts, label = score.label }: Partial<ScoreAssignment>,
): Promise<void> {
  const assignment = await resolveAssignment(transaction, score.groupId, { parts, label }, 'parts');
  const duplicate = await findScoreByAssignment(transaction, caller, score.workId, assignment);
  if (duplicate && !duplicate.isRemoved && duplicate.id !== score.id) {
    const message = `${duplicate.name} already has a file. Give this one another name, or first move or remove the other.`;
    throw new FieldError('label', message);
  }
  await transaction.db.update(partScores).set({ label }).where(eq(partScores.id, score.id));
  // A score has no parts once the group has deleted them from its list.
  if (parts.length > 0) await setScoreParts(transaction, score.groupId, score.id, assignment.parts);
}

export function updatePartScore(
  context: Context,
  caller: Member,
  partScoreId: string,
  { fileRef, isRemoved, ...assignment }: ScoreUpdate,
): Promise<PartScore> {
  return changeLibrary(context, caller, async (transaction) => {
    const includesRemoved = isRemoved === false;
    const score = await getPartScore(transaction, caller, partScoreId, { includesRemoved });
    await reassignScore(transaction, caller, score, assignment);
    if (score.isRemoved) await setRemovedAt(transaction, partScoreId, null);

    const changesFile = fileRef !== undefined && fileRef !== score.fileRef;
    if (changesFile) {
      const earlierFile = score.earlierFiles.find((file) => file.fileRef === fileRef);
      if (!earlierFile)
        throw new FieldError('fileRef', 'That is not an earlier file of this part.');
      await setCurrentFile(transaction, partScoreId, fileRef, earlierFile.pageSizes);
    }
    const updatedScore = await getPartScore(transaction, caller, partScoreId);
    if (changesFile) await notifyScoreReplaced(transaction, caller, updatedScore);
    return updatedScore;
  });
}

export function removePartScore(
  context: Context,
  caller: Member,
  partScoreId: string,
): Promise<void> {
  return changeLibrary(context, caller, (transaction) =>
    setRemovedAt(transaction, partScoreId, transaction.clock.now()),
  );
}
