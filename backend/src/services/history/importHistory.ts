import { readFile } from 'node:fs/promises';
import type { HistoryImportOptions, HistoryPreview } from '@ripieno/core/contracts/history';
import { formatCount } from '@ripieno/core/rules/text';
import { type Context, type Member, runTransaction } from '../../context';
import { createCsvDownload } from '../../documents/csv';
import { FieldError } from '../../errors';
import type { Download, UploadedFile } from '../../media/transfer';
import { insertWorks, type WorkRow } from '../catalogue/workRows';
import { lockGroup } from '../groups/lockGroup';
import { getGroupDate } from '../shared/groupTime';
import { insertPastConcerts, loadDuplicateCheck, propagateHistoryChange } from './historyStorage';
import { linkWorks } from './linkWorks';
import { type HistoryFile, readHistoryFile } from './readHistoryFile';

export function createHistoryTemplate(): Download {
  const springConcert = ['2019-03-23', '19:30', 'Spring Concert', 'Town Hall', 'Ann Example'];
  const carolConcert = ['2019-12-14', '', 'Carols by Candlelight', 'St Mary’s Church', ''];
  return createCsvDownload('Concert history template.csv', [
    ['Date', 'Time', 'Title', 'Venue', 'Conductor', 'Composer', 'Work'],
    [...springConcert, 'Beethoven', 'Coriolan Overture, Op. 62'],
    [...springConcert, 'Dvořák', 'Symphony No. 8'],
    [...carolConcert, 'Vivaldi', 'Gloria, RV 589'],
  ]);
}

async function readUpload(
  { clock }: Context,
  { timeZone }: Member,
  upload: UploadedFile,
  { dateOrder }: HistoryImportOptions,
): Promise<HistoryFile> {
  return readHistoryFile(
    await readFile(upload.path),
    getGroupDate(clock.now(), timeZone),
    dateOrder,
  );
}

export async function previewHistoryImport(
  context: Context,
  caller: Member,
  upload: UploadedFile,
  options: HistoryImportOptions,
): Promise<HistoryPreview> {
  const file = await readUpload(context, caller, upload, options);
  const links = await linkWorks(context, caller.groupId, file.works);
  const isDuplicate = await loadDuplicateCheck(context, caller);
  return {
    ...file,
    concerts: file.concerts.map((concert) => ({ ...concert, isDuplicate: isDuplicate(concert) })),
    works: links.map(({ newWork, identicalWork, catalogueMatch }) => ({
      composer: newWork.composer,
      title: newWork.title,
      match: catalogueMatch ?? identicalWork ?? null,
    })),
  };
}

function assertImportable({ dateQuestion, problems }: HistoryFile): void {
  if (dateQuestion) {
    const message = `“${dateQuestion.text}” in row ${dateQuestion.rowNumber} can be read in more than one way. Choose the order of the dates.`;
    throw new FieldError('dateOrder', message);
  }
  const [problem] = problems;
  if (problem) {
    const message = `Nothing was imported, because of ${formatCount(problems.length, 'bad row')}. Row ${problem.rowNumber}: ${problem.message}`;
    throw new FieldError('file', message);
  }
}

export async function importHistory(
  context: Context,
  caller: Member,
  upload: UploadedFile,
  options: HistoryImportOptions,
): Promise<{ addedCount: number; skippedCount: number }> {
  const file = await readUpload(context, caller, upload, options);
  assertImportable(file);
  const rejectedIndexes = new Set(options.rejectedMatches?.split(','));

  return runTransaction(context, async (transaction) => {
    // Under the lock, a second import of the same file sees the concerts of the first.
    const group = await lockGroup(transaction, caller.groupId);
    const isDuplicate = await loadDuplicateCheck(transaction, caller);
    const newConcerts = file.concerts.filter((concert) => !isDuplicate(concert));
    const usedIndexes = new Set(newConcerts.flatMap((concert) => concert.workIndexes));

    const newWorks = new Map<string, WorkRow>();
    const workIds = (await linkWorks(transaction, group.id, file.works)).map((link, index) => {
      const match = rejectedIndexes.has(String(index)) ? undefined : link.catalogueMatch;
      const work =
        match ?? link.identicalWork ?? newWorks.get(link.newWork.identityKey) ?? link.newWork;
      if (work === link.newWork && usedIndexes.has(index)) newWorks.set(work.identityKey, work);
      return work.id;
    });
    await insertWorks(transaction, [...newWorks.values()]);
    await insertPastConcerts(
      transaction,
      group,
      newConcerts.map(({ workIndexes, ...heading }) => ({
        ...heading,
        workIds: workIndexes.flatMap((index) => workIds[index] ?? []),
      })),
    );
    if (newConcerts.length > 0) await propagateHistoryChange(transaction, group.id);
    return {
      addedCount: newConcerts.length,
      skippedCount: file.concerts.length - newConcerts.length,
    };
  });
}
