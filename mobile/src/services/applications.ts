import { endpoints } from '@ripieno/core';
import type { Application, ApplicationInput, Decision } from '@ripieno/core/contracts/applications';
import type { Invitation } from '@ripieno/core/contracts/members';
import type { PerformanceRecordEntry } from '@ripieno/core/contracts/performers';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { useUserId } from '../stores/session';

export function useApplicationOptions(groupId: string): Resource<Invitation> {
  return useApiQuery(endpoints.getApplicationOptions, { params: { groupId } });
}

export function useMyApplications(): Resource<Application[]> {
  return useApiPages(endpoints.listMyApplications, useUserId() ? {} : null);
}

/** The status of the user's latest application to a notice or, for a null `noticeId`, to the group. */
export function useApplicationStatus(
  groupId: string,
  noticeId: string | null,
): Application['status'] | undefined {
  return useMyApplications().data?.find(
    (application) => application.groupId === groupId && application.noticeId === noticeId,
  )?.status;
}

export function usePendingApplications(groupId: string): Resource<Application[]> {
  return useApiPages(endpoints.listPendingApplications, { params: { groupId } });
}

export function useApplicantRecord(applicationId: string): Resource<PerformanceRecordEntry[]> {
  return useApiPages(endpoints.listApplicantRecord, { params: { applicationId } });
}

export function createApplication(groupId: string, body: ApplicationInput): Promise<Application> {
  return sendWrite(endpoints.createApplication, { params: { groupId }, body });
}

export async function withdrawApplication(applicationId: string): Promise<void> {
  await sendWrite(endpoints.withdrawApplication, { params: { applicationId } });
}

export function decideApplication(applicationId: string, body: Decision): Promise<Application> {
  return sendWrite(endpoints.decideApplication, { params: { applicationId }, body });
}
