import { endpoints } from '@ripieno/core';
import { saveMarks } from '@ripieno/test/support/attendance';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { createGroup, createMember, createUser, saveRsvp } from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import { readPdfText } from '@ripieno/test/support/pdfText';
import { createWork } from '@ripieno/test/support/works';
import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, test } from 'vitest';
import { recordPerformersJob } from '../src/services/concerts/recordPerformers';
import { server } from './server';

let group, concert, concertDate, ann, bo;
beforeEach(async () => {
  group = await createGroup(server);
  ann = await createMember(server, group, { displayName: 'Ann', part: 'Oboe' });
  bo = await createMember(server, group, { displayName: 'Bo', part: 'Viola' });
  concert = await createConcert(server, group, { hoursFromNow: 24 });
  concertDate = addDays(server.clock.now(), 1);
});

const setDaysAfterConcert = (dayCount) =>
  server.clock.setTime(addDays(concertDate, dayCount).toISOString());
const insertWork = async (holdersByPart, details) =>
  insertProgrammeItem(server, concert, (await createWork(group, details)).id, holdersByPart);
const saveAnswer = (member, answer) => saveRsvp(server, member, concert.eventId, answer);
const listRecord = async (member) =>
  (await member.call(endpoints.listPerformanceRecord, { query: {} })).items;
const getMemberParams = (member) => ({ ...group.params, userId: member.id });
const savePerformer = (member, part) =>
  group.manager.call(endpoints.savePerformer, {
    params: { ...concert.params, userId: member.id },
    body: { part },
  });

async function listPerformerNames() {
  const { performers } = await group.manager.call(endpoints.getPerformerList, {
    params: concert.params,
  });
  return performers.map(({ displayName }) => displayName);
}

describe('the performers', () => {
  test('are those who said yes when there are no chairs', async () => {
    await saveAnswer(ann, 'yes');
    await saveAnswer(bo, 'maybe');
    expect(await listPerformerNames()).toEqual(['Ann']);
  });

  test('are the assigned players who did not say no when there is no roll call', async () => {
    await insertWork({ Oboe: [ann.id], Viola: [bo.id] });
    await saveAnswer(ann, 'no');
    await saveAnswer(group.manager, 'yes');
    expect(await listPerformerNames()).toEqual(['Bo']);
  });

  test('are those marked present or late when there is a roll call', async () => {
    await insertWork({ Cello: [group.manager.id] });
    await saveMarks(server, group, concert.eventId, { [ann.id]: 'late', [bo.id]: 'present' });
    expect(await listPerformerNames()).toEqual(['Ann', 'Bo']);
  });

  test('lose only the one player whom a manager excuses in advance', async () => {
    await insertWork({ Oboe: [ann.id], Viola: [bo.id] });
    await saveMarks(server, group, concert.eventId, { [ann.id]: 'excused' });
    expect(await listPerformerNames()).toEqual(['Bo']);
  });

  test('exclude someone who said yes and left before the concert', async () => {
    await saveAnswer(ann, 'yes');
    await removeMember(group, ann, ann);
    expect(await listPerformerNames()).toEqual([]);
  });
});

