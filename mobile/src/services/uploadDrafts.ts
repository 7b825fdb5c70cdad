import type { Group } from '@ripieno/core/contracts/groups';
import { MAX_SCORE_MEGABYTES, type ScoreAssignment } from '@ripieno/core/contracts/scores';
import { matchScoreFile } from '@ripieno/core/music/matchScoreFile';
import { getAssignmentKey } from '@ripieno/core/music/scoreAssignments';
import { BYTES_PER_MEGABYTE } from '@ripieno/core/rules/numbers';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { getErrorMessage, isRefusal } from '../api/errors';
import { type PickedPdf, uploadPartScore } from './library';

const MAX_SCORE_BYTES = MAX_SCORE_MEGABYTES * BYTES_PER_MEGABYTE;

type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; message: string; isRetryable: boolean };

/** A chosen file that has not been saved yet. */
export interface UploadDraft {
  id: string;
  file: PickedPdf;
  /** Null until the librarian chooses the parts of a file whose name does not say. */
  assignment: ScoreAssignment | null;
  state: UploadState;
}

export interface UploadDrafts {
  drafts: UploadDraft[];
  /** Assigned, not uploading, not refused and in conflict with no other draft. */
  readyDrafts: UploadDraft[];
  uploadingCount: number;
  /** Without `assignment`, each file is matched by its name. */
  addFiles: (files: PickedPdf[], assignment?: ScoreAssignment) => void;
  assignDraft: (draft: UploadDraft, assignment: ScoreAssignment) => void;
  discardDraft: (draft: UploadDraft) => void;
  /** Resolves to the number of files that were saved. */
  uploadDrafts: (drafts: UploadDraft[]) => Promise<number>;
}

/** The second of two files with one assignment would silently replace the first. */
export function hasConflict({ id, assignment }: UploadDraft, drafts: UploadDraft[]): boolean {
  const key = assignment && getAssignmentKey(assignment);
  return drafts.some(
    (other) =>
      other.id !== id &&
      !isRefused(other) &&
      other.assignment &&
      getAssignmentKey(other.assignment) === key,
  );
}

function isRefused({ state }: UploadDraft): boolean {
  return state.status === 'failed' && !state.isRetryable;
}

/** Checks the size here too, so that nobody sends 100 MB only to have it refused. */
function getInitialState({ size = 0 }: PickedPdf): UploadState {
  const message = `This file is over the limit of ${MAX_SCORE_MEGABYTES} MB.`;
  return size > MAX_SCORE_BYTES
    ? { status: 'failed', message, isRetryable: false }
    : { status: 'idle' };
}

export function useUploadDrafts(group: Group, workId: string): UploadDrafts {
  const [drafts, setDrafts] = useState<UploadDraft[]>([]);
  // Uploads run one at a time, so that on a slow connection each finishes instead of all stalling.
  const lastUploadRef = useRef(Promise.resolve(false));
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function patchDraft({ id }: UploadDraft, changes: Partial<UploadDraft>): void {
    setDrafts((current) =>
      current.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
    );
  }

  function discardDraft({ id }: UploadDraft): void {
    setDrafts((current) => current.filter((draft) => draft.id !== id));
  }

  function enqueueUpload(draft: UploadDraft, { parts, label }: ScoreAssignment): Promise<boolean> {
    const setProgress = (progress: number): void =>
      patchDraft(draft, { state: { status: 'uploading', progress } });
    setProgress(0);
    lastUploadRef.current = lastUploadRef.current.then(async () => {
      // Leaving the screen, or signing out, abandons the uploads that have not started.
      if (!isMountedRef.current) return false;
      try {
        await uploadPartScore(group.id, { workId, part: parts, label }, draft.file, setProgress);
        discardDraft(draft);
        return true;
      } catch (error) {
        const message = getErrorMessage(error);
        patchDraft(draft, { state: { status: 'failed', message, isRetryable: !isRefusal(error) } });
        return false;
      }
    });
    return lastUploadRef.current;
  }

  return {
    drafts,
    readyDrafts: drafts.filter(
      (draft) =>
        draft.assignment &&
        draft.state.status !== 'uploading' &&
        !isRefused(draft) &&
        !hasConflict(draft, drafts),
    ),
    uploadingCount: drafts.filter(({ state }) => state.status === 'uploading').length,
    discardDraft,
    addFiles(files, assignment) {
      const newDrafts = files.map((file) => ({
        id: randomUUID(),
        file,
        assignment: assignment ?? matchScoreFile(file.name, group),
        state: getInitialState(file),
      }));
      setDrafts((current) => [...current, ...newDrafts]);
    },
    assignDraft: (draft, assignment) =>
      patchDraft(draft, { assignment, state: getInitialState(draft.file) }),
    async uploadDrafts(selectedDrafts) {
      const uploads = selectedDrafts.flatMap((draft) =>
        draft.assignment ? [enqueueUpload(draft, draft.assignment)] : [],
      );
      return (await Promise.all(uploads)).filter(Boolean).length;
    },
  };
}
