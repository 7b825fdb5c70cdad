import type {
  GroupPage,
  GroupPageInput,
  GroupPictureKind,
} from '@ripieno/core/contracts/groupPages';
import { and, eq, gt } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { groupProfiles, groupVacancies } from '../../db/schema/groupProfiles';
import { groups } from '../../db/schema/groups';
import { performances } from '../../db/schema/performances';
import { FieldError } from '../../errors';
import type { MediaSource } from '../../media/mediaStore';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { deletePictures, storePicture } from '../files/pictures';
import { lockGroup } from '../groups/lockGroup';
import { listParts, resolvePartName } from '../groups/parts';
import { getGroupDate } from '../shared/groupTime';
import { handleGroupListed } from '../works/alerts';
import { readGroupPage } from './readGroupPage';
import { reindexGroup } from './reindexGroup';

const PICTURES = {
  logo: { column: 'logoRef', size: { maxSide: 384 } },
  cover: { column: 'coverRef', size: { maxSide: 1920 } },
} as const;

async function saveProfile({ db }: Context, row: typeof groupProfiles.$inferInsert): Promise<void> {
  await db
    .insert(groupProfiles)
    .values(row)
    .onConflictDoUpdate({ target: groupProfiles.groupId, set: row });
}

async function replaceVacancies(
  transaction: Context,
  groupId: string,
  names: string[],
): Promise<void> {
  const groupParts = await listParts(transaction, groupId);
  const partNames = new Set(names.map((name) => resolvePartName(groupParts, name, 'vacancies')));
  await transaction.db.delete(groupVacancies).where(eq(groupVacancies.groupId, groupId));
  if (partNames.size === 0) return;
  await transaction.db
    .insert(groupVacancies)
    .values([...partNames].map((part) => ({ groupId, part })));
}

/** Past performances keep the region in which they took place. */
async function moveUpcomingPerformances(
  { db, clock }: Context,
  groupId: string,
  region: string,
): Promise<void> {
  await db
    .update(performances)
    .set({ region })
    .where(and(eq(performances.groupId, groupId), gt(performances.date, clock.now())));
}

export async function updateGroupPage(
  context: Context,
  { groupId, timeZone }: Member,
  { intro, region, isPublic, vacancies, ...profile }: Partial<GroupPageInput>,
): Promise<GroupPage> {
  const currentYear = Number(getGroupDate(context.clock.now(), timeZone).slice(0, 4));
  if (profile.foundedYear && profile.foundedYear > currentYear) {
    throw new FieldError('foundedYear', 'The year founded can’t be in the future.');
  }
  await runTransaction(context, async (transaction) => {
    const before = await lockGroup(transaction, groupId);
    await saveProfile(transaction, { groupId, ...profile });
    if (vacancies) await replaceVacancies(transaction, groupId, vacancies);
    await transaction.db
      .update(groups)
      .set({ intro, region, isPublic: isPublic ?? before.isPublic })
      .where(eq(groups.id, groupId));
    if (region) await moveUpcomingPerformances(transaction, groupId, region);
    if (isPublic && !before.isPublic) await handleGroupListed(transaction, groupId);
    await reindexGroup(transaction, groupId);
    await broadcastInvalidation(transaction, { groupId }, ['groups', 'browse']);
  });
  return readGroupPage(context, groupId);
}

/** Points the page at `fileRef`, or at no picture, and deletes the picture that it showed. */
export async function replaceGroupPicture(
  context: Context,
  groupId: string,
  kind: GroupPictureKind,
  fileRef: string | null,
): Promise<void> {
  const { column } = PICTURES[kind];
  const previousRef = await runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const [profile] = await transaction.db
      .select()
      .from(groupProfiles)
      .where(eq(groupProfiles.groupId, groupId));
    await saveProfile(transaction, { groupId, [column]: fileRef });
    await broadcastInvalidation(transaction, { groupId }, ['groups', 'browse', 'notices']);
    return profile?.[column] ?? null;
  });
  await deletePictures(context, [previousRef]);
}

export async function saveGroupPicture(
  context: Context,
  groupId: string,
  kind: GroupPictureKind,
  source: MediaSource,
): Promise<{ fileRef: string }> {
  const picture = await storePicture(context, 'groupPicture', source, PICTURES[kind].size);
  await replaceGroupPicture(context, groupId, kind, picture.fileRef);
  return picture;
}
