import { endpoints } from '@ripieno/core';
import type { Group, GroupInput, LocaleOptions } from '@ripieno/core/contracts/groups';
import { ApiError } from '../api/errors';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { setActiveGroupId, usePreferencesStore } from '../stores/preferences';
import { useUserId } from '../stores/session';

const NOT_A_MEMBER_ERROR = new ApiError(403, {
  code: 'forbidden',
  message: 'You are not a member of this group.',
});

export function useMyGroups(): Resource<Group[]> {
  return useApiPages(endpoints.listMyGroups, useUserId() ? {} : null, { isStored: true });
}

/** The group that the tabs show; null for a user with no group. */
export function useActiveGroup(): Resource<Group | null> {
  const groups = useMyGroups();
  const activeGroupId = usePreferencesStore((state) => state.activeGroupId);
  const data =
    groups.data && (groups.data.find(({ id }) => id === activeGroupId) ?? groups.data[0] ?? null);
  return { ...groups, data };
}

/** One of the user's own groups. It keeps loading while `groupId` is undefined. */
export function useGroup(groupId: string | undefined): Resource<Group> {
  const groups = useMyGroups();
  const data = groups.data?.find(({ id }) => id === groupId);
  return {
    ...groups,
    data,
    error: groupId && groups.data && !data ? NOT_A_MEMBER_ERROR : groups.error,
  };
}

export function useIsManager(groupId: string | undefined): boolean {
  return useGroup(groupId).data?.role === 'manager';
}

export function useLocaleOptions(): Resource<LocaleOptions> {
  return useApiQuery(endpoints.getLocaleOptions, {});
}

export async function createGroup(body: GroupInput): Promise<Group> {
  const group = await sendWrite(endpoints.createGroup, { body });
  setActiveGroupId(group.id);
  return group;
}
