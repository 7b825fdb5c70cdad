import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { useEffect, useState } from 'react';
import { type AccountStorage, createAccountStorage } from '../offline/accountStorage';
import { useSessionStore } from '../stores/session';

interface ShorterFileNotice {
  /** Also true while storage is read, so that a dismissed notice never flashes. */
  isDismissed: boolean;
  dismissNotice: () => void;
}

function getStorage(): AccountStorage | undefined {
  const userId = useSessionStore.getState().credentials?.userId;
  return userId ? createAccountStorage(userId, 'cache/shorterFileNotices') : undefined;
}

/** A dismissal holds on this device until the score's file is replaced again. */
export function useShorterFileNotice({ id, fileRef }: PartScoreSummary): ShorterFileNotice {
  const [undismissedFileRef, setUndismissedFileRef] = useState<string | null>(null);
  useEffect(() => {
    void getStorage()
      ?.getItem(id)
      .catch(() => null)
      .then((dismissedRef) => setUndismissedFileRef(dismissedRef === fileRef ? null : fileRef));
  }, [id, fileRef]);

  return {
    isDismissed: undismissedFileRef !== fileRef,
    dismissNotice() {
      setUndismissedFileRef(null);
      // After a storage quota error the notice merely returns.
      getStorage()
        ?.setItem(id, fileRef)
        .catch(() => undefined);
    },
  };
}
