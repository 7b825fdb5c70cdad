import { endpoints, parseInstrumentation } from '@ripieno/core';
import { buildLineup } from '@ripieno/core/music/lineup';
import { planSections } from '@ripieno/core/music/sectionPlans';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { createGroup, createMember, createUser, saveRsvp } from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import { openSocket } from '@ripieno/test/support/socketClient';
import { createWork } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
import { assignGuestToChair } from '../src/services/concerts/membershipChairs';
import { server } from './server';

let group, concert, ann, bo;
beforeEach(async () => {
  group = await createGroup(server);
  ann = await createMember(server, group, { displayName: 'Ann', part: 'Oboe' });
  bo = await createMember(server, group, { displayName: 'Bo', part: 'Oboe' });
  concert = await createConcert(server, group);
});

const callAsManager = (endpoint, body) =>
  group.manager.call(endpoint, { params: concert.params, body });
const getConcert = () => callAsManager(endpoints.getConcert);
const insertWork = async (holdersByPart) =>
  insertProgrammeItem(server, concert, (await createWork(group)).id, holdersByPart);
const saveShorthand = (itemId, text, options) =>
  callAsManager(endpoints.saveInstrumentation, {
    itemIds: [itemId],
    text,
    sections: planSections(parseInstrumentation(text), group.parts),
    ...options,
  });

/** The user ids in a part's chairs, for each work. */
async function listHolders(part) {
  const { programme } = await getConcert();
  return programme.map(({ sections }) =>
    sections.find((section) => section.part === part)?.chairs.map(({ userId }) => userId),
  );
}

describe('instrumentation', () => {
  async function addRepertoireWork(instrumentation) {
    await callAsManager(endpoints.addProgrammeItem, {
      workId: (await createWork(group, { instrumentation })).id,
    });
    return (await getConcert()).programme[0];
  }

  test('a work brings the chairs of its repertoire entry', async () => {
    expect((await addRepertoireWork('2 ob (II=corA)')).sections).toMatchObject([
      { part: 'Oboe', chairs: [{ doublings: [] }, { doublings: ['Cor anglais'] }] },
    ]);
  });

  test('doubtful shorthand makes no chairs, and is offered for review', async () => {
    expect(await addRepertoireWork('2 ob, theremin')).toMatchObject({
      sections: [],
      instrumentation: '2 ob, theremin',
    });
  });

  test('an unsized string section has a chair for each player who has not said no', async () => {
    await createMember(server, group, { part: 'Viola' });
    await createMember(server, group, { part: 'Viola' });
    await saveRsvp(
      server,
      await createMember(server, group, { part: 'Viola' }),
      concert.eventId,
      'no',
    );
    await saveShorthand(await insertWork(), 'str');
    expect(await listHolders('Viola')).toEqual([[null, null]]);
  });

  test('players keep the chairs that remain', async () => {
    await saveShorthand(await insertWork({ Oboe: [bo.id, ann.id] }), 'ob, hn');
    expect(await listHolders('Oboe')).toEqual([[bo.id]]);
  });

  test('a part that the group lacks is refused', async () => {
    await expect(saveShorthand(await insertWork(), 'asax')).rejects.toMatchObject({
      fields: { sections: expect.stringContaining('Saxophone') },
    });
  });

  test('a part that the group lacks is added on request', async () => {
    await saveShorthand(await insertWork(), 'asax', { addsMissingParts: true });
    expect(await listHolders('Saxophone')).toEqual([[null]]);
  });

  test('a part listed twice is refused', async () => {
    const [section] = planSections(parseInstrumentation('ob'), group.parts);
    await expect(
      saveShorthand(await insertWork(), '', { sections: [section, { ...section, part: 'oboe' }] }),
    ).rejects.toMatchObject({ status: 422 });
  });

  test('an interval takes no chairs', async () => {
    await expect(
      saveShorthand(await insertProgrammeItem(server, concert, null), 'ob'),
    ).rejects.toMatchObject({ code: 'not_a_work' });
  });

  test('a repertoire entry without shorthand keeps the text', async () => {
    await saveShorthand(await insertWork(), '2 ob');
    expect(
      (await group.manager.call(endpoints.listRepertoire, { params: group.params })).items,
    ).toMatchObject([{ instrumentation: '2 ob' }]);
  });
});

