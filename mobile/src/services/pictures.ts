import { endpoints } from '@ripieno/core';
import { buildUrl } from '@ripieno/core/contracts/endpoint';
import type { ImageSource } from 'expo-image';
import { getAuthHeaders, getSessionToken } from '../api/client';
import { getServerUrl } from '../api/serverUrl';
import type { PickedFile } from '../api/upload';

/** The `fileRef` of a stored picture, or a picture that is picked but not uploaded yet. */
export type PictureSource = string | PickedFile;

export function getImageSource(source: PictureSource): ImageSource {
  if (typeof source !== 'string') return { uri: source.uri };
  return {
    uri: getServerUrl() + buildUrl(endpoints.getFile, { params: { fileRef: source } }),
    headers: getAuthHeaders(getSessionToken()),
  };
}

export type { PickedFile };
