import { endpoints } from '@ripieno/core';
import { createGroup } from '@ripieno/test/support/factories';
import { createWork, findWork } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

const CSV = [
  'Date,Time,Title,Venue,Composer,Work',
  '2019-06-22,19:30,Summer,Town Hall,"Dvorak, Antonin",SYMPHONY NO. 8',
  '2019-06-22,19:30,Summer,Town Hall,Ada Marsh,Slipway Fanfare',
  '2019-12-14,,Carols,Abbey,Ada Marsh,SLIPWAY FANFARE',
].join('\n');

let group;
beforeEach(async () => {
  group = await createGroup(server);
});

const uploadCsv = (endpoint, text, body = {}) =>
  group.manager.call(endpoint, {
    params: group.params,
    body,
    file: new File([text], 'history.csv'),
  });
const importCsv = (text = CSV, body) => uploadCsv(endpoints.importHistory, text, body);
const previewCsv = (text = CSV) => uploadCsv(endpoints.previewHistoryImport, text);
const listRepertoire = async () =>
  (await group.manager.call(endpoints.listRepertoire, { params: group.params })).items;
const listHistory = async () =>
  (
    await server.anonymous.call(endpoints.searchGroupPerformances, {
      params: group.params,
      query: { period: 'past' },
    })
  ).items;
const createPastConcert = (body) =>
  group.manager.call(endpoints.createPastConcert, {
    params: group.params,
    body: { title: 'Carols', date: '2019-12-14', ...body },
  });

describe('the form', () => {
  test('adds a public concert with its programme', async () => {
    const work = await findWork(server, 'vivaldi gloria');
    const { id } = await createPastConcert({ workIds: [work.id] });
    const performance = await server.anonymous.call(endpoints.getPerformance, {
      params: { performanceId: id },
    });
    expect(performance).toMatchObject({ title: 'Carols', programme: [{ work: { id: work.id } }] });
  });

  test('refuses a date in the future', async () => {
    await expect(createPastConcert({ date: '2027-01-12' })).rejects.toThrow('still to come');
  });

  test('refuses the same concert twice', async () => {
    await createPastConcert();
    await expect(createPastConcert()).rejects.toThrow('already in your history');
  });

  test('refuses another group’s own work', async () => {
    const work = await createWork(await createGroup(server));
    await expect(createPastConcert({ workIds: [work.id] })).rejects.toMatchObject({ status: 422 });
  });
});

describe('the preview', () => {
  test('shows each work’s match', async () => {
    expect((await previewCsv()).works).toMatchObject([
      { match: { title: 'Symphony No. 8 in G major' } },
      { match: null },
      { match: null },
    ]);
  });

  test('stores nothing', async () => {
    await previewCsv();
    expect([await listHistory(), await listRepertoire()]).toEqual([[], []]);
  });

  test('marks a concert that was entered by hand', async () => {
    await createPastConcert({ time: '18:00' });
    expect((await previewCsv()).concerts.map(({ isDuplicate }) => isDuplicate)).toEqual([
      false,
      true,
    ]);
  });

  test('links every work of the template', async () => {
    const response = await group.manager.request(endpoints.downloadHistoryTemplate, {});
    const { works } = await previewCsv(await response.text());
    expect(works.map(({ match }) => match?.catalogNo)).toEqual(['Op. 62', 'Op. 88', 'RV 589']);
  });
});

describe('the import', () => {
  test('publishes the concerts on the group’s clock', async () => {
    await importCsv();
    expect(await listHistory()).toMatchObject([
      { title: 'Carols' },
      { title: 'Summer', date: '2019-06-22T19:30:00+01:00' },
    ]);
  });

  test('adds each work to the repertoire once, as performed', async () => {
    await importCsv();
    expect(await listRepertoire()).toMatchObject([
      { catalogNo: 'Op. 88', status: 'performed', isOwnWork: false },
      { title: 'Slipway Fanfare', lastPlayedAt: '2019-12-14T00:00:00+00:00', isOwnWork: true },
    ]);
  });

  test('gives an unmatched work a page', async () => {
    await importCsv();
    const params = { workId: (await listRepertoire())[1].id };
    expect(await server.anonymous.call(endpoints.getWork, { params })).toMatchObject({
      isInCatalogue: false,
    });
  });

  test('excludes an unmatched work from the catalogue', async () => {
    await importCsv();
    expect(
      (await server.anonymous.call(endpoints.searchWorks, { query: { q: 'slipway' } })).items,
    ).toEqual([]);
  });

  test('keeps a work as written when its match is rejected', async () => {
    await importCsv(CSV, { rejectedMatches: '0' });
    expect((await listRepertoire())[0]).toMatchObject({ title: 'Symphony No. 8', isOwnWork: true });
  });

  test('adds nothing the second time, even at the same moment', async () => {
    const results = await Promise.all([importCsv(), importCsv()]);
    expect(results.map(({ addedCount }) => addedCount).sort()).toEqual([0, 2]);
  });

  test('stores nothing when one row is bad', async () => {
    await expect(importCsv(`${CSV}\nsoon,,Gala,,Holst,Mars`)).rejects.toThrow('Row 5');
    expect(await listHistory()).toEqual([]);
  });

  test('never guesses an ambiguous date', async () => {
    await expect(importCsv('Date,Composer,Work\n03/04/2020,Holst,Mars')).rejects.toMatchObject({
      fields: { dateOrder: expect.any(String) },
    });
  });

  test('refuses a file over 5 MB', async () => {
    await expect(importCsv(CSV.padEnd(5 * 1024 * 1024 + 1))).rejects.toMatchObject({ status: 413 });
  });
});

test('past concerts keep their day and time when the group’s time zone changes', async () => {
  await importCsv();
  await group.manager.call(endpoints.updateGroupSettings, {
    params: group.params,
    body: { timeZone: 'America/New_York' },
  });
  expect((await listHistory()).map(({ date }) => date)).toEqual([
    '2019-12-14T00:00:00-05:00',
    '2019-06-22T19:30:00-04:00',
  ]);
});

test('the longest venue of a past concert is accepted when the concert is edited', async () => {
  const venue = 'x'.repeat(200);
  const { id } = await createPastConcert({ venue });
  await group.manager.call(endpoints.updateConcert, {
    params: { performanceId: id },
    body: { title: 'Carols by Candlelight', venue },
  });
  expect(await listHistory()).toMatchObject([{ title: 'Carols by Candlelight', venue }]);
});
