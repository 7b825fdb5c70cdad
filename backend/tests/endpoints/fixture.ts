import { endpoints } from '@ripieno/core';
import { sendAnnouncement } from '@ripieno/test/support/announcements';
import { saveMarks } from '@ripieno/test/support/attendance';
import { createComment, createPhoto, createPost } from '@ripieno/test/support/community';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { createBill } from '@ripieno/test/support/dues';
import { updateEvent } from '@ripieno/test/support/events';
import {
  createEvent,
  createGroup,
  createMember,
  createUser,
  readSignInCode,
  type TestGroup,
  type TestUser,
} from '@ripieno/test/support/factories';
import { applyToGroup, createGuest, createNotice } from '@ripieno/test/support/recruitment';
import { uploadScore } from '@ripieno/test/support/scores';
import type { TestServer } from '@ripieno/test/support/testServer';
import { createWork, findWork, publishConcert } from '@ripieno/test/support/works';
import { createUnsubscribeToken } from '../../src/services/inbox/settings';

export const FIXTURE_TIME = '2027-01-11T12:00:00Z';

async function createMusicRecords(server: TestServer, group: TestGroup, member: TestUser) {
  const work = await createWork(group);
  const catalogueWork = await findWork(server, 'dvorak 9');
  const draftConcert = await createConcert(server, group);
  const pastConcert = await group.manager.call(endpoints.createPastConcert, {
    params: group.params,
    body: { title: 'Carols', date: '2019-12-14' },
  });
  return {
    work,
    catalogueWork,
    unusedWork: await createWork(group),
    score: await uploadScore(group, { workId: work.id, pageCount: 1 }),
    draftConcert,
    itemId: await insertProgrammeItem(server, draftConcert, work.id, {
      'Violin I': [member.id, null],
    }),
    publicConcert: await publishConcert(server, group, [catalogueWork]),
    pastConcert: { params: { performanceId: pastConcert.id } },
  };
}

/** A group post and a comment by `author`. `reporter` has reported both. */
async function createCommunityRecords(group: TestGroup, author: TestUser, reporter: TestUser) {
  const { id: postId, photoRef } = await createPost(author, {
    groupId: group.id,
    file: await createPhoto(),
  });
  await createComment(author, postId);
  const { items } = await author.call(endpoints.listComments, { params: { postId }, query: {} });
  const commentId = items[0].id;
  await reporter.call(endpoints.reportContent, { body: { postId } });
  await reporter.call(endpoints.reportContent, { body: { postId, commentId } });
  return { postId, commentId, photoRef };
}

async function createAccountRecords(server: TestServer, user: TestUser) {
  await server.anonymous.call(endpoints.sendSignInCode, { body: { email: user.email } });
  const feed = await user.call(endpoints.createCalendarFeed, {});
  const { avatarRef } = await user.call(endpoints.uploadAvatar, { file: await createPhoto() });
  return {
    avatarRef,
    signInCode: readSignInCode(server, user.email),
    feedToken: new URL(feed.url).searchParams.get('token'),
    unsubscribeToken: createUnsubscribeToken(server.context, user.id),
    absence: await user.call(endpoints.createAbsence, {
      body: { startsOn: '2027-08-01', endsOn: '2027-08-14' },
    }),
  };
}

/**
 * A listed group with one record of every kind. Personal records belong to `member`, and the
 * application to `visitor`. `guest` is tied to `publicConcert`, to which no other record belongs.
 */
export async function createFixture(server: TestServer) {
  server.clock.setTime(FIXTURE_TIME);
  const group = await createGroup(server);
  const { manager, params } = group;
  const member = await createMember(server, group, { part: 'Violin I', isNamePublic: true });
  const secondMember = await createMember(server, group, { part: 'Violin I' });
  const removedMember = await createMember(server, group, { part: 'Violin I' });
  const visitor = await createUser(server, { isNamePublic: true });
  const music = await createMusicRecords(server, group, member);
  // Later today, so that answers are open and its marks count in the statistics.
  const rehearsal = await createEvent(server, group, {
    hoursFromNow: 6,
    performanceId: music.draftConcert.id,
  });
  await saveMarks(server, group, rehearsal.id, { [member.id]: 'absent' });
  const announcement = await sendAnnouncement(group, { parts: ['Violin I'] });
  await manager.call(endpoints.removeMember, { params: { ...params, userId: removedMember.id } });
  const cancelledRehearsal = await createEvent(server, group);
  await updateEvent(group, cancelledRehearsal.id, { isCancelled: true });
  const [charge] = await createBill(server, group, [member]);
  const logo = await manager.call(endpoints.saveGroupPicture, {
    params: { ...params, kind: 'logo' },
    file: await createPhoto(),
  });
  return {
    group,
    params,
    manager,
    member,
    secondMember,
    removedMember,
    visitor,
    guest: await createGuest(server, group, music.publicConcert.eventId),
    eventId: rehearsal.id,
    cancelledEventId: cancelledRehearsal.id,
    announcementId: announcement.id,
    applicationId: (await applyToGroup(visitor, group)).id,
    noticeId: (await createNotice(server, group, { eventId: rehearsal.id })).id,
    unusedPartId: (await manager.call(endpoints.createPart, { params, body: { name: 'Lute' } })).id,
    logoRef: logo.fileRef,
    charge,
    ...music,
    ...(await createCommunityRecords(group, member, secondMember)),
    ...(await createAccountRecords(server, member)),
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
