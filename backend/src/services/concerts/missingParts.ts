import type { Part } from '@ripieno/core/contracts/groups';
import { foldText } from '@ripieno/core/rules/text';
import type { Context } from '../../context';
import { createPart } from '../groups/editParts';
import { listParts } from '../groups/parts';

/** Adds those of `names` that the group's part list lacks, and returns the whole list. */
export async function addMissingParts(
  transaction: Context,
  groupId: string,
  names: string[],
): Promise<Part[]> {
  const knownNames = new Set(
    (await listParts(transaction, groupId)).map(({ name }) => foldText(name)),
  );
  for (const name of names) {
    if (!knownNames.has(foldText(name))) await createPart(transaction, groupId, { name });
    knownNames.add(foldText(name));
  }
  return listParts(transaction, groupId);
}
