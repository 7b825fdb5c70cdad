import type { PastConcertInput } from '@ripieno/core/contracts/history';
import { type Context, type Member, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { FieldError } from '../../errors';
import { lockGroup } from '../groups/lockGroup';
import { handleProgrammePublished } from '../works/alerts';
import {
  getConcertInstant,
  insertPastConcerts,
  loadDuplicateCheck,
  propagateHistoryChange,
} from './historyStorage';

export async function createPastConcert(
  context: Context,
  caller: Member,
  input: PastConcertInput,
): Promise<{ id: string }> {
  if (getConcertInstant(input, caller.timeZone) > context.clock.now()) {
    throw new FieldError('date', 'This concert is still to come. Add it to the schedule instead.');
  }
  return runTransaction(context, async (transaction) => {
    const group = await lockGroup(transaction, caller.groupId);
    const isDuplicate = await loadDuplicateCheck(transaction, caller);
    if (isDuplicate(input))
      throw new FieldError('date', 'This concert is already in your history.');
    const id = getOnlyRow(await insertPastConcerts(transaction, group, [input]));
    await handleProgrammePublished(transaction, id);
    await propagateHistoryChange(transaction, group.id);
    return { id };
  });
}
