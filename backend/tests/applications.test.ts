import { endpoints } from '@ripieno/core';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { getEvent, updateEvent } from '@ripieno/test/support/events';
import {
  createEvent,
  createGroup,
  createMember,
  createUser,
} from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import {
  applyToGroup,
  createGuest,
  createNotice,
  decideApplication,
} from '@ripieno/test/support/recruitment';
import { createWork } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
import { requestGuestReviewsJob } from '../src/services/members/guestReview';
import { server } from './server';

let group, applicant;
beforeEach(async () => {
  group = await createGroup(server, { timeZone: 'Asia/Seoul' });
  applicant = await createUser(server, { instrument: 'Oboe' });
});

const withdrawApplication = (application, user = applicant) =>
  user.call(endpoints.withdrawApplication, { params: { applicationId: application.id } });
const listStatuses = async () =>
  (await applicant.call(endpoints.listMyApplications, {})).items.map(({ status }) => status);
const listGroups = async (user) => (await user.call(endpoints.listMyGroups, {})).items;
const listEventTitles = async (user) =>
  (await user.call(endpoints.listEvents, { params: group.params, query: {} })).items.map(
    ({ title }) => title,
  );

describe('applying', () => {
  test('a double tap creates one application', async () => {
    const results = await Promise.allSettled([
      applyToGroup(applicant, group),
      applyToGroup(applicant, group),
    ]);
    expect(results.map((result) => result.reason?.code).sort()).toEqual([
      'already_applied',
      undefined,
    ]);
    expect(await listStatuses()).toEqual(['pending']);
  });

  test('a notice and the group each take one pending application', async () => {
    const notice = await createNotice(server, group);
    await applyToGroup(applicant, group, { noticeId: notice.id });
    await applyToGroup(applicant, group);
    expect(await listStatuses()).toEqual(['pending', 'pending']);
  });

  test('a deadline includes its day in the group’s time zone', async () => {
    const { id: noticeId } = await createNotice(server, group, { deadline: '2027-01-20' });
    server.clock.setTime('2027-01-20T23:59:59+09:00');
    await applyToGroup(applicant, group, { noticeId });
    server.clock.advanceTime({ seconds: 1 });
    await expect(applyToGroup(await createUser(server), group, { noticeId })).rejects.toThrow(
      'The deadline for this notice has passed.',
    );
  });

  test('a closed notice is refused', async () => {
    const { id: noticeId } = await createNotice(server, group);
    await group.manager.call(endpoints.updateNotice, {
      params: { noticeId },
      body: { status: 'closed' },
    });
    await expect(applyToGroup(applicant, group, { noticeId })).rejects.toThrow(
      'This notice has been closed.',
    );
  });

  test('a member cannot apply', async () => {
    await expect(applyToGroup(group.manager, group)).rejects.toMatchObject({
      code: 'already_member',
    });
  });

  test('an unlisted group takes no applications', async () => {
    await expect(
      applyToGroup(applicant, await createGroup(server, { isPublic: false })),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('only the applicant can withdraw', async () => {
    await expect(
      withdrawApplication(await applyToGroup(applicant, group), group.manager),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('joining by code settles pending applications', async () => {
    await applyToGroup(applicant, group);
    await applicant.call(endpoints.joinGroup, { body: { code: group.inviteCode } });
    expect(await listStatuses()).toEqual(['accepted']);
  });
});

describe('deciding', () => {
  test('acceptance creates a membership on the chosen part, even after the deadline', async () => {
    const notice = await createNotice(server, group);
    const application = await applyToGroup(applicant, group, { noticeId: notice.id });
    server.clock.advanceTime({ days: 20 });
    await decideApplication(group, application.id, { part: 'Bassoon' });
    expect(await listGroups(applicant)).toMatchObject([
      { id: group.id, part: 'Bassoon', isGuest: false },
    ]);
  });

  test('a declined applicant receives the reply', async () => {
    const application = await applyToGroup(applicant, group);
    await decideApplication(group, application.id, { status: 'declined', reply: 'Try in autumn.' });
    expect(await listInbox(applicant)).toMatchObject([
      { kind: 'decision', body: 'Try in autumn.' },
    ]);
    expect(await listGroups(applicant)).toEqual([]);
  });

  test('accepting races with withdrawing to one consistent outcome', async () => {
    const application = await applyToGroup(applicant, group);
    const results = await Promise.allSettled([
      decideApplication(group, application.id),
      withdrawApplication(application),
    ]);
    const isAccepted = results[0].status === 'fulfilled';
    expect(results[isAccepted ? 1 : 0].reason).toMatchObject({ status: 409 });
    expect(await listStatuses()).toEqual([isAccepted ? 'accepted' : 'withdrawn']);
    expect(await listGroups(applicant)).toHaveLength(isAccepted ? 1 : 0);
  });
});

describe('a guest application that is settled with another', () => {
  async function applyForOboeChair() {
    const concert = await createConcert(server, group);
    await insertProgrammeItem(server, concert, (await createWork(group)).id, { Oboe: [null] });
    const notice = await createNotice(server, group, { kind: 'guest', eventId: concert.eventId });
    return { concert, application: await applyToGroup(applicant, group, { noticeId: notice.id }) };
  }

  async function getChairHolderId({ params }) {
    const { programme } = await group.manager.call(endpoints.getConcert, { params });
    return programme[0].sections[0].chairs[0].userId;
  }

  test('gives its chair when a manager accepts the general application', async () => {
    const { concert } = await applyForOboeChair();
    await decideApplication(group, (await applyToGroup(applicant, group)).id);
    expect(await getChairHolderId(concert)).toBe(applicant.id);
    expect(await listGroups(applicant)).toMatchObject([{ isGuest: false }]);
  });

  test('gives no chair when the applicant joins by code', async () => {
    const { concert } = await applyForOboeChair();
    await applicant.call(endpoints.joinGroup, { body: { code: group.inviteCode } });
    expect(await getChairHolderId(concert)).toBeNull();
  });

  test('gives no chair in a concert that is over', async () => {
    const { concert } = await applyForOboeChair();
    server.clock.advanceTime({ days: 8 });
    await decideApplication(group, (await applyToGroup(applicant, group)).id);
    expect(await getChairHolderId(concert)).toBeNull();
  });

  test('gives no chair to a guest who is tied to a different concert', async () => {
    const [first, second] = [await applyForOboeChair(), await applyForOboeChair()];
    await decideApplication(group, first.application.id);
    expect(await getChairHolderId(first.concert)).toBe(applicant.id);
    expect(await getChairHolderId(second.concert)).toBeNull();
  });
});

describe('the applicant’s record', () => {
  async function listRecordTitles(profile) {
    const formerGroup = await createGroup(server);
    const player = await createMember(server, formerGroup, { part: 'Oboe', ...profile });
    const work = await createWork(formerGroup);
    for (const title of ['Published', 'Draft']) {
      const concert = await createConcert(server, formerGroup, { title, hoursFromNow: 24 });
      await insertProgrammeItem(server, concert, work.id, { Oboe: [player.id] });
      await formerGroup.manager.call(endpoints.setConcertPublication, {
        params: concert.params,
        body: { isPublic: title === 'Published' },
      });
    }
    server.clock.advanceTime({ days: 2 });
    const params = { applicationId: (await applyToGroup(player, group)).id };
    return (await group.manager.call(endpoints.listApplicantRecord, { params })).items.map(
      ({ title }) => title,
    );
  }

  test('holds only published concerts', async () => {
    expect(await listRecordTitles({})).toEqual(['Published']);
  });

  test('is empty for an applicant who hides their name', async () => {
    expect(await listRecordTitles({ isNamePublic: false })).toEqual([]);
  });
});

describe('guests', () => {
  let concert;
  beforeEach(async () => {
    concert = await createConcert(server, group, { title: 'Concert', hoursFromNow: 72 });
    await createEvent(server, group, { title: 'Dress', performanceId: concert.id });
    await createEvent(server, group, { title: 'Other', hoursFromNow: 200 });
  });

  test('a guest sees only the events of their performance', async () => {
    expect(await listEventTitles(await createGuest(server, group, concert.eventId))).toEqual([
      'Dress',
      'Concert',
    ]);
  });

  test('a guest is called to a concert for chosen people', async () => {
    await updateEvent(group, concert.eventId, {
      audience: 'people',
      audienceUserIds: [group.manager.id],
    });
    const guest = await createGuest(server, group, concert.eventId);
    expect(await getEvent(guest, concert.eventId)).toMatchObject({
      isCalled: true,
      rsvpCounts: { noReply: 2 },
    });
  });

  test('a guest notice without an event gives a whole membership marked as guest', async () => {
    const guest = await createGuest(server, group, null);
    expect(await listGroups(guest)).toMatchObject([{ isGuest: true }]);
    expect(await listEventTitles(guest)).toHaveLength(3);
  });

  test('a guest cannot make themselves a full member', async () => {
    const guest = await createGuest(server, group, concert.eventId);
    const input = { params: { ...group.params, userId: guest.id }, body: { isGuest: false } };
    await expect(guest.call(endpoints.updateMember, input)).rejects.toMatchObject({ status: 403 });
  });

  test('a guest cannot be accepted for a second concert before the first has ended', async () => {
    const guest = await createGuest(server, group, concert.eventId);
    const { eventId } = await createConcert(server, group, { title: 'Second', hoursFromNow: 400 });
    const notice = await createNotice(server, group, { kind: 'guest', eventId });
    const application = await applyToGroup(guest, group, { noticeId: notice.id });
    await expect(decideApplication(group, application.id)).rejects.toMatchObject({
      code: 'guest_engaged',
    });
    expect(await listEventTitles(guest)).toEqual(['Dress', 'Concert']);
  });

  test('a kept guest sees every event', async () => {
    const guest = await createGuest(server, group, concert.eventId);
    await group.manager.call(endpoints.updateMember, {
      params: { ...group.params, userId: guest.id },
      body: { isGuest: false },
    });
    expect(await listEventTitles(guest)).toHaveLength(3);
  });

  test('managers are asked once, after the concert, to keep or release guests', async () => {
    await createGuest(server, group, concert.eventId);
    const requestCounts = [];
    for (const days of [0, 4, 1]) {
      server.clock.advanceTime({ days });
      await requestGuestReviewsJob.run(server.context, null);
      requestCounts.push(
        (await listInbox(group.manager)).filter(({ title }) => title === 'Keep or release 1 guest')
          .length,
      );
    }
    expect(requestCounts).toEqual([0, 1, 1]);
  });

  test('a released guest is told that their time as a guest has ended', async () => {
    const guest = await createGuest(server, group, concert.eventId);
    await group.manager.call(endpoints.removeMember, {
      params: { ...group.params, userId: guest.id },
    });
    expect((await listInbox(guest)).map(({ title }) => title)).toContain(
      'Your time as a guest of Harbour Sinfonia has ended',
    );
  });
});
