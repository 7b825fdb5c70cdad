import { endpoints } from '@ripieno/core';
import type { User, UserUpdate } from '@ripieno/core/contracts/accounts';
import { callApi } from '../api/client';
import { shareDownload } from '../api/shareDownload';
import type { PickedFile } from '../api/upload';
import { sendUpload, sendWrite } from '../offline/directWrites';
import { type Resource, useApiQuery } from '../offline/queries';
import type { PushGateway } from '../ports/pushGateway';
import { usePreferencesStore } from '../stores/preferences';
import { useUserId } from '../stores/session';

export function useUser(): Resource<User> {
  return useApiQuery(endpoints.getUser, useUserId() ? {} : null, { isStored: true });
}

export function updateUser(body: UserUpdate): Promise<User> {
  return sendWrite(endpoints.updateUser, { body });
}

export async function registerInstallation(pushGateway: PushGateway): Promise<void> {
  const pushToken = usePreferencesStore.getState().installationId;
  await pushGateway.register(pushToken);
  // Delivery uses the socket, so an offline start can leave this to the next one.
  await callApi(endpoints.updateUser, { body: { pushToken } }).catch(() => undefined);
}

/** A null `photo` removes it. */
export function setAvatar(photo: PickedFile | null): Promise<User> {
  return photo
    ? sendUpload(endpoints.uploadAvatar, {}, photo)
    : sendWrite(endpoints.deleteAvatar, {});
}

export function shareAccountExport(): Promise<void> {
  return shareDownload(endpoints.exportAccount, {}, 'My Ripieno data.json');
}
