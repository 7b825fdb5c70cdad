import { endpoints } from '@ripieno/core';
import type {
  LibraryWork,
  PartScore,
  PartScoreSummary,
  ScoreUpdate,
  ScoreUpload,
} from '@ripieno/core/contracts/scores';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { sendUpload, sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages } from '../offline/queries';

export type PickedPdf = Pick<DocumentPickerAsset, 'uri' | 'name' | 'size' | 'mimeType' | 'file'>;

export function useLibraryWorks(groupId: string): Resource<LibraryWork[]> {
  return useApiPages(endpoints.listLibraryWorks, { params: { groupId } });
}

/** The scores of every part, for a group or one work. The query is disabled without `groupId`. */
export function usePartScores(
  groupId: string | undefined,
  workId?: string,
  status?: 'current' | 'all',
): Resource<PartScoreSummary[]> {
  const input = groupId ? { params: { groupId }, query: { workId, status } } : null;
  return useApiPages(endpoints.listPartScores, input, { isStored: workId !== undefined });
}

/** Resolves to no files when the user cancels. */
export async function pickPdfs({ multiple }: { multiple: boolean }): Promise<PickedPdf[]> {
  return (await getDocumentAsync({ type: 'application/pdf', multiple })).assets ?? [];
}

export function uploadPartScore(
  groupId: string,
  body: ScoreUpload,
  file: PickedPdf,
  onProgress: (fraction: number) => void,
): Promise<PartScore> {
  return sendUpload(endpoints.uploadPartScore, { params: { groupId }, body }, file, onProgress);
}

export function updatePartScore(partScoreId: string, body: ScoreUpdate): Promise<PartScore> {
  return sendWrite(endpoints.updatePartScore, { params: { partScoreId }, body });
}

export async function removePartScore(partScoreId: string): Promise<void> {
  await sendWrite(endpoints.removePartScore, { params: { partScoreId } });
}
