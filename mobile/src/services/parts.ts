import { endpoints } from '@ripieno/core';
import type { Part } from '@ripieno/core/contracts/groups';
import type { PartInput } from '@ripieno/core/contracts/parts';
import { sendWrite } from '../offline/directWrites';

export function createPart(groupId: string, body: PartInput): Promise<Part> {
  return sendWrite(endpoints.createPart, { params: { groupId }, body });
}

export function updatePart(groupId: string, partId: string, body: PartInput): Promise<Part> {
  return sendWrite(endpoints.updatePart, { params: { groupId, partId }, body });
}

export async function deletePart(
  groupId: string,
  partId: string,
  replacementId: string | undefined,
): Promise<void> {
  await sendWrite(endpoints.deletePart, { params: { groupId, partId }, query: { replacementId } });
}

export async function reorderParts(groupId: string, parts: Part[]): Promise<void> {
  await sendWrite(endpoints.reorderParts, {
    params: { groupId },
    body: { partIds: parts.map(({ id }) => id) },
  });
}
