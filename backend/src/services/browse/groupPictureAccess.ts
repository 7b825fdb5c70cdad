import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import { files } from '../../db/schema/files';
import { groupProfiles } from '../../db/schema/groupProfiles';
import { groups } from '../../db/schema/groups';
import { NotFoundError } from '../../errors';
import { isGroupVisibleTo } from './visibility';

function showsPicture(fileId: SQLWrapper | string): SQL {
  return sql`(${groupProfiles.logoRef} = ${fileId} or ${groupProfiles.coverRef} = ${fileId})`;
}

export const isGroupPictureInUse = sql`exists (select from ${groupProfiles} where ${showsPicture(files.id)})`;

export async function assertCanReadGroupPicture(
  { db }: Context,
  caller: UserCaller | null,
  fileId: string,
): Promise<void> {
  const [group] = await db
    .select({ id: groups.id })
    .from(groupProfiles)
    .innerJoin(groups, eq(groups.id, groupProfiles.groupId))
    .where(and(showsPicture(fileId), isGroupVisibleTo(caller)));
  if (!group) throw new NotFoundError('file');
}
