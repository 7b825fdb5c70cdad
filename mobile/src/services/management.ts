import { endpoints } from '@ripieno/core';
import type { Group } from '@ripieno/core/contracts/groups';
import type { GroupSettings, ManagerSummary } from '@ripieno/core/contracts/management';
import { shareDownload } from '../api/shareDownload';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiQuery } from '../offline/queries';

export function useManagerSummary(groupId: string): Resource<ManagerSummary> {
  return useApiQuery(endpoints.getManagerSummary, { params: { groupId } }, { isStored: true });
}

export function updateGroupSettings(groupId: string, body: GroupSettings): Promise<Group> {
  return sendWrite(endpoints.updateGroupSettings, { params: { groupId }, body });
}

export async function dissolveGroup(groupId: string): Promise<void> {
  await sendWrite(endpoints.dissolveGroup, { params: { groupId } });
}

export function regenerateInviteCode(groupId: string): Promise<Group> {
  return sendWrite(endpoints.regenerateInviteCode, { params: { groupId } });
}

export function shareInvitePoster({ id, name }: Group): Promise<void> {
  return shareDownload(
    endpoints.downloadInvitePoster,
    { params: { groupId: id } },
    `Join ${name}.pdf`,
  );
}
