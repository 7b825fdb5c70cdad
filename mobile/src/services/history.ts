import { endpoints } from '@ripieno/core';
import {
  type DateOrder,
  type HistoryImportOptions,
  type HistoryPreview,
  MAX_HISTORY_MEGABYTES,
  type PastConcertInput,
} from '@ripieno/core/contracts/history';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { ApiError } from '../api/errors';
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

export async function previewHistoryImport(
  groupId: string,
  file: HistoryFile,
  dateOrder: DateOrder | undefined,
): Promise<HistoryPreview> {
  if ((file.size ?? 0) > MAX_HISTORY_MEGABYTES * 1024 * 1024) {
    throw new ApiError(413, {
      code: 'too_large',
      message: `This file is over the limit of ${MAX_HISTORY_MEGABYTES} MB.`,
    });
  }
  return sendUpload(
    endpoints.previewHistoryImport,
    { params: { groupId }, body: { dateOrder } },
    file,
  );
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
