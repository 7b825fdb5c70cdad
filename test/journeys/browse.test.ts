import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { endpoints } from '@ripieno/core';
import sharp from 'sharp';
import { createGroupWithPage, publishProgramme } from '../support/browse';
import { createGroup, createMember, createUser, saveRsvp } from '../support/factories';
import {
  chooseFiles,
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  signInByCode,
  test,
} from '../support/journey';
import type { TestServer } from '../support/testServer';

// A search would find the groups of other tests.
test.use({ isServerShared: false });

const GROUP_SEARCH_LABEL = 'Name, town or music';

/** Both groups play Dvořák and want an oboe, but only Riverside rehearses on Tuesdays. */
async function createOrchestras(server: TestServer) {
  const harbour = await createGroupWithPage(
    server,
    {},
    { rehearsalDays: ['monday'], vacancies: ['Oboe'] },
  );
  const riverside = await createGroupWithPage(
    server,
    { name: 'Riverside Symphony' },
    { rehearsalDays: ['tuesday'], vacancies: ['Oboe'] },
  );
  await publishProgramme(server, harbour, ['dvorak 7']);
  await publishProgramme(server, riverside, ['dvorak 8'], {
    title: 'Autumn Colours',
    hoursFromNow: -900,
  });
  return riverside;
}

async function chooseFilter(page: Page, name: string, option: RegExp): Promise<void> {
  await pressButton(page, name);
  await selectOption(page.getByRole('dialog'), option);
}

async function choosePicture(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  await chooseFiles(page, buttonName, { name: 'picture.png', mimeType: 'image/png', buffer });
}

test('an oboist goes from one search to membership', async ({ server, openDevice }) => {
  const riverside = await createOrchestras(server);
  const oboist = await createUser(server, { instrument: 'Oboe', region: 'Bristol' });
  const phone = await openDevice({ user: oboist, path: '/browse' });
  await expect(findText(phone, 'Oboe wanted in Bristol')).toBeVisible();

  await fillField(phone, GROUP_SEARCH_LABEL, 'dvorak');
  await chooseFilter(phone, 'Region', /^Bristol.*2 groups/);
  await chooseFilter(phone, 'Part wanted', /^Oboe.*2 groups/);
  await chooseFilter(phone, 'Day', /^Tuesdays.*1 group/);
  await expect(findText(phone, 'Harbour Sinfonia')).toBeHidden();
  await pressButton(phone, /Riverside Symphony.*Played Dvořák, Symphony No\. 8/);
  await pressButton(phone, 'Apply to join');
  await fillField(phone, 'Message', 'New in town, with a cor anglais too.');
  await pressButton(phone, 'Send application');
  await expect(findText(phone, 'Application sent')).toBeVisible();

  const managerPhone = await openDevice({
    user: riverside.manager,
    path: `/groups/${riverside.id}/applications`,
  });
  await pressButton(managerPhone, 'Accept');
  await pressButton(managerPhone, 'Accept application');
  await pressButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: 'You’re a member' })).toBeVisible();
  expect((await oboist.call(endpoints.listMyGroups, {})).items).toMatchObject([
    { id: riverside.id, part: 'Oboe' },
  ]);
});

test('a shared link opens without an account, and applying comes back after sign-in', async ({
  server,
  openDevice,
}) => {
  const riverside = await createOrchestras(server);
  const managerPhone = await openDevice({
    user: riverside.manager,
    path: `/groups/${riverside.id}`,
  });
  await pressButton(managerPhone, 'Share');
  await expect(findText(managerPhone, 'Link copied')).toBeVisible();

  const phone = await openDevice({
    path: await managerPhone.evaluate(() => navigator.clipboard.readText()),
  });
  await expect(findText(phone, 'Autumn Colours')).toBeVisible();
  await pressButton(phone, 'Apply to join');
  await expect(findText(phone, 'Sign in to apply')).toBeVisible();
  await signInByCode(phone, server, 'omar@example.org');
  await fillField(phone, 'Your name', 'Omar Haddad');
  await fillField(phone, 'Instrument', 'Oboe');
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Send application');
  await expect(findText(phone, 'Application sent')).toBeVisible();
});

test('the browser’s Back button works for a signed-out reader after a reload', async ({
  server,
  openDevice,
}) => {
  await createOrchestras(server);
  const phone = await openDevice({ path: '/find' });
  await pressButton(phone, /Riverside Symphony/);
  await expect(findText(phone, 'Autumn Colours')).toBeVisible();
  await phone.reload();
  await expect(findText(phone, 'Autumn Colours')).toBeVisible();

  await phone.goBack();
  await expect(phone.getByLabel(GROUP_SEARCH_LABEL)).toBeVisible();
});

