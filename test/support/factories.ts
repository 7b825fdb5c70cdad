import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '@ripieno/backend/db/queries';
import { users } from '@ripieno/backend/db/schema/accounts';
import { createSession } from '@ripieno/backend/services/accounts/sessions';
import { endpoints } from '@ripieno/core';
import type { Profile } from '@ripieno/core/contracts/accounts';
import type { EditStamp } from '@ripieno/core/contracts/common';
import type {
  EventInput,
  GroupEvent,
  RsvpAnswer,
  RsvpResult,
} from '@ripieno/core/contracts/events';
import type { Group, GroupInput } from '@ripieno/core/contracts/groups';
import { generateName } from '@ripieno/dev-server/demo/names';
import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { eq } from 'drizzle-orm';
import { type ApiClient, createApiClient } from './apiClient';
import type { TestServer } from './testServer';

export interface TestUser extends ApiClient {
  id: string;
  email: string;
  displayName: string;
  token: string;
}

export interface TestGroup extends Group {
  manager: TestUser;
  inviteCode: string;
  /** The path parameters of the group's endpoints. */
  params: { groupId: string };
}

let userCount = 0;

/** Opens a new session for an existing account. */
export async function signInUser({ context, url }: TestServer, email: string): Promise<TestUser> {
  const { id, displayName } = getOnlyRow(
    await context.db.select().from(users).where(eq(users.authSubject, email)),
  );
  const token = await createSession(context, id);
  return { ...createApiClient(url, token), id, email, displayName, token };
}

export async function createUser(
  server: TestServer,
  profile: Partial<Profile> = {},
): Promise<TestUser> {
  const email = `${randomUUID()}@example.org`;
  await server.context.db.insert(users).values({
    authSubject: email,
    displayName: generateName(userCount++),
    createdAt: server.clock.now(),
    ...profile,
  });
  return signInUser(server, email);
}

/** Creates a London orchestra with a new user as its manager. */
export async function createGroup(
  server: TestServer,
  input: Partial<GroupInput> = {},
): Promise<TestGroup> {
  const manager = await createUser(server);
  const group = await manager.call(endpoints.createGroup, {
    body: {
      name: 'Harbour Sinfonia',
      type: 'orchestra',
      region: 'Bristol',
      intro: '',
      timeZone: 'Europe/London',
      currency: 'GBP',
      ...input,
    },
  });
  return { ...group, manager, inviteCode: group.inviteCode ?? '', params: { groupId: group.id } };
}

/** Creates a user who joins `group` by its code, on `profile.part` if given. */
export async function createMember(
  server: TestServer,
  group: TestGroup,
  profile: Partial<Profile> = {},
): Promise<TestUser> {
  const member = await createUser(server, profile);
  await member.call(endpoints.joinGroup, { body: { code: group.inviteCode, part: profile.part } });
  return member;
}

/** Creates a two-hour rehearsal that starts `hoursFromNow` (24 by default) after the test clock. */
export function createEvent(
  server: TestServer,
  group: TestGroup,
  { hoursFromNow = 24, ...input }: Partial<EventInput> & { hoursFromNow?: number } = {},
): Promise<GroupEvent> {
  const startsAt = addHours(startOfMinute(server.clock.now()), hoursFromNow);
  return group.manager.call(endpoints.createEvent, {
    params: group.params,
    body: {
      type: 'rehearsal',
      title: 'Tutti rehearsal',
      venue: 'St Anne’s Hall',
      startsAt: startsAt.toISOString(),
      endsAt: addHours(startsAt, 2).toISOString(),
      ...input,
    },
  });
}

let stampCount = 0;

/** Later stamps have greater clientIds, so they also win while the test clock is frozen. */
export function createEditStamp(server: TestServer): EditStamp {
  return {
    clientId: `${String(stampCount++).padStart(8, '0')}-${randomUUID()}`,
    editedAt: server.clock.now().toISOString(),
  };
}

export function saveRsvp(
  server: TestServer,
  user: TestUser,
  eventId: string,
  answer: RsvpAnswer,
): Promise<RsvpResult> {
  return user.call(endpoints.saveRsvp, {
    params: { eventId },
    body: { answer, ...createEditStamp(server) },
  });
}

export function readSignInCode(server: TestServer, address: string): string {
  const code = server.outbox.listMessages(address)[0]?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`The outbox holds no sign-in code for ${address}`);
  return code;
}
