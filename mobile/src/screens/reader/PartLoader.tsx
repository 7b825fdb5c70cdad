import type { PartScore } from '@ripieno/core/contracts/scores';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { useScoreFile } from '../../services/scoreFiles';
import { usePartScore } from '../../services/scores';
import type { PartFiles } from './readerPages';

interface LoaderProps {
  /** An earlier file to open instead of the current one. */
  fileRef: string | undefined;
  onChange: (partScoreId: string, files: PartFiles) => void;
}

function FileLoader({ score, fileRef, onChange }: LoaderProps & { score: PartScore }): null {
  const { id, earlierFiles } = score;
  const { data, error, refetch } = useScoreFile(score, fileRef);
  // A layout effect, so that no page starts to load a `uri` that is being closed.
  useLayoutEffect(
    () => onChange(id, { file: { data, error, refetch }, earlierFiles }),
    [onChange, id, data, error, refetch, earlierFiles],
  );
  return null;
}

/** Keeps one part's file open and reports it. Not a hook, because the number of parts varies. */
export function PartLoader({
  partScoreId,
  fileRef,
  onChange,
}: LoaderProps & { partScoreId: string }): ReactNode {
  const { data: score, error, refetch } = usePartScore(partScoreId);
  const hasScore = score !== undefined;
  useEffect(() => {
    if (hasScore) return;
    onChange(partScoreId, { file: { data: undefined, error, refetch }, earlierFiles: [] });
  }, [onChange, partScoreId, hasScore, error, refetch]);
  return score && <FileLoader score={score} fileRef={fileRef} onChange={onChange} />;
}
