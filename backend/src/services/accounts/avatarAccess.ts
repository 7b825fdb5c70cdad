import { sql } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import { users } from '../../db/schema/accounts';
import { files } from '../../db/schema/files';
import { UnauthorizedError } from '../../errors';

export const isAvatarInUse = sql`exists (select from ${users} where ${users.avatarRef} = ${files.id})`;

/** A profile photo appears beside posts, which every signed-in user can read. */
export function assertCanReadAvatar(_context: Context, caller: UserCaller | null): Promise<void> {
  return caller ? Promise.resolve() : Promise.reject(new UnauthorizedError());
}
