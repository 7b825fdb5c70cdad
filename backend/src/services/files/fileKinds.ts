import type { SQL } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import type { StoredFile } from '../../db/schema/files';
import { assertCanReadAvatar, isAvatarInUse } from '../accounts/avatarAccess';
import { assertCanReadGroupPicture, isGroupPictureInUse } from '../browse/groupPictureAccess';
import { assertCanReadPostPhoto, isPostPhotoInUse } from '../community/photoAccess';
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
  groupPicture: {
    assertCanRead: assertCanReadGroupPicture,
    isInUse: isGroupPictureInUse,
    // Not `public`: a shared cache would keep serving the picture of a group that is then unlisted.
    cacheControl: 'private, max-age=86400, immutable',
  },
  avatar: {
    assertCanRead: assertCanReadAvatar,
    isInUse: isAvatarInUse,
    cacheControl: 'private, max-age=86400, immutable',
  },
  // A group's photo must not stay in a shared device's HTTP cache.
  postPhoto: {
    assertCanRead: assertCanReadPostPhoto,
    isInUse: isPostPhotoInUse,
    cacheControl: 'no-store',
  },
};
