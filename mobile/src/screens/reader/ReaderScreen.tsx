import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useEvent } from '../../services/events';
import { syncInk } from '../../services/inkSync';
import { useLastPage } from '../../services/lastPages';
import { useEventScores, usePartScore } from '../../services/scores';
import { PartLoader } from './PartLoader';
import { Reader } from './Reader';
import type { PartFiles } from './readerPages';

const NO_PROGRAMME: PartScoreSummary[] = [];
const LOADING_FILES: PartFiles = {
  file: { data: undefined, error: null, refetch: () => Promise.resolve() },
  earlierFiles: [],
};

interface OpenPartsProps {
  score: PartScoreSummary;
  programme: PartScoreSummary[];
  initialPage: number;
}

/** Opens the file of every part, so that the next work's first page can be prerendered. */
function OpenParts({ score, programme, initialPage }: OpenPartsProps): ReactNode {
  const [filesById, setFilesById] = useState<Record<string, PartFiles>>({});
  const [earlierFileRefs, setEarlierFileRefs] = useState<Record<string, string | undefined>>({});

  const handleFilesChange = useCallback((partScoreId: string, files: PartFiles) => {
    setFilesById((previous) => ({ ...previous, [partScoreId]: files }));
  }, []);
  const parts = useMemo(() => {
    const scores = programme.some(({ id }) => id === score.id) ? programme : [score];
    return scores.map((entry) => ({ score: entry, ...(filesById[entry.id] ?? LOADING_FILES) }));
  }, [score, programme, filesById]);

  return (
    <>
      {parts.map(({ score: { id } }) => (
        <PartLoader
          key={id}
          partScoreId={id}
          fileRef={earlierFileRefs[id]}
          onChange={handleFilesChange}
        />
      ))}
      <Reader
        parts={parts}
        initialPage={{ partScoreId: score.id, page: initialPage }}
        onSelectFile={(partScoreId, fileRef) => setEarlierFileRefs({ [partScoreId]: fileRef })}
      />
    </>
  );
}

function PartGate({
  partScoreId,
  programme,
}: {
  partScoreId: string;
  programme: PartScoreSummary[];
}): ReactNode {
  const resource = usePartScore(partScoreId);
  const lastPage = useLastPage(partScoreId);
  useEffect(syncInk, []);

  return (
    <ResourceGate header={<TitleBar title="Score" />} resource={resource}>
      {(score) =>
        lastPage !== undefined && (
          <OpenParts score={score} programme={programme} initialPage={lastPage} />
        )
      }
    </ResourceGate>
  );
}

function EventPartGate({
  partScoreId,
  eventId,
}: {
  partScoreId: string;
  eventId: string;
}): ReactNode {
  const programme = useEventScores(useEvent(eventId).data);
  return <PartGate partScoreId={partScoreId} programme={programme} />;
}

export function ReaderScreen({
  partScoreId,
  eventId,
}: {
  partScoreId: string;
  eventId?: string;
}): ReactNode {
  return eventId ? (
    <EventPartGate key={partScoreId} partScoreId={partScoreId} eventId={eventId} />
  ) : (
    <PartGate key={partScoreId} partScoreId={partScoreId} programme={NO_PROGRAMME} />
  );
}
