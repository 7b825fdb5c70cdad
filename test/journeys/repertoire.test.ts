import { endpoints } from '@ripieno/core';
import { createGroup, createMember } from '../support/factories';
import {
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/journey';
import { createPointers, slidePointer } from '../support/pointers';
import { uploadScore } from '../support/scores';

test('a manager adds a work and its details, and a member reads them', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const path = `/groups/${group.id}/repertoire`;
  const page = await openDevice({ user: group.manager, path });
  await pressButton(page, 'Add a work');
  await fillField(page, 'Search works', 'beethoven op 67');
  await pressButton(page, /Symphony No. 5 in C minor/);
  await expect(findText(page, 'Not yet in a concert')).toBeVisible();
  await selectTab(page, 'Considering');
  await pressButton(page, 'Edit work');
  await fillField(page, 'Length in minutes', '36');
  await fillField(page, 'Edition', 'Bärenreiter');
  await pressButton(page, 'Add a movement');
  await fillField(page, 'Movement', 'Coda');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(findText(page, '36 min')).toBeVisible();

  const { items } = await group.manager.call(endpoints.listRepertoire, { params: group.params });
  await uploadScore(group, { workId: items[0].id, part: 'Viola' });
  const memberPage = await openDevice({ user: await createMember(server, group), path });
  await pressButton(memberPage, /Symphony No. 5.*Considering.*1 part/);
  for (const text of ['Bärenreiter', 'Coda', 'Trombone × 3', /^Viola$/]) {
    await expect(findText(memberPage, text)).toBeVisible();
  }
});

test('a new work is offered its close matches first', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const page = await openDevice({ user: group.manager, path: `/groups/${group.id}/repertoire` });
  await pressButton(page, 'Add a work');
  await pressButton(page, 'Add a new work');
  await fillField(page, 'Composer', 'Dvorak');
  await fillField(page, 'Title', 'New World Largo');
  await pressButton(page, 'Add as a new work');
  await expect(findText(page, /From the New World/)).toBeVisible();

  await pressButton(page, 'No, add mine');
  await expect(page.getByRole('heading', { name: 'New World Largo' })).toBeVisible();
});

test('a manager adds, renames, reorders and deletes parts', async ({ server, openDevice }) => {
  const group = await createGroup(server, { type: 'choir' });
  const singer = await createMember(server, group, { part: 'Tenor' });
  const page = await openDevice({ user: group.manager, path: `/groups/${group.id}/parts` });

  await pressButton(page, /^Soprano/);
  await fillField(page, 'Part name', 'Soprano 1');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a part');
  await fillField(page, 'Part name', 'Soprano 2');
  await pressButton(page, 'Save');
  await pressButton(page, /^Tenor/);
  await pressButton(page, 'Delete');
  await pressButton(page, /Move its 1 member to/);
  await selectOption(page, 'Bass');
  await pressButton(page, 'Delete part');
  await pressButton(page, 'Reorder Accompanist');
  await pressButton(page, 'Move Accompanist up');

  const expectedNames = ['Conductor', 'Soprano 1', 'Soprano 2', 'Alto', 'Accompanist', 'Bass'];
  await expect
    .poll(async () => (await singer.call(endpoints.listMyGroups, {})).items[0])
    .toMatchObject({ part: 'Bass', parts: expectedNames.map((name) => ({ name })) });
});

test('a list scrolls while a row is held at its bottom edge', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const [firstName, ...otherNames] = group.parts.map(({ name }) => name);
  const page = await openDevice({ user: group.manager, path: `/groups/${group.id}/parts` });
  const findHandle = (name) => page.getByRole('button', { name: `Reorder ${name}`, exact: true });
  const { x, y } = await findHandle(firstName).boundingBox();
  const lastHandle = findHandle(otherNames.at(-1));
  await expect(lastHandle).not.toBeInViewport();

  const { finger } = await createPointers(page);
  await finger.press([x + 20, y + 20]);
  await slidePointer(finger, [x + 20, y + 20], [x + 20, page.viewportSize().height - 1], 30);
  const getTop = async (handle) => (await handle.boundingBox()).y;
  await expect
    .poll(async () => (await getTop(findHandle(firstName))) - (await getTop(lastHandle)))
    .toBeGreaterThan(0);
  await finger.lift();

  await expect
    .poll(async () => (await group.manager.call(endpoints.listMyGroups, {})).items[0].parts)
    .toMatchObject([...otherNames, firstName].map((name) => ({ name })));
});
