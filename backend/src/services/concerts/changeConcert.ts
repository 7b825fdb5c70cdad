import type { Concert, ConcertItem } from '@ripieno/core/contracts/concerts';
import { PROGRAMME_CHANGE_TOPICS } from '@ripieno/core/contracts/programmes';
import { type Context, type Member, runTransaction } from '../../context';
import { NotFoundError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { reindexGroup } from '../browse/reindexGroup';
import { lockGroup } from '../groups/lockGroup';
import { handleProgrammePublished } from '../works/alerts';
import { getConcert } from './readConcerts';

type ConcertChange = (transaction: Context, concert: Concert) => Promise<void>;

/** Runs `change` under the group's lock, which also orders it against changes to the roster. */
export function runWithLockedConcert(
  context: Context,
  caller: Member,
  performanceId: string,
  change: ConcertChange,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, caller.groupId);
    await change(transaction, await getConcert(transaction, caller, performanceId));
  });
}

/**
 * Invalidates the group's caches. For a published concert, also sends work alerts and reindexes.
 */
export async function propagateConcertChange(
  transaction: Context,
  concert: Concert,
  affectsPublic: boolean,
): Promise<void> {
  const { id, groupId } = concert;
  if (affectsPublic) {
    await handleProgrammePublished(transaction, id);
    await reindexGroup(transaction, groupId);
  }
  await broadcastInvalidation(transaction, { groupId }, [...PROGRAMME_CHANGE_TOPICS]);
}

/** For a change to anything that the public page shows. */
export function changeConcert(
  context: Context,
  caller: Member,
  performanceId: string,
  change: ConcertChange,
): Promise<void> {
  return runWithLockedConcert(context, caller, performanceId, async (transaction, concert) => {
    await change(transaction, concert);
    await propagateConcertChange(transaction, concert, concert.isPublic);
  });
}

export function getConcertItem(concert: Concert, itemId: string): ConcertItem {
  const item = concert.programme.find(({ id }) => id === itemId);
  if (!item) throw new NotFoundError('item in the programme');
  return item;
}
