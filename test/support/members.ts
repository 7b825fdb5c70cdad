import { endpoints } from '@ripieno/core';
import type { TestGroup, TestUser } from './factories';

/** Ends the membership of `member`. With `member` as the `caller`, they leave the group. */
export function removeMember(
  group: TestGroup,
  member: { id: string },
  caller: TestUser = group.manager,
): Promise<unknown> {
  return caller.call(endpoints.removeMember, { params: { ...group.params, userId: member.id } });
}
