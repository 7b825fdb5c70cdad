import type { SQL } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import type { StoredFile } from '../../db/schema/files';
import { assertCanReadScoreFile, isScoreFileInUse } from '../scores/scoreAccess';

interface FileKindRules {
  /** Throws a refusal unless `caller`, which is null when signed out, may download the file. */
  assertCanRead: (context: Context, caller: UserCaller | null, fileId: string) => Promise<void>;
  /** A condition on `files`. The clean-up job deletes the files that fail it. */
  isInUse: SQL;
  cacheControl: string;
}

export const FILE_KINDS: Record<StoredFile['kind'], FileKindRules> = {
  score: {
    assertCanRead: assertCanReadScoreFile,
    isInUse: isScoreFileInUse,
    // The app has its own cache, which it clears at sign-out. An HTTP cache would outlive that.
    cacheControl: 'no-store',
  },
};
