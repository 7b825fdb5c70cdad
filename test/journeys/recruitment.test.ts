import { endpoints } from '@ripieno/core';
import { createGroup, createUser } from '../support/factories';
import { expect, fillField, findText, pressButton, selectTab, test } from '../support/journey';
import { applyToGroup, createNotice } from '../support/recruitment';

test('acceptance 12: a second application is refused, and acceptance makes an active member', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  await createNotice(server, group);
  const visitor = await createUser(server, { displayName: 'Omar Haddad', instrument: 'Oboe' });
  const phone = await openDevice({ user: visitor, path: '/browse' });

  await selectTab(phone, 'Recruitment');
  await pressButton(phone, /Harbour Sinfonia.*Your instrument/);
  await pressButton(phone, 'Apply');
  await fillField(phone, 'Message', 'I have played for ten years.');
  await pressButton(phone, 'Send application');
  await expect(findText(phone, 'Pending')).toBeVisible();

  await pressButton(phone, 'Back');
  await pressButton(phone, 'Apply');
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
  const phone = await openDevice({ user, path: '/applications' });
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
