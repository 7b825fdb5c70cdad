import type { endpoints } from '@ripieno/core';
import type { Endpoint, EndpointInput } from '@ripieno/core/contracts/endpoint';
import { createPhoto } from '@ripieno/test/support/community';
import { type Fixture, FIXTURE_TIME } from './fixture';

/** The expected HTTP status for each kind of caller. */
export interface Statuses {
  member: number;
  manager: number;
  visitor: number;
  guest: number;
  removedMember: number;
  otherManager: number;
  signedOut: number;
}

export type CallerKind = keyof Statuses;

export function repeatStatus(status: number): Statuses {
  return {
    member: status,
    manager: status,
    visitor: status,
    guest: status,
    removedMember: status,
    otherManager: status,
    signedOut: status,
  };
}

export const EVERYONE = repeatStatus(200);
export const SIGNED_IN: Statuses = { ...EVERYONE, signedOut: 401 };
export const FORBIDDEN: Statuses = { ...repeatStatus(403), signedOut: 401 };
export const HIDDEN: Statuses = { ...repeatStatus(404), signedOut: 401 };
export const MANAGERS: Statuses = { ...FORBIDDEN, manager: 200 };
export const MEMBERS_AND_GUESTS: Statuses = { ...MANAGERS, member: 200, guest: 200 };
/** For a record outside the guest's performance. */
export const FULL_MEMBERS: Statuses = { ...MEMBERS_AND_GUESTS, guest: 404 };
export const HIDDEN_OUTSIDE_GROUP: Statuses = { ...HIDDEN, manager: 200, member: 200, guest: 200 };

export const CLIENT_ID = { clientId: 'operation-1' };
export const EDIT_STAMP = { ...CLIENT_ID, editedAt: FIXTURE_TIME };
export const PHOTO = await createPhoto();

/** The statuses are stated here, not derived, so that they check the endpoint's declared `access`. */
export type EndpointCase<E extends Endpoint = Endpoint> = [
  expectedStatuses: Statuses,
  buildValidInput?: (fixture: Fixture) => Partial<EndpointInput<E>> & { file?: File },
];

export type EndpointCases = {
  [Name in keyof typeof endpoints]?: EndpointCase<(typeof endpoints)[Name]>;
};

export function buildGroupInput({ params }: Fixture): { params: { groupId: string } } {
  return { params };
}
