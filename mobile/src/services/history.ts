import { endpoints } from '@ripieno/core';
import {
  type DateOrder,
  type HistoryImportOptions,
  type HistoryPreview,
  MAX_HISTORY_MEGABYTES,
  type PastConcertInput,
} from '@ripieno/core/contracts/history';
import { BYTES_PER_MEGABYTE } from '@ripieno/core/rules/numbers';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { getErrorMessage } from '../api/errors';
import { shareDownload } from '../api/shareDownload';
import { sendUpload, sendWrite } from '../offline/directWrites';

export type HistoryFile = DocumentPickerAsset;

export async function createPastConcert(groupId: string, body: PastConcertInput): Promise<void> {
  await sendWrite(endpoints.createPastConcert, { params: { groupId }, body });
}

export function shareHistoryTemplate(): Promise<void> {
  return shareDownload(endpoints.downloadHistoryTemplate, {}, 'Concert history template.csv');
}

/** Offers every file, because Android's providers label a CSV with many different media types. */
export async function pickHistoryFile(): Promise<HistoryFile | undefined> {
  return (await getDocumentAsync()).assets?.[0];
}

/** A refusal is returned, not thrown, because its advice must stay on screen. */
export async function previewHistoryImport(
  groupId: string,
  file: HistoryFile,
  dateOrder: DateOrder | undefined,
): Promise<HistoryPreview | { errorMessage: string }> {
  if ((file.size ?? 0) > MAX_HISTORY_MEGABYTES * BYTES_PER_MEGABYTE) {
    return { errorMessage: `This file is over the limit of ${MAX_HISTORY_MEGABYTES} MB.` };
  }
  const input = { params: { groupId }, body: { dateOrder } };
  return sendUpload(endpoints.previewHistoryImport, input, file).catch((error: unknown) => ({
    errorMessage: getErrorMessage(error),
  }));
}

/** Resolves to the number of concerts added. */
export async function importHistory(
  groupId: string,
  file: HistoryFile,
  body: HistoryImportOptions,
): Promise<number> {
  return (await sendUpload(endpoints.importHistory, { params: { groupId }, body }, file))
    .addedCount;
}
