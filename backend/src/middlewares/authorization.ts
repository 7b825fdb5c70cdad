import { idSchema } from '@ripieno/core/contracts/common';
import { type Endpoint, getEndpointKey } from '@ripieno/core/contracts/endpoint';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context, Member, UserCaller } from '../context';
import { sessions } from '../db/schema/accounts';
import { groups } from '../db/schema/groups';
import { memberships } from '../db/schema/memberships';
import { NotFoundError, NotMemberError, UnauthorizedError } from '../errors';
import { authenticateToken, hashToken, renewSession } from '../services/accounts/sessions';
import { assertManager, isActiveMemberOf } from '../services/members/access';
import { GROUP_RECORDS } from './groupRecords';

export type ApiRequest = FastifyRequest<{ Params: Record<string, string> }>;
type Authorizer = (request: ApiRequest) => Promise<UserCaller | Member | null>;

function readBearerToken(request: ApiRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** Resolves the session, the addressed record's group and the membership in one query. */
function createMemberAuthorizer(context: Context, endpoint: Endpoint): Authorizer {
  const paramName = /:(\w+)/.exec(endpoint.path)?.[1] ?? '';
  const record = GROUP_RECORDS[paramName];
  if (!record) {
    throw new Error(
      `GROUP_RECORDS lacks the parameter "${paramName}" of ${getEndpointKey(endpoint)}`,
    );
  }
  const ownerGroupId = sql`(select ${record.groupId} from ${record.id.table} where ${record.id} = ${sql.placeholder('recordId')})`;
  const query = context.db
    .select({
      userId: sessions.userId,
      lastUsedAt: sessions.lastUsedAt,
      group: { groupId: groups.id, timeZone: groups.timeZone },
      membership: {
        role: memberships.role,
        part: memberships.part,
        guestPerformanceId: memberships.guestPerformanceId,
      },
    })
    .from(sessions)
    .leftJoin(groups, eq(groups.id, ownerGroupId))
    .leftJoin(
      memberships,
      and(isActiveMemberOf(groups.id), eq(memberships.userId, sessions.userId)),
    )
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare(`authorize_${paramName}`);

  return async (request) => {
    const tokenHash = hashToken(readBearerToken(request));
    const recordId = idSchema.safeParse(request.params[paramName]).data ?? null;
    const [row] = await query.execute({ tokenHash, recordId });
    if (!row) throw new UnauthorizedError();
    await renewSession(context, tokenHash, row.lastUsedAt);
    if (!row.group) throw new NotFoundError(record.name);
    if (!row.membership) throw new NotMemberError();

    const member = { userId: row.userId, ...row.group, ...row.membership };
    if (endpoint.access === 'manager') assertManager(member);
    return member;
  };
}

/** Builds the check for `endpoint.access`. It resolves to the caller or throws a refusal. */
export function createAuthorizer(context: Context, endpoint: Endpoint): Authorizer {
  switch (endpoint.access) {
    case 'public':
      return async (request) =>
        request.headers.authorization ? authenticateToken(context, readBearerToken(request)) : null;
    case 'user':
      return (request) => authenticateToken(context, readBearerToken(request));
    case 'member':
    case 'manager':
      return createMemberAuthorizer(context, endpoint);
  }
}
