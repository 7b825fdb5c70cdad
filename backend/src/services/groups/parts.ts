import type { Part } from '@ripieno/core/contracts/groups';
import { foldText } from '@ripieno/core/rules/text';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { parts } from '../../db/schema/groups';
import { FieldError } from '../../errors';

export function listParts({ db }: Context, groupId: string): Promise<Part[]> {
  return db
    .select({ id: parts.id, name: parts.name, instrument: parts.instrument })
    .from(parts)
    .where(eq(parts.groupId, groupId))
    .orderBy(parts.position);
}

/** Returns the group's own spelling of `name`, or refuses a part that is not on its list. */
export function resolvePartName(groupParts: Part[], name: string, field = 'part'): string {
  const match = groupParts.find((part) => foldText(part.name) === foldText(name));
  if (!match) throw new FieldError(field, `“${name}” is not one of this group’s parts.`);
  return match.name;
}

/** `resolvePartName` for a list, without duplicates. */
export async function resolvePartNames(
  context: Context,
  groupId: string,
  names: string[],
  field: string,
): Promise<string[]> {
  const groupParts = await listParts(context, groupId);
  return [...new Set(names.map((name) => resolvePartName(groupParts, name, field)))];
}
