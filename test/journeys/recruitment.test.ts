import { endpoints } from '@ripieno/core';
import { createConcert, insertProgrammeItem } from '../support/concerts';
import { createEvent, createGroup, createUser } from '../support/factories';
import { expect, fillField, findText, pressButton, selectTab, test } from '../support/journey';
import { applyToGroup, createNotice, decideApplication } from '../support/recruitment';
import { uploadScore } from '../support/scores';
import { createWork } from '../support/works';

// A search would find the notices of other tests.
test.use({ isServerShared: false });

test('acceptance 12: a second application is refused, and acceptance makes an active member', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  await createNotice(server, group);
  const visitor = await createUser(server, { displayName: 'Omar Haddad', instrument: 'Oboe' });
  const phone = await openDevice({ user: visitor, path: '/browse' });

  await selectTab(phone, 'Recruitment');
  await fillField(phone, 'Search by part or group', 'oboe');
  await pressButton(phone, 'Search groups');
  await expect(phone.getByLabel('Name, town or music')).toHaveValue('oboe');
  await selectTab(phone, 'Recruitment');
  await pressButton(phone, /Harbour Sinfonia.*Your instrument/);
  await pressButton(phone, 'Apply');
  await fillField(phone, 'Message', 'I have played for ten years.');
  const formUrl = phone.url();
  await pressButton(phone, 'Send application');
  await expect(findText(phone, 'Pending')).toBeVisible();

  await pressButton(phone, 'Back');
  await expect(findText(phone, 'You’ve already applied')).toBeVisible();
  await phone.goto(formUrl);
  await pressButton(phone, 'Send application');
  await expect(findText(phone, 'You have already applied')).toBeVisible();

  const managerPhone = await openDevice({ user: group.manager });
  await pressButton(managerPhone, /^Manage the group/);
  await pressButton(managerPhone, '1 application to answer');
  await expect(findText(managerPhone, 'I have played for ten years.')).toBeVisible();
  await pressButton(managerPhone, 'Accept');
  await pressButton(managerPhone, 'Accept application');

  await expect(findText(phone, 'Welcome to Harbour Sinfonia')).toBeVisible();
  const { items } = await visitor.call(endpoints.listMembers, { params: group.params });
  expect(items).toContainEqual(
    expect.objectContaining({ userId: visitor.id, status: 'active', part: 'Oboe' }),
  );
});

test('an applicant withdraws', async ({ server, openDevice }) => {
  const user = await createUser(server);
  await applyToGroup(user, await createGroup(server));
  const phone = await openDevice({ user });
  await pressButton(phone, /^1 application pending/);
  await pressButton(phone, 'Withdraw');
  await pressButton(phone, 'Withdraw application');
  await expect(findText(phone, 'Withdrawn')).toBeVisible();
});

test('a manager edits, closes and reopens a notice', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const notice = await createNotice(server, group);
  const phone = await openDevice({ user: group.manager, path: `/notices/${notice.id}` });
  await pressButton(phone, 'Edit notice');
  await phone.getByRole('checkbox', { name: 'Tuba' }).click();
  await pressButton(phone, 'Save notice');
  await expect(phone.getByRole('heading', { name: 'Oboe, Tuba' })).toBeVisible();

  await pressButton(phone, 'Close notice');
  await expect(findText(phone, 'Closed')).toBeVisible();
  await pressButton(phone, 'Reopen notice');
  await expect(findText(phone, 'Apply by')).toBeVisible();
});

test('an empty oboe chair leads to a seated guest who opens the part', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const work = await createWork(group, { title: 'Pastorale' });
  const concert = await createConcert(server, group, { hoursFromNow: 240 });
  await createEvent(server, group, { performanceId: concert.id });
  await insertProgrammeItem(server, concert, work.id, { Flute: [group.manager.id], Oboe: [null] });
  await uploadScore(group, { workId: work.id, part: 'Oboe' });

  const managerPhone = await openDevice({
    user: group.manager,
    path: `/concerts/${concert.id}/prepare`,
  });
  await selectTab(managerPhone, 'Stage');
  await pressButton(managerPhone, 'Seat everyone');
  await selectTab(managerPhone, 'Players');
  await pressButton(managerPhone, 'Find guests');
  await expect(managerPhone.getByRole('checkbox', { name: 'Oboe' })).toBeChecked();
  await pressButton(managerPhone, 'Post notice');
  await expect(findText(managerPhone, 'Guests wanted')).toBeVisible();
  await pressButton(managerPhone, 'Back');
  await pressButton(managerPhone, 'See notice');
  await expect(managerPhone.getByRole('button', { name: 'Edit notice' })).toBeVisible();

  const phone = await openDevice({
    user: await createUser(server, { instrument: 'Oboe' }),
    path: '/browse',
  });
  await selectTab(phone, 'Recruitment');
  await pressButton(phone, /Harbour Sinfonia/);
  await expect(findText(phone, '2 dates')).toBeVisible();
  await pressButton(phone, 'Apply');
  await pressButton(phone, 'Send application');

  await pressButton(managerPhone.getByRole('status').filter({ hasText: 'has applied' }), 'Open');
  await pressButton(managerPhone, 'Accept');
  await pressButton(managerPhone, 'Accept application');
  await pressButton(phone.getByRole('status').filter({ hasText: 'Welcome' }), 'Open');

  await selectTab(phone, 'Home');
  await expect(findText(phone, 'Your seat: Oboe')).toBeVisible();
  await selectTab(phone, 'Scores');
  await pressButton(phone, /^Pastorale/);
  await expect(findText(phone, /Oboe · page 1 of 3/)).toBeVisible();
});

test('the link in an acceptance mail opens the new group’s schedule', async ({
  server,
  openDevice,
}) => {
  const { manager: user } = await createGroup(server);
  const choir = await createGroup(server, { name: 'Clifton Voices', type: 'choir' });
  await decideApplication(choir, (await applyToGroup(user, choir)).id);
  server.clock.advanceTime({ minutes: 10 });
  await server.runDueJobs();
  const [path] = /\/schedule\S*/.exec(server.outbox.listMessages(user.email)[0].text);
  const phone = await openDevice({ user, path });
  await expect(phone.getByRole('button', { name: 'Clifton Voices, switch group' })).toBeVisible();
});
