import { endpoints } from '@ripieno/core';
import type {
  BlockedUser,
  Report,
  ReportedContent,
  Review,
} from '@ripieno/core/contracts/moderation';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages } from '../offline/queries';

export function useReportedContent(): Resource<ReportedContent[]> {
  return useApiPages(endpoints.listReportedContent, {});
}

export function useBlockedUsers(): Resource<BlockedUser[]> {
  return useApiPages(endpoints.listBlockedUsers, {});
}

export async function reportContent(body: Report): Promise<void> {
  await sendWrite(endpoints.reportContent, { body });
}

export async function reviewContent(body: Review): Promise<void> {
  await sendWrite(endpoints.reviewContent, { body });
}

export async function setUserBlocked(userId: string, isBlocked: boolean): Promise<void> {
  await sendWrite(endpoints.setUserBlocked, { params: { userId }, body: { isBlocked } });
}
