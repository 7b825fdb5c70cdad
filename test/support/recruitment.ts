import { endpoints } from '@ripieno/core';
import type { Application, ApplicationInput, Decision } from '@ripieno/core/contracts/applications';
import type { Notice, NoticeInput } from '@ripieno/core/contracts/notices';
import { getWallDate, shiftDate } from '@ripieno/core/rules/wallClock';
import { createUser, type TestGroup, type TestUser } from './factories';
import type { TestServer } from './testServer';

/** Posts a notice for oboists that is open for a week. */
export function createNotice(
  server: TestServer,
  group: TestGroup,
  input: Partial<NoticeInput> = {},
): Promise<Notice> {
  const deadline = shiftDate(getWallDate(server.clock.now().toISOString()), 7);
  return group.manager.call(endpoints.createNotice, {
    params: group.params,
    body: { kind: 'member', parts: ['Oboe'], description: 'Come and play.', deadline, ...input },
  });
}

export function applyToGroup(
  user: TestUser,
  group: TestGroup,
  input: Partial<ApplicationInput> = {},
): Promise<Application> {
  return user.call(endpoints.createApplication, {
    params: group.params,
    body: { message: 'May I join?', ...input },
  });
}

export function decideApplication(
  group: TestGroup,
  applicationId: string,
  decision: Partial<Decision> = {},
): Promise<Application> {
  return group.manager.call(endpoints.decideApplication, {
    params: { applicationId },
    body: { status: 'accepted', ...decision },
  });
}

/** Creates an oboist who has been accepted as a guest for `eventId`. */
export async function createGuest(
  server: TestServer,
  group: TestGroup,
  eventId: string | null,
): Promise<TestUser> {
  const guest = await createUser(server, { instrument: 'Oboe' });
  const notice = await createNotice(server, group, { kind: 'guest', eventId });
  await decideApplication(group, (await applyToGroup(guest, group, { noticeId: notice.id })).id);
  return guest;
}
