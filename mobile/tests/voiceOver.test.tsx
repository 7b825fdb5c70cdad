import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../src/components/overlays/toast';
import { launchApp, standIn } from './support/app';
import { user } from './support/records';

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

test('a toast is announced', () => {
  showToast('Payment confirmed');
  expect(listAnnouncements()).toEqual(['Payment confirmed']);
});

test('a failed submission is announced', async () => {
  standIn.setFault({ kind: 'drop' });
  await launchApp({ isSignedIn: false });
  fireEvent.changeText(await screen.findByLabelText('Email'), user.authSubject);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await waitFor(() =>
    expect(listAnnouncements()).toEqual([expect.stringContaining('Can’t reach Ripieno')]),
  );
});
