import { endpoints } from '@ripieno/core';
import type {
  Invitation,
  JoinInput,
  Membership,
  MemberUpdate,
} from '@ripieno/core/contracts/members';
import { callApi } from '../api/client';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages } from '../offline/queries';
import { setActiveGroupId } from '../stores/preferences';
import { useUserId } from '../stores/session';

export function useMembers(groupId: string): Resource<Membership[]> {
  return useApiPages(endpoints.listMembers, { params: { groupId } }, { isStored: true });
}

export function useMyMembership(groupId: string): Resource<Membership> {
  const myUserId = useUserId();
  const members = useMembers(groupId);
  return { ...members, data: members.data?.find(({ userId }) => userId === myUserId) };
}

export function previewInvitation(code: string): Promise<Invitation> {
  return callApi(endpoints.previewInvitation, { body: { code } });
}

export async function joinGroup(body: JoinInput): Promise<void> {
  const { groupId } = await sendWrite(endpoints.joinGroup, { body });
  setActiveGroupId(groupId);
}

export async function removeMember(groupId: string, userId: string): Promise<void> {
  await sendWrite(endpoints.removeMember, { params: { groupId, userId } });
}

export function updateMember(
  groupId: string,
  userId: string,
  body: MemberUpdate,
): Promise<Membership> {
  return sendWrite(endpoints.updateMember, { params: { groupId, userId }, body });
}

export async function handOverGroup(groupId: string, userId: string): Promise<void> {
  await sendWrite(endpoints.handOverGroup, { params: { groupId }, body: { userId } });
}
