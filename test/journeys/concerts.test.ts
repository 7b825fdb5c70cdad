import { endpoints } from '@ripieno/core';
import { getWallDate } from '@ripieno/core/rules/wallClock';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { createConcert, insertProgrammeItem } from '../support/concerts';
import { getEvent } from '../support/events';
import { createEvent, createGroup, createMember, saveRsvp } from '../support/factories';
import {
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/journey';
import { uploadScore } from '../support/scores';
import { createWork } from '../support/works';

/** A concert of two works, in both of which Ann and Bo share the first desk of the violas. */
async function createViolaConcert(server, eventInput) {
  const group = await createGroup(server);
  const ann = await createMember(server, group, { displayName: 'Ann Reed', part: 'Viola' });
  const bo = await createMember(server, group, { displayName: 'Bo Lind', part: 'Viola' });
  const concert = await createConcert(server, group, eventInput);
  const overture = await createWork(group, {
    title: 'Harbour Overture',
    composer: 'Ada Marsh',
    durationMinutes: 10,
  });
  const suite = await createWork(group, {
    title: 'River Suite',
    composer: 'Ben Wren',
    durationMinutes: 30,
    movements: [
      { title: 'Source', durationMinutes: 12 },
      { title: 'Estuary', durationMinutes: 18 },
    ],
  });
  for (const work of [overture, suite])
    await insertProgrammeItem(server, concert, work.id, { Viola: [ann.id, bo.id] });
  return { group, concert, ann, bo, overture, prepPath: `/concerts/${concert.id}/prepare` };
}

test('a manager creates a concert and edits it together with its event', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const page = await openDevice({ user: group.manager, path: `/groups/${group.id}/concerts` });
  await pressButton(page, 'New concert');
  await fillField(page, 'Title', 'Summer Proms');
  await fillField(page, 'Date', format(addDays(server.clock.now(), 30), 'yyyy-MM-dd'));
  await fillField(page, 'Call time (optional)', '17:15');
  await fillField(page, 'Venue', 'Corn Exchange');
  await fillField(page, 'Conductor (optional)', 'Ada Marsh');
  await pressButton(page, 'Create concert');
  await expect(findText(page, 'Call 17:15')).toBeVisible();

  await pressButton(page, 'Edit details');
  await fillField(page, 'Dress (optional)', 'White tie');
  await pressButton(page, 'Save concert');
  await expect(findText(page, 'White tie')).toBeVisible();
  await expect(findText(page, 'Ada Marsh, conductor')).toBeVisible();
  const { items } = await group.manager.call(endpoints.listEvents, {
    params: group.params,
    query: {},
  });
  expect(items).toMatchObject([{ type: 'performance', title: 'Summer Proms', dress: 'White tie' }]);
});

test('chosen movements change the running time, and a linked rehearsal shows them', async ({
  server,
  openDevice,
}) => {
  const { group, concert, prepPath } = await createViolaConcert(server);
  await createEvent(server, group, { title: 'Play-through' });
  const rehearsal = await createEvent(server, group, { hoursFromNow: 48 });
  const page = await openDevice({ user: group.manager, path: prepPath });
  await pressButton(page, /Ben Wren/);
  await page.getByRole('checkbox', { name: '2. Estuary' }).click();
  await pressButton(page, 'Add a soloist');
  await fillField(page, 'Soloist 1', 'Éloïse Varga');
  await pressButton(page, 'Save');
  await expect(findText(page, /^28 min$/)).toBeVisible();

  await pressButton(page, /^Rehearsals/);
  await pressButton(page, 'Tick all 2');
  await expect(page.getByRole('checkbox', { name: 'Tutti rehearsal' })).toBeChecked();

  await test.step('further rehearsals are planned for this concert, until its date', async () => {
    const { title, startsAt } = await getEvent(group.manager, concert.eventId);
    await pressButton(page, 'Plan rehearsals');
    await expect(page.getByRole('button', { name: /^Rehearsal for/ })).toContainText(title);
    await expect(page.getByLabel('Until')).toHaveValue(getWallDate(startsAt));
  });

  await page.goto(`/events/${rehearsal.id}`);
  await expect(findText(page, '2. Estuary')).toBeVisible();
  await expect(findText(page, 'Éloïse Varga')).toBeVisible();
});

test('works can be ordered without dragging', async ({ server, openDevice }) => {
  const { group, prepPath } = await createViolaConcert(server);
  const page = await openDevice({ user: group.manager, path: prepPath });
  await page.getByRole('button', { name: 'Reorder Wren, River Suite' }).tap();
  await Promise.all([
    page.waitForResponse(/item-order/),
    pressButton(page, 'Move Wren, River Suite up'),
  ]);
  await page.reload();
  await expect(page.getByRole('listitem')).toContainText(['River Suite', 'Harbour Overture']);
});

test('contradictory shorthand is pointed out and corrected with a stepper', async ({
  server,
  openDevice,
}) => {
  const { group, prepPath } = await createViolaConcert(server);
  const page = await openDevice({ user: group.manager, path: `${prepPath}?tab=players` });
  await selectOption(page, 'Marsh');
  await pressButton(page, /^Instrumentation/);
  await fillField(page, 'Shorthand or voicing', '2[1.2.pic] 0 0 0 — 0 0 0 0 — 2va');
  await expect(findText(page, 'says 2 players but lists 3')).toBeVisible();
  await pressButton(page, 'Increase Flute');
  await pressButton(page, 'Save instrumentation');
  await expect(findText(page, '2 of 5 chairs filled')).toBeVisible();
});

