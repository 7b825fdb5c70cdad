import { endpoints } from '@ripieno/core';
import { createPhoto } from '../support/community';
import { createGroup, createMember, createUser } from '../support/factories';
import {
  chooseFiles,
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/journey';

// The public feed would show the posts of other tests.
test.use({ isServerShared: false });

async function choosePhoto(page, buffer) {
  await chooseFiles(page, 'Add photo', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

const readPhoto = async () => Buffer.from(await (await createPhoto()).arrayBuffer());

test('a post is written, commented on, reported, hidden and restored', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const [author, reader, ...otherReporters] = await Promise.all(
    [1, 2, 3, 4].map(() => createMember(server, group)),
  );
  const authorPhone = await openDevice({ user: author, path: '/community' });
  await selectTab(authorPhone, group.name);
  await pressButton(authorPhone, 'Write a post');
  await fillField(authorPhone, 'Your post', 'Viola for sale 🎻');
  await expect(findText(authorPhone, '16 of 2,000')).toBeVisible();
  await choosePhoto(authorPhone, await readPhoto());
  await expect(authorPhone.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await pressButton(authorPhone, 'Post');
  await pressButton(authorPhone, 'View photo');
  await expect(authorPhone.getByRole('img', { name: 'Photo' })).toBeVisible();
  await pressButton(authorPhone, 'Close photo');

  const readerPhone = await openDevice({ user: reader, path: '/inbox' });
  await pressButton(readerPhone, /posted/);
  await pressButton(readerPhone, 'Add a comment');
  await fillField(readerPhone, 'Your comment', 'How much?');
  await pressButton(readerPhone, 'Send');
  await expect(findText(authorPhone, 'How much?')).toBeVisible();
  await expect
    .poll(() => author.call(endpoints.listInbox, { query: {} }))
    .toMatchObject({ items: [{ kind: 'comment', isRead: true }] });

  await pressButton(readerPhone, /^Options for .* post$/);
  await pressButton(readerPhone, 'Report post');
  await selectOption(readerPhone, 'Spam or advertising');
  const postId = readerPhone.url().split('/').at(-1);
  for (const reporter of otherReporters)
    await reporter.call(endpoints.reportContent, { body: { postId } });

  const managerPhone = await openDevice({ user: group.manager, path: '/community' });
  await selectTab(managerPhone, group.name);
  await expect(findText(managerPhone, 'No posts yet')).toBeVisible();
  await pressButton(managerPhone, 'Review');
  await pressButton(managerPhone, 'Restore');
  await pressButton(managerPhone, 'Back');
  await expect(findText(managerPhone, 'Viola for sale')).toBeVisible();
});

test('a member of two groups returns to the feed that they posted to', async ({
  server,
  openDevice,
}) => {
  const { manager: user } = await createGroup(server);
  const choir = await createGroup(server, { name: 'Clifton Voices', type: 'choir' });
  await user.call(endpoints.joinGroup, { body: { code: choir.inviteCode } });
  const phone = await openDevice({ user, path: '/community' });
  await pressButton(phone, 'Write a post');
  await fillField(phone, 'Your post', 'Lift on offer');
  await selectOption(phone, choir.name);
  await pressButton(phone, 'Post');
  await phone.getByRole('button', { name: 'Add a comment' }).waitFor();
  await pressButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: 'Feed Clifton Voices' })).toBeVisible();
  await expect(findText(phone, 'Lift on offer')).toBeVisible();
});

test('a file that is not a picture is refused and the text is kept', async ({
  server,
  openDevice,
}) => {
  const phone = await openDevice({ user: await createUser(server), path: '/posts/new' });
  await fillField(phone, 'Your post', 'Look at this');
  await choosePhoto(phone, Buffer.from('not a picture'));
  await expect(phone.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await pressButton(phone, 'Post');
  await expect(findText(phone, /picture/)).toBeVisible();
  await expect(phone.getByLabel('Your post')).toHaveValue('Look at this');
});

test('the field of a long post grows with its text', async ({ server, openDevice }) => {
  const phone = await openDevice({ user: await createUser(server), path: '/posts/new' });
  await fillField(phone, 'Your post', 'A line\n'.repeat(12));
  const hiddenHeight = await phone
    .getByLabel('Your post')
    .evaluate((field) => field.scrollHeight - field.clientHeight);
  expect(hiddenHeight).toBe(0);
});

test('leaving a post that has only a photo asks first', async ({ server, openDevice }) => {
  const phone = await openDevice({ user: await createUser(server), path: '/posts/new' });
  await choosePhoto(phone, await readPhoto());
  await expect(phone.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: 'Keep editing' })).toBeVisible();
});

test('a user adds a profile photo', async ({ server, openDevice }) => {
  const user = await createUser(server);
  const phone = await openDevice({ user, path: '/profile/edit' });
  await choosePhoto(phone, await readPhoto());
  await expect
    .poll(() => user.call(endpoints.getUser, {}))
    .toMatchObject({ avatarRef: expect.any(String) });
});
