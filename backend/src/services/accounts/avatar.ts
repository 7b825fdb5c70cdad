import type { User } from '@ripieno/core/contracts/accounts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import type { MediaSource } from '../../media/mediaStore';
import { deletePictures, storePicture } from '../files/pictures';
import { broadcastProfileChange, getUser } from './profile';

const AVATAR_SIZE = { maxSide: 384, isSquare: true };

/** A null `source` removes the photo. */
export async function setAvatar(
  context: Context,
  userId: string,
  source: MediaSource | null,
): Promise<User> {
  const avatarRef = source && (await storePicture(context, 'avatar', source, AVATAR_SIZE)).fileRef;
  const user = await getUser(context, userId);
  await context.db.update(users).set({ avatarRef }).where(eq(users.id, userId));
  await broadcastProfileChange(context, userId);
  await deletePictures(context, [user.avatarRef]);
  return { ...user, avatarRef };
}
