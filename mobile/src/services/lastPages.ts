import type { ScorePage } from '@ripieno/core/contracts/annotations';
import { useEffect, useState } from 'react';
import { type AccountStorage, createAccountStorage } from '../offline/accountStorage';
import { useSessionStore } from '../stores/session';

function getStorage(): AccountStorage | undefined {
  const userId = useSessionStore.getState().credentials?.userId;
  return userId ? createAccountStorage(userId, 'cache/lastPages') : undefined;
}

/** The page at which this device last showed the part, as of mounting. Undefined while loading. */
export function useLastPage(partScoreId: string): number | undefined {
  const [page, setPage] = useState<number>();
  useEffect(() => {
    void getStorage()
      ?.getItem(partScoreId)
      .catch(() => null)
      .then((text) => setPage(Number(text) || 1));
  }, [partScoreId]);
  return page;
}

export function saveLastPage({ partScoreId, page }: ScorePage): void {
  // A storage quota error must not interrupt a page turn.
  getStorage()
    ?.setItem(partScoreId, String(page))
    .catch(() => undefined);
}
