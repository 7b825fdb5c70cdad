import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, standIn } from './support/app';
import { buildPage, event, group, user } from './support/records';

const pastEvent = {
  ...event,
  startsAt: '2020-01-14T19:30:00+00:00',
  endsAt: '2020-01-14T21:30:00+00:00',
};
const membership = {
  id: randomUUID(),
  groupId: group.id,
  userId: user.id,
  displayName: user.displayName,
  avatarRef: null,
  role: group.role,
  part: group.part,
  status: 'active',
  isGuest: false,
  isGuestReviewDue: false,
};

test.each([
  { joinedAt: '2020-01-14T19:29:00Z', myAnswer: null, note: 'You didn’t reply.' },
  { joinedAt: '2020-01-14T19:30:00Z', myAnswer: null, note: 'Answers are closed.' },
  // A member who left and joined again.
  { joinedAt: '2020-02-01T12:00:00Z', myAnswer: 'yes', note: 'You said yes.' },
])('joined at $joinedAt with answer $myAnswer: $note', async ({ joinedAt, myAnswer, note }) => {
  standIn.setResponse(endpoints.listEvents, buildPage({ ...pastEvent, myAnswer }));
  standIn.setResponse(endpoints.listMembers, buildPage({ ...membership, joinedAt }));
  await launchApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Schedule' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));
  expect(await screen.findByText(note)).toBeOnTheScreen();
});