test('a no opens a gap at once, which leads to a guest notice for that part', async ({
  server,
  openDevice,
}) => {
  const { group, concert, bo, prepPath } = await createViolaConcert(server);
  const page = await openDevice({ user: group.manager, path: `${prepPath}?tab=players` });
  await expect(findText(page, '2 of 2 chairs filled')).toBeVisible();
  await saveRsvp(server, bo, concert.eventId, 'no');
  await expect(findText(page, 'Bo Lind said no')).toBeVisible();
  await pressButton(page, 'Find guests');
  await expect(page.getByRole('checkbox', { name: 'Viola', exact: true })).toBeChecked();
});

test('a violinist takes a viola chair in one work, and the violist sits it out', async ({
  server,
  openDevice,
}) => {
  const { group, concert, bo, prepPath } = await createViolaConcert(server);
  await createMember(server, group, { displayName: 'Cy Park', part: 'Violin II' });
  const memberPage = await openDevice({ user: bo, path: `/concerts/${concert.id}` });
  const page = await openDevice({ user: group.manager, path: `${prepPath}?tab=players` });
  await selectOption(page, 'Wren');
  await pressButton(page, /^Viola/);
  await pressButton(page, /^Bo Lind/);
  await selectOption(page, /^Cy Park/);
  await expect(findText(page, 'From Violin II')).toBeVisible();
  await expect(findText(memberPage, 'You sit this one out')).toHaveCount(1);
});

test('each readiness line leads to its fix', async ({ server, openDevice }) => {
  const { group, concert, overture, prepPath } = await createViolaConcert(server);
  await insertProgrammeItem(server, concert, null);
  const page = await openDevice({ user: group.manager, path: `${prepPath}?tab=publish` });
  await pressButton(page, /^1 part without a file Marsh/);
  await expect(page).toHaveURL(new RegExp(overture.id));
  await pressButton(page, 'Back');
  await pressButton(page, /^2 players haven’t replied/);
  await expect(page).toHaveURL(`/events/${concert.eventId}`);
  await pressButton(page, 'Back');
  await pressButton(page, /^The programme ends with an interval/);
  await expect(page.getByRole('button', { name: 'Reorder Interval' })).toBeVisible();
  await selectTab(page, 'Publish');
  await pressButton(page, '2 people not seated');
  await expect(page.getByRole('button', { name: 'Seat everyone' })).toBeVisible();
});

test('a draft is previewed, published and unpublished', async ({ server, openDevice }) => {
  const { group, concert, prepPath } = await createViolaConcert(server);
  const getPublicStatus = async () =>
    (await server.anonymous.request(endpoints.getPerformance, { params: concert.params })).status;
  const page = await openDevice({ user: group.manager, path: `${prepPath}?tab=publish` });
  await pressButton(page, 'Preview');
  await expect(page).toHaveURL(`/performances/${concert.id}`);
  await expect(findText(page, 'River Suite')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Publish concert');
  await expect.poll(getPublicStatus).toBe(200);
  await pressButton(page, 'Unpublish');
  await expect.poll(getPublicStatus).toBe(404);
});

test('a member’s concert page opens offline without an earlier visit', async ({
  server,
  openDevice,
}) => {
  const { group, ann, overture, prepPath } = await createViolaConcert(server, {
    dress: 'All black',
  });
  await uploadScore(group, { workId: overture.id, part: 'Viola' });
  const managerPage = await openDevice({ user: group.manager, path: `${prepPath}?tab=stage` });
  await selectOption(managerPage, 'American');
  await pressButton(managerPage, 'Seat everyone');

  const page = await openDevice({ user: ann });
  await expect(findText(page, /Your seat: .*desk 1/)).toBeVisible();
  // The PDF worker is prefetched last, once the parts are on the device.
  await expect
    .poll(() => page.workers()[0]?.evaluate(() => 'pdfjsWorker' in globalThis))
    .toBe(true);
  await page.setOffline(true);
  await pressButton(page, /Your seat/);
  await expect(findText(page, 'All black')).toBeVisible();
  await expect(findText(page, /Bo Lind/).first()).toBeVisible();
  await expect(findText(page, 'Ben Wren · 30 min')).toBeVisible();
  await expect(findText(page, 'Ready offline')).toBeVisible();
  await pressButton(page, /Ada Marsh · 10.min Harbour Overture/);
  await expect(findText(page, 'Viola · page 1 of 3')).toBeVisible();
});

test('a manager corrects who performed, and the profile follows', async ({
  server,
  openDevice,
}) => {
  const { group, prepPath } = await createViolaConcert(server, { hoursFromNow: -48 });
  const deputy = await createMember(server, group, { displayName: 'Cy Park', part: 'Viola' });
  const deputyPage = await openDevice({ user: deputy, path: '/profile' });
  await expect(findText(deputyPage, 'No concerts yet')).toBeVisible();

  const page = await openDevice({ user: group.manager, path: `${prepPath}?tab=publish` });
  await pressButton(page, /^Performers/);
  await pressButton(page, 'Add a performer');
  await selectOption(page, /^Cy Park/);
  await expect(deputyPage.getByRole('button', { name: /Spring Concert.*Viola/s })).toBeVisible();
  await pressButton(page, 'Remove Bo Lind');
  await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(2);
});
