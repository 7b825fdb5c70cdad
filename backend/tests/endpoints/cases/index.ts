import { endpoints } from '@ripieno/core';
import type { Endpoint, UntypedInput } from '@ripieno/core/contracts/endpoint';
import type { CallerKind, EndpointCase, EndpointCases, Statuses } from '../endpointCase';
import type { Fixture } from '../fixture';
import { ACCOUNT_CASES } from './account';
import { COMMUNITY_CASES } from './community';
import { CONCERT_CASES } from './concerts';
import { DIRECTORY_CASES } from './directory';
import { GROUP_CASES } from './groups';
import { LIBRARY_CASES } from './library';
import { SCHEDULE_CASES } from './schedule';

const CASES_BY_NAME: EndpointCases = {
  ...ACCOUNT_CASES,
  ...COMMUNITY_CASES,
  ...CONCERT_CASES,
  ...DIRECTORY_CASES,
  ...GROUP_CASES,
  ...LIBRARY_CASES,
  ...SCHEDULE_CASES,
};

interface NamedCase {
  name: string;
  endpoint: Endpoint;
  expectedStatuses: Statuses;
  /** Those of the member, the manager and the visitor whose valid request succeeds. */
  allowedCallers: CallerKind[];
  buildInput: (fixture: Fixture) => UntypedInput;
}

export const ENDPOINT_CASES = Object.entries(CASES_BY_NAME).map(
  ([name, [expectedStatuses, buildInput = () => ({})]]: [string, EndpointCase]): NamedCase => ({
    name,
    endpoint: endpoints[name],
    expectedStatuses,
    allowedCallers: (['member', 'manager', 'visitor'] as const).filter(
      (kind) => expectedStatuses[kind] === 200,
    ),
    buildInput,
  }),
);
