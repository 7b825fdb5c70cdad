import { BYTES_PER_MEGABYTE } from '@ripieno/core/rules/numbers';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { PICTURE_UPLOAD } from '@ripieno/core/contracts/pictures';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PickedFile } from '../api/upload';

const MAX_BYTE_COUNT = PICTURE_UPLOAD.maxMegabytes * BYTES_PER_MEGABYTE;

interface PicturePicker {
  isDenied: boolean;
  /** Why the last choice was not accepted. */
  errorMessage: string | undefined;
  pickPicture: () => Promise<void>;
}

export function usePicturePicker(onPick: (picture: PickedFile) => unknown): PicturePicker {
  const [isDenied, setDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    const readPermission = (): void =>
      void getMediaLibraryPermissionsAsync().then(({ status }) =>
        setDenied(status === PermissionStatus.DENIED),
      );
    readPermission();
    // The permission can change in the system's settings while the app is in the background.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, []);

  async function pickPicture(): Promise<void> {
    setErrorMessage(undefined);
    const { granted } = await requestMediaLibraryPermissionsAsync();
    setDenied(!granted);
    if (!granted) return;

    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      // iOS would otherwise hand over HEIC, which the server cannot decode.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      // Below 1, Android re-encodes the picture, which converts its HEIC too.
      quality: 0.9,
    }).catch(() => setErrorMessage('That file couldn’t be opened as a picture.'));
    const asset = result?.assets?.[0];
    if (!asset) return;
    if ((asset.fileSize ?? 0) > MAX_BYTE_COUNT) {
      return setErrorMessage(
        `This picture is over the limit of ${PICTURE_UPLOAD.maxMegabytes} MB.`,
      );
    }
    await onPick({ uri: asset.uri, name: 'picture', mimeType: asset.mimeType, file: asset.file });
  }

  return { isDenied, errorMessage, pickPicture };
}