describe('filling from the roster', () => {
  test('assigns by part in every work', async () => {
    await insertWork({ Oboe: [null] });
    await insertWork({ Oboe: [null, null, null] });
    await callAsManager(endpoints.fillChairs, {});
    expect(await listHolders('Oboe')).toEqual([[ann.id], [ann.id, bo.id, null]]);
  });

  test('skips those who said no', async () => {
    await insertWork({ Oboe: [null, null] });
    await saveRsvp(server, ann, concert.eventId, 'no');
    await callAsManager(endpoints.fillChairs, {});
    expect(await listHolders('Oboe')).toEqual([[bo.id, null]]);
  });

  test('skips those whom the event does not call', async () => {
    concert = await createConcert(server, group, { audience: 'people', audienceUserIds: [bo.id] });
    await insertWork({ Oboe: [null, null] });
    await callAsManager(endpoints.fillChairs, {});
    expect(await listHolders('Oboe')).toEqual([[bo.id, null]]);
  });

  test('tells the members’ devices', async () => {
    const socket = await openSocket(server.url, ann.token);
    await callAsManager(endpoints.fillChairs, {});
    await expect
      .poll(() => socket.messages)
      .toContainEqual({ type: 'invalidate', topics: expect.arrayContaining(['performances']) });
  });
});

describe('assigning', () => {
  test('changes who plays in one work only', async () => {
    const itemId = await insertWork({ Oboe: [ann.id] });
    await insertWork({ Oboe: [ann.id] });
    await callAsManager(endpoints.assignChair, {
      itemId,
      part: 'Oboe',
      holderId: ann.id,
      userId: bo.id,
    });
    expect(await listHolders('Oboe')).toEqual([[bo.id], [ann.id]]);
  });

  test('a player who takes another part leaves the first chair', async () => {
    await insertWork({ Oboe: [ann.id], Keyboard: [null] });
    await callAsManager(endpoints.assignChair, { part: 'Keyboard', userId: ann.id });
    expect([await listHolders('Oboe'), await listHolders('Keyboard')]).toEqual([
      [[null]],
      [[ann.id]],
    ]);
  });

  test('simultaneous changes to different chairs are both kept', async () => {
    await insertWork({ Oboe: [null, null] });
    await Promise.all(
      [bo, ann].map(({ id }, index) =>
        callAsManager(endpoints.assignChair, { part: 'Oboe', position: index + 1, userId: id }),
      ),
    );
    expect(await listHolders('Oboe')).toEqual([[bo.id, ann.id]]);
  });

  test('refuses to replace a holder who has already gone', async () => {
    await insertWork({ Oboe: [bo.id] });
    await expect(
      callAsManager(endpoints.assignChair, { part: 'Oboe', holderId: ann.id, userId: null }),
    ).rejects.toMatchObject({ status: 409 });
  });

  test('refuses someone outside the group', async () => {
    await insertWork({ Oboe: [null] });
    const { id: userId } = await createUser(server);
    await expect(
      callAsManager(endpoints.assignChair, { part: 'Oboe', userId }),
    ).rejects.toMatchObject({ fields: { userId: expect.any(String) } });
  });

  test('ordering a section changes ranks, but not who plays which work', async () => {
    await insertWork({ Oboe: [ann.id] });
    await insertWork({ Oboe: [ann.id, bo.id] });
    await callAsManager(endpoints.orderSection, { part: 'Oboe', userIds: [bo.id, ann.id] });
    expect(await listHolders('Oboe')).toEqual([[ann.id], [bo.id, ann.id]]);
  });
});

describe('gaps', () => {
  beforeEach(async () => {
    await insertWork({ Oboe: [ann.id, bo.id] });
  });

  test('a no opens a gap, and a later yes closes it', async () => {
    await saveRsvp(server, bo, concert.eventId, 'no');
    expect(buildLineup(await getConcert())[0].gapPositions).toEqual([2]);
    await saveRsvp(server, bo, concert.eventId, 'yes');
    expect(buildLineup(await getConcert())[0].gapPositions).toEqual([]);
  });

  test('a member cannot see that another said maybe', async () => {
    await saveRsvp(server, bo, concert.eventId, 'maybe');
    const { players } = await ann.call(endpoints.getConcert, { params: concert.params });
    expect(players.find(({ userId }) => userId === bo.id).answer).toBeNull();
  });

  test('removal frees a future chair', async () => {
    await removeMember(group, ann);
    expect(await listHolders('Oboe')).toEqual([[null, bo.id]]);
  });

  test('removal leaves a past chair', async () => {
    server.clock.setTime((await getConcert()).endsAt);
    await removeMember(group, ann);
    expect(await listHolders('Oboe')).toEqual([[ann.id, bo.id]]);
  });

  test('an accepted guest takes the gap in each work that has one', async () => {
    await insertWork({ Oboe: [ann.id] });
    await saveRsvp(server, bo, concert.eventId, 'no');
    const guest = await createMember(server, group, { part: 'Oboe' });
    await assignGuestToChair(server.context, {
      groupId: group.id,
      performanceId: concert.id,
      userId: guest.id,
      part: 'Oboe',
    });
    expect(await listHolders('Oboe')).toEqual([[ann.id, guest.id], [ann.id]]);
  });
});
