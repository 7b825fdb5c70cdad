import { endpoints } from '@ripieno/core';
import { createGroup, createUser } from '../support/factories';
import {
  expect,
  findText,
  pressButton,
  selectOption,
  selectTab,
  signInByCode,
  test,
} from '../support/journey';
import { findWork, publishConcert } from '../support/works';

// A work's page would list the concerts of other tests.
test.use({ isServerShared: false });

test('acceptance 11: an alert on a work gives exactly one push when a performance is published', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const follower = await createUser(server);
  const [newWorld, finlandia] = [
    await findWork(server, 'dvorak 9'),
    await findWork(server, 'finlandia'),
  ];
  await follower.call(endpoints.saveWorkAlert, { params: { workId: finlandia.id } });
  const page = await openDevice({ user: follower, path: '/browse' });
  const pushTitles = [];
  page.on('console', (message) =>
    pushTitles.push(...(/^\[push\] delivered (.*)/.exec(message.text())?.slice(1) ?? [])),
  );

  await selectTab(page, 'Works');
  await page.getByRole('searchbox').fill('dvorak 9');
  await pressButton(page, /From the New World/);
  await page.getByRole('switch', { name: 'Alert me' }).click();
  await expect(page.getByRole('switch', { name: 'Alert me' })).toBeChecked();

  const { params } = await publishConcert(server, group, [newWorld, finlandia]);
  for (const isPublic of [false, true]) {
    await group.manager.call(endpoints.setConcertPublication, { params, body: { isPublic } });
  }
  // Pushes arrive in order, so this later one shows that no duplicate is in flight.
  await publishConcert(server, group, [finlandia], { title: 'Nordic Night', hoursFromNow: 900 });
  await expect
    .poll(() => pushTitles)
    .toEqual(['Coming up: Dvořák, Symphony No. 9', 'Coming up: Sibelius, Finlandia']);

  await page.goto('/inbox');
  await findText(page, 'Coming up: Dvořák, Symphony No. 9').click();
  await expect(page).toHaveURL(`/performances/${params.performanceId}`);
});

test('the composer index leads to a work and who is playing it', async ({ server, openDevice }) => {
  const work = await findWork(server, 'karelia');
  await publishConcert(
    server,
    await createGroup(server, { name: 'Fife Sinfonia', region: 'Fife' }),
    [work],
  );
  await publishConcert(server, await createGroup(server), [work]);
  const page = await openDevice({ user: await createUser(server), path: '/browse' });

  await selectTab(page, 'Works');
  await pressButton(page, 'Region');
  await selectOption(page, /^Fife/);
  await pressButton(page, /Jean Sibelius.*1865–1957 · Romantic\s1 work/);
  await pressButton(page, /Karelia Suite/);
  await expect(findText(page, 'Fife Sinfonia')).toBeVisible();
  await expect(findText(page, 'Harbour Sinfonia')).toBeHidden();
});

test('a shared work opens without an account, and sign-in comes back to it', async ({
  server,
  openDevice,
}) => {
  const work = await findWork(server, 'k626');
  await publishConcert(server, await createGroup(server), [work]);
  const page = await openDevice({ path: `/works/${work.id}` });
  await expect(findText(page, 'Harbour Sinfonia')).toBeVisible();

  await pressButton(page, /Sign in for alerts/);
  await signInByCode(page, server, (await createUser(server)).email);
  await expect(page.getByRole('switch', { name: 'Alert me' })).toBeVisible();
});

test('an alert that is turned off in My alerts can be restored', async ({ server, openDevice }) => {
  const user = await createUser(server);
  await user.call(endpoints.saveWorkAlert, {
    params: { workId: (await findWork(server, 'finlandia')).id },
  });
  const page = await openDevice({ user, path: '/alerts' });

  await pressButton(page, 'Turn off the alert for Finlandia');
  await expect(findText(page, 'No alerts yet')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(findText(page, 'Finlandia')).toBeVisible();
});
