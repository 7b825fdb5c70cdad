import { and, eq, sql } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import { posts } from '../../db/schema/community';
import { files } from '../../db/schema/files';
import { NotFoundError, UnauthorizedError } from '../../errors';
import { listReportedContent } from './reports';
import { canReadPost } from './visibility';

export const isPostPhotoInUse = sql`exists (select from ${posts} where ${posts.photoRef} = ${files.id})`;

export async function assertCanReadPostPhoto(
  context: Context,
  caller: UserCaller | null,
  fileId: string,
): Promise<void> {
  if (!caller) throw new UnauthorizedError();
  const hasPhoto = eq(posts.photoRef, fileId);
  if ((await context.db.$count(posts, and(hasPhoto, canReadPost(caller.userId)))) > 0) return;
  const { items } = await listReportedContent(context, caller.userId, hasPhoto);
  if (!items.some(({ photoRef }) => photoRef === fileId)) throw new NotFoundError('file');
}
