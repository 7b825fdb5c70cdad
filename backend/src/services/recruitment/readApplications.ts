import type { Application } from '@ripieno/core/contracts/applications';
import type { Page } from '@ripieno/core/contracts/common';
import type { PerformanceRecordEntry } from '@ripieno/core/contracts/performers';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { groups, parts } from '../../db/schema/groups';
import { applications, notices } from '../../db/schema/recruitment';
import { performanceSearch } from '../../db/schema/search';
import { NotFoundError } from '../../errors';
import { getUser } from '../accounts/profile';
import { listPerformanceRecord } from '../concerts/performanceRecord';
import { formatGroupTime } from '../shared/groupTime';
import { buildSinglePage } from '../shared/pagination';

async function listApplications(
  { db }: Context,
  condition: SQL | undefined,
): Promise<Page<Application>> {
  const rows = await db
    .select({
      application: applications,
      groupName: groups.name,
      timeZone: groups.timeZone,
      displayName: users.displayName,
      instrument: users.instrument,
      part: parts.name,
      kind: notices.kind,
    })
    .from(applications)
    .innerJoin(groups, eq(groups.id, applications.groupId))
    .innerJoin(users, eq(users.id, applications.userId))
    .leftJoin(parts, eq(parts.id, applications.partId))
    .leftJoin(notices, eq(notices.id, applications.noticeId))
    .where(condition)
    .orderBy(desc(applications.createdAt));
  return buildSinglePage(
    rows.map(({ application, timeZone, kind, ...names }) => ({
      ...application,
      ...names,
      kind: kind ?? 'member',
      createdAt: formatGroupTime(application.createdAt, timeZone),
    })),
  );
}

export function listMyApplications(context: Context, userId: string): Promise<Page<Application>> {
  return listApplications(context, eq(applications.userId, userId));
}

export function listPendingApplications(
  context: Context,
  groupId: string,
): Promise<Page<Application>> {
  return listApplications(
    context,
    and(eq(applications.groupId, groupId), eq(applications.status, 'pending')),
  );
}

export async function getApplication(
  context: Context,
  applicationId: string,
): Promise<Application> {
  const [application] = (await listApplications(context, eq(applications.id, applicationId))).items;
  if (!application) throw new NotFoundError('application');
  return application;
}

/** Only what a printed programme would show: published concerts, unless the applicant hides their name. */
export async function listApplicantRecord(
  context: Context,
  applicationId: string,
): Promise<Page<PerformanceRecordEntry>> {
  const { userId, status } = await getApplication(context, applicationId);
  const { isNamePublic } = await getUser(context, userId);
  if (status !== 'pending' || !isNamePublic) return buildSinglePage([]);

  const { items } = await listPerformanceRecord(context, userId);
  const publicRows = await context.db
    .select({ id: performanceSearch.performanceId })
    .from(performanceSearch)
    .where(
      and(
        performanceSearch.isListed,
        equalsAny(
          performanceSearch.performanceId,
          items.map((item) => item.performanceId),
        ),
      ),
    );
  const publicIds = new Set(publicRows.map(({ id }) => id));
  return buildSinglePage(
    items
      .filter((item) => publicIds.has(item.performanceId))
      .map((item) => ({ ...item, access: 'public' })),
  );
}
