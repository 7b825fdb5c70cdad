import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { AppState } from 'react-native';
import { PictureField } from '../src/components/fields/PictureField';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const onChange = jest.fn();
const getButton = () => screen.getByRole('button', { name: 'Add photo' });
const toPermission = (status) => ({ status, granted: status === 'granted' });

async function renderField({ status = 'undetermined', answer = 'granted', fileSize = 1000 } = {}) {
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue(toPermission(status));
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(toPermission(answer));
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.jpg', mimeType: 'image/jpeg', fileSize }],
  });
  render(<PictureField label="photo" shape="wide" value={null} onChange={onChange} />);
  await act(async () => {});
}

afterEach(() => jest.clearAllMocks());

test('a picked photo is handed over in a format that the server can decode', async () => {
  await renderField();
  fireEvent.press(getButton());
  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ uri: 'file:///photo.jpg' })),
  );
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('denying the permission disables the button and explains why', async () => {
  await renderField({ answer: 'denied' });
  fireEvent.press(getButton());
  expect(await screen.findByText(/isn’t allowed to use your photos/)).toBeOnTheScreen();
  expect(getButton()).toBeDisabled();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('allowing photos in the system’s settings enables the button again', async () => {
  await renderField({ status: 'denied' });
  expect(getButton()).toBeDisabled();
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue(toPermission('granted'));
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => handleAppStateChange('active'));
  expect(getButton()).toBeEnabled();
});

test('a photo over 20 MB is refused before any upload', async () => {
  await renderField({ fileSize: 21 * 1024 * 1024 });
  fireEvent.press(getButton());
  expect(await screen.findByText('This picture is over the limit of 20 MB.')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