test('a signed-out search keeps its text and filters after going back', async ({
  server,
  openDevice,
}) => {
  await createOrchestras(server);
  const phone = await openDevice();
  await pressButton(phone, 'Find a group or a concert');
  await fillField(phone, GROUP_SEARCH_LABEL, 'dvroak');
  await pressButton(phone, 'All filters');
  await selectOption(phone, 'Mondays (1)');
  await pressButton(phone, 'Show 1 group');
  await pressButton(phone, /Harbour Sinfonia.*Plays Dvořák/);
  await expect(findText(phone, 'Coming up')).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(phone.getByLabel(GROUP_SEARCH_LABEL)).toHaveValue('dvroak');
  await expect(phone.getByRole('checkbox', { name: 'Mondays' })).toBeChecked();
});

test('an empty result offers the filter to drop', async ({ server, openDevice }) => {
  await createOrchestras(server);
  const phone = await openDevice({ path: '/find' });
  await chooseFilter(phone, 'Part wanted', /^Oboe/);
  await pressButton(phone, 'Region');
  await fillField(phone, 'Find or type a region', 'Rutl');
  await selectOption(phone, 'Rutland');
  await expect(findText(phone, 'You’d find 2 groups without “Rutland”.')).toBeVisible();
  await pressButton(phone, 'Remove “Rutland”');
  await expect(findText(phone, 'Riverside Symphony')).toBeVisible();
});

test('a group’s history answers whether it has played a work', async ({ server, openDevice }) => {
  const riverside = await createOrchestras(server);
  await publishProgramme(server, riverside, ['brahms symphony 2'], {
    title: 'Summer Serenade',
    hoursFromNow: -9000,
  });
  const phone = await openDevice({ path: `/groups/${riverside.id}` });
  await pressButton(phone, 'All seasons');
  await fillField(phone, 'Search by composer or work', 'Brahms 2');
  await expect(findText(phone, 'Autumn Colours')).toBeHidden();
  await expect(findText(phone, 'Summer Serenade')).toBeVisible();
  await fillField(phone, 'Search by composer or work', 'Brahms 4');
  await expect(findText(phone, 'Not in this history')).toBeVisible();
});

test('a listener finds a concert and adds it to their calendar', async ({ server, openDevice }) => {
  await createOrchestras(server);
  const phone = await openDevice({ path: '/find' });
  await selectTab(phone, 'Performances');
  await pressButton(phone, 'Dates');
  await pressButton(phone, 'Next 30 days');
  await pressButton(phone, /Spring Concert/);
  const download = phone.waitForEvent('download');
  await pressButton(phone, 'Add to calendar');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Harbour Sinfonia: Spring Concert',
  );
});

test('performers’ names appear after signing in', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const concert = await publishProgramme(server, group, ['coriolan']);
  await saveRsvp(
    server,
    await createMember(server, group, { displayName: 'Tom Ellis', part: 'Oboe' }),
    concert.eventId,
    'yes',
  );
  const phone = await openDevice({ path: `/performances/${concert.id}` });
  await expect(findText(phone, '1 on stage')).toBeVisible();
  await expect(findText(phone, 'Tom Ellis')).toBeHidden();
  await pressButton(phone, 'Sign in');
  await signInByCode(phone, server, (await createUser(server)).email);
  await expect(findText(phone, 'Tom Ellis')).toBeVisible();
});

test('a manager previews the page and saves it with a logo', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}` });
  await pressButton(phone, 'Edit page');
  await fillField(phone, 'Year founded', '1998');
  await choosePicture(
    phone,
    'Add logo',
    await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  );
  await phone.getByRole('checkbox', { name: 'Harp' }).click();
  await selectTab(phone, 'Preview');
  await expect(findText(phone, 'Wants harp')).toBeVisible();
  await pressButton(phone, 'Save page');
  await expect(findText(phone, 'Page saved')).toBeVisible();

  const visitorPhone = await openDevice({ path: `/groups/${group.id}` });
  await expect(findText(visitorPhone, 'Orchestra · Bristol · since 1998')).toBeVisible();
  await expect(visitorPhone.locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test('a file that is not a picture is refused, and the typed text is kept', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/page` });
  await fillField(phone, 'Introduction', 'Tea at half time.');
  await choosePicture(phone, 'Add cover photo', Buffer.from('Not a picture'));
  await pressButton(phone, 'Save page');
  await expect(findText(phone, /isn’t a picture/)).toBeVisible();
  await expect(phone.getByLabel('Introduction')).toHaveValue('Tea at half time.');
});

test('unlisting a group ends its link', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}` });
  await pressButton(phone, 'Edit page');
  await phone.getByRole('switch', { name: /List in search/ }).click();
  await pressButton(phone, 'Save page');
  await expect(findText(phone, /This group isn’t listed/)).toBeVisible();
  const visitorPhone = await openDevice({ path: `/groups/${group.id}` });
  await expect(findText(visitorPhone, 'We couldn’t find that group.')).toBeVisible();
});