describe('the performance record', () => {
  beforeEach(async () => {
    await saveAnswer(ann, 'yes');
  });

  test('is empty until the concert has ended', async () => {
    expect(await listRecord(ann)).toEqual([]);
  });

  test('names the part played in most works', async () => {
    await insertWork({ Oboe: [ann.id] });
    await insertWork({ Keyboard: [ann.id] });
    await insertWork({ Keyboard: [ann.id] });
    setDaysAfterConcert(1);
    expect(await listRecord(ann)).toMatchObject([
      { performanceId: concert.id, groupName: group.name, part: 'Keyboard', composers: ['Marsh'] },
    ]);
  });

  test('spans groups, newest first', async () => {
    const choir = await createGroup(server, { type: 'choir' });
    await ann.call(endpoints.joinGroup, { body: { code: choir.inviteCode, part: 'Alto' } });
    await saveRsvp(
      server,
      ann,
      (await createConcert(server, choir, { hoursFromNow: 30 })).eventId,
      'yes',
    );
    setDaysAfterConcert(1);
    expect((await listRecord(ann)).map(({ part }) => part)).toEqual(['Alto', 'Oboe']);
  });

  test('leaves out a cancelled concert', async () => {
    await group.manager.call(endpoints.updateEvent, {
      params: { eventId: concert.eventId },
      body: { isCancelled: true },
    });
    setDaysAfterConcert(1);
    expect(await listRecord(ann)).toEqual([]);
  });

  test('survives removal from the group', async () => {
    setDaysAfterConcert(1);
    await removeMember(group, ann);
    expect(await listRecord(ann)).toMatchObject([{ part: 'Oboe', access: 'none' }]);
  });

  test('keeps the part of the day after a change of part', async () => {
    setDaysAfterConcert(1);
    await group.manager.call(endpoints.updateMember, {
      params: getMemberParams(ann),
      body: { part: 'Flute' },
    });
    expect(await listRecord(ann)).toMatchObject([{ part: 'Oboe' }]);
  });

  test('follows a roll call that is taken days later', async () => {
    setDaysAfterConcert(3);
    await recordPerformersJob.run(server.context);
    await saveMarks(server, group, concert.eventId, { [bo.id]: 'present' });
    expect(await listPerformerNames()).toEqual(['Bo']);
  });

  test('reopens when the concert is moved to a future date', async () => {
    setDaysAfterConcert(15);
    await recordPerformersJob.run(server.context);
    const body = { startsAt: '2027-06-05T19:30', endsAt: '2027-06-05T21:30' };
    await group.manager.call(endpoints.updateConcert, { params: concert.params, body });
    await insertWork({ Viola: [bo.id] });
    expect(await listPerformerNames()).toEqual(['Bo']);
  });

  test('no longer follows the chairs once the roll call is locked', async () => {
    setDaysAfterConcert(15);
    await recordPerformersJob.run(server.context);
    await insertWork({ Viola: [bo.id] });
    expect(await listPerformerNames()).toEqual(['Ann']);
  });
});

describe('a correction', () => {
  beforeEach(async () => {
    await saveAnswer(ann, 'yes');
    setDaysAfterConcert(1);
  });

  test('adds a performer with a part and keeps the others', async () => {
    await savePerformer(bo, 'Cello');
    expect([await listRecord(ann), await listRecord(bo)]).toMatchObject([
      [{ part: 'Oboe' }],
      [{ part: 'Cello' }],
    ]);
  });

  test('is not undone by a later roll call or job', async () => {
    await group.manager.call(endpoints.removePerformer, {
      params: { ...concert.params, userId: ann.id },
    });
    await saveMarks(server, group, concert.eventId, { [ann.id]: 'present' });
    await recordPerformersJob.run(server.context);
    expect(await listRecord(ann)).toEqual([]);
  });

  test('is refused before the concert', async () => {
    setDaysAfterConcert(-1);
    await expect(savePerformer(bo, 'Cello')).rejects.toMatchObject({ code: 'concert_not_over' });
  });

  test('is refused for someone who was never in the group', async () => {
    await expect(savePerformer(await createUser(server), null)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('the printed programme', () => {
  async function readProgramme() {
    const response = await ann.request(endpoints.downloadProgramme, { params: concert.params });
    return readPdfText(await response.arrayBuffer());
  }

  test('prints accented, Cyrillic and Korean names', async () => {
    const names = ['Zoë Łukasiewicz', 'Ольга Петрова', '김민아'];
    const members = await Promise.all(
      names.map((displayName) => createMember(server, group, { displayName })),
    );
    await insertWork(
      { Cello: members.map(({ id }) => id) },
      { title: 'Šárka', composer: 'Zdeněk Fibich' },
    );
    const text = await readProgramme();
    for (const expected of [...names, 'Šárka', 'Zdeněk Fibich', 'Cello'])
      expect(text).toContain(expected);
  });

  test('leaves out a hidden name', async () => {
    const member = await createMember(server, group, {
      displayName: 'Hidden Harriet',
      isNamePublic: false,
    });
    await insertWork({ Oboe: [ann.id, member.id] });
    const text = await readProgramme();
    expect([text.includes('Ann'), text.includes('Harriet')]).toEqual([true, false]);
  });
});
