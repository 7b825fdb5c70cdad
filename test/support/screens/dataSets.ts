import { getOnlyRow } from '@ripieno/backend/db/queries';
import { createUnsubscribeToken } from '@ripieno/backend/services/inbox/settings';
import { seedDemoOnce } from '@ripieno/dev-server/demo/index';
import { DEMO_LOGINS } from '@ripieno/dev-server/demo/logins';
import { sql } from 'drizzle-orm';
import { createConcert } from '../concerts';
import { endpoints } from '@ripieno/core';
import {
  createEvent,
  createGroup,
  createMember,
  createUser,
  signInUser,
  type TestGroup,
  type TestUser,
} from '../factories';
import type { TestServer } from '../testServer';
import { findWork } from '../works';
import type { Login } from './screenList';

export interface DataSet {
  users: Partial<Record<Login, TestUser>>;
  /** The values for the paths of `SCREENS_BY_LOGIN`. A screen that lacks one is not visited. */
  parameters: Record<string, string>;
  /** The routes that show no segments with this data. */
  routesWithoutTabs: string[];
}

async function seedDemoData(server: TestServer): Promise<DataSet> {
  await seedDemoOnce(server.context);
  const manager = await signInUser(server, DEMO_LOGINS.manager.email);
  const member = await signInUser(server, DEMO_LOGINS.member.email);
  const visitor = await signInUser(server, DEMO_LOGINS.visitor.email);
  // A cross join, so that a record missing from the demo is an error instead of a skipped screen.
  const { rows } = await server.context.db.execute<Record<string, string>>(sql`
    select * from
      (select id as "groupId", id as "publicGroupId", id as "workGroupId" from groups
        where name = 'Riverside Symphony') as orchestra,
      lateral (select id as "eventId" from events
        where group_id = "groupId" and starts_at > now() order by starts_at limit 1) as next_event,
      lateral (select id as "pastEventId" from events
        where group_id = "groupId" and id in (select event_id from attendance)
        order by starts_at desc limit 1) as past_event,
      lateral (select performance_id as "performanceId" from events
        where group_id = "groupId" and type = 'performance' and starts_at > now()
        order by starts_at limit 1) as next_concert,
      lateral (select id as "pastPerformanceId" from performances
        where group_id = "groupId" and is_public and date < current_date
        order by date desc limit 1) as past_concert,
      lateral (select id as "workId", composer_id as "composerId" from works
        where catalog_no = 'Op. 95'
          and id in (select work_id from repertoire where group_id = "groupId")) as symphony,
      lateral (select id as "duesItemId" from dues_items
        where group_id = "groupId" order by due_date desc limit 1) as bill,
      lateral (select id as "announcementId" from announcements
        where group_id = "groupId" order by sent_at desc limit 1) as announcement,
      lateral (select id as "noticeId" from notices where group_id = "groupId" limit 1) as notice,
      (select part_score_id as "partScoreId" from annotations limit 1) as marked_score,
      (select id as "postId", photo_ref as "photoRef" from posts
        where photo_ref is not null limit 1) as post`);
  return {
    users: { manager, member, visitor },
    parameters: {
      ...getOnlyRow(rows),
      memberId: member.id,
      unsubscribeToken: createUnsubscribeToken(server.context, visitor.id),
    },
    routesWithoutTabs: [],
  };
}

async function createSecondGroup({ manager, ...first }: TestGroup): Promise<TestGroup> {
  const { type, region, intro, timeZone, currency } = first;
  const group = await manager.call(endpoints.createGroup, {
    body: { name: 'Westbury Chamber Orchestra', type, region, intro, timeZone, currency },
  });
  return { ...group, manager, inviteCode: group.inviteCode ?? '', params: { groupId: group.id } };
}

/**
 * The active group has no records. Screens that show one record get a newly created one, from a
 * second group of the same two people.
 */
async function seedEmptyData(server: TestServer): Promise<DataSet> {
  const group = await createGroup(server);
  const member = await createMember(server, group);
  const secondGroup = await createSecondGroup(group);
  await member.call(endpoints.joinGroup, { body: { code: secondGroup.inviteCode } });
  const work = await findWork(server, 'dvorak 9');
  await group.manager.call(endpoints.addRepertoireWork, {
    params: secondGroup.params,
    body: { workId: work.id },
  });
  return {
    users: { manager: group.manager, member, visitor: await createUser(server) },
    parameters: {
      groupId: group.id,
      memberId: member.id,
      workGroupId: secondGroup.id,
      workId: work.id,
      eventId: (await createEvent(server, secondGroup)).id,
      pastEventId: (await createEvent(server, secondGroup, { hoursFromNow: -1 })).id,
      performanceId: (await createConcert(server, secondGroup)).id,
    },
    routesWithoutTabs: ['DuesAdmin'],
  };
}

export const DATA_SET_SEEDERS = { demo: seedDemoData, empty: seedEmptyData };
