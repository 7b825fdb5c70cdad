import { endpoints } from '@ripieno/core';
import type {
  GroupPage,
  GroupPageInput,
  GroupPictureKind,
} from '@ripieno/core/contracts/groupPages';
import type {
  PerformanceQuery,
  PerformanceSummary,
  PublicPerformance,
} from '@ripieno/core/contracts/publicPerformances';
import type { GroupFacet, GroupQuery, GroupResult } from '@ripieno/core/contracts/search';
import { shareDownload } from '../api/shareDownload';
import type { PickedFile } from '../api/upload';
import { sendUpload, sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { invalidateTopics } from '../offline/queryClient';

const SEARCH_OPTIONS = { keepsPreviousData: true };

/** A null `query` searches nothing. */
export function useGroupSearch(query: GroupQuery | null): Resource<GroupResult[]> {
  return useApiPages(endpoints.searchGroups, query && { query }, SEARCH_OPTIONS);
}

export function useGroupFacets(query: GroupQuery | null): Resource<GroupFacet[]> {
  return useApiPages(endpoints.listGroupFacets, query && { query }, SEARCH_OPTIONS);
}

export function usePerformanceSearch(query: PerformanceQuery): Resource<PerformanceSummary[]> {
  return useApiPages(endpoints.searchPerformances, { query }, SEARCH_OPTIONS);
}

export function useGroupPerformances(
  groupId: string,
  query: PerformanceQuery,
): Resource<PerformanceSummary[]> {
  return useApiPages(
    endpoints.searchGroupPerformances,
    { params: { groupId }, query },
    SEARCH_OPTIONS,
  );
}

export function useGroupPage(groupId: string): Resource<GroupPage> {
  return useApiQuery(endpoints.getGroupPage, { params: { groupId } });
}

export function usePerformance(performanceId: string): Resource<PublicPerformance> {
  return useApiQuery(endpoints.getPerformance, { params: { performanceId } });
}

/** Refetches every part of a group's page, which is read by several queries. */
export function refreshBrowse(): Promise<void> {
  return invalidateTopics(['browse', 'notices']);
}

export function updateGroupPage(
  groupId: string,
  body: Partial<GroupPageInput>,
): Promise<GroupPage> {
  return sendWrite(endpoints.updateGroupPage, { params: { groupId }, body });
}

/** A null `picture` removes the current one. */
export async function saveGroupPicture(
  groupId: string,
  kind: GroupPictureKind,
  picture: PickedFile | null,
): Promise<void> {
  const input = { params: { groupId, kind } };
  if (picture) await sendUpload(endpoints.saveGroupPicture, input, picture);
  else await sendWrite(endpoints.deleteGroupPicture, input);
}

export function shareCalendarEntry({ id, title }: PublicPerformance): Promise<void> {
  return shareDownload(
    endpoints.getPerformanceCalendar,
    { params: { performanceId: id } },
    `${title}.ics`,
  );
}
