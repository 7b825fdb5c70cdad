import { endpoints } from '@ripieno/core';
import type {
  Profile,
  Session,
  SignInAddress,
  SignInInput,
} from '@ripieno/core/contracts/accounts';
import { parseJson } from '@ripieno/core/rules/json';
import { callApi } from '../api/client';
import { createAccountStorage } from '../offline/accountStorage';
import { credentialStorage } from '../offline/credentialStorage';
import { clearFileCache, startFileCache } from '../offline/fileCache';
import { startInkStorage } from '../offline/inkStorage';
import { useApiQuery } from '../offline/queries';
import { queryClient } from '../offline/queryClient';
import { startQueryStorage } from '../offline/storedQueries';
import { startWriteQueue } from '../offline/writeQueue';
import { setActiveGroupId, usePreferencesStore } from '../stores/preferences';
import { type Credentials, credentialsSchema, useSessionStore } from '../stores/session';
import { writeHandlers } from './writeHandlers';

let stopCallbacks: (() => void)[] = [];

async function openAccount(credentials: Credentials): Promise<void> {
  // The cache loads first, so that the first accepted write finds the data that it updates.
  stopCallbacks = [
    await startQueryStorage(credentials.userId),
    startInkStorage(credentials.userId),
    await startWriteQueue(credentials, writeHandlers),
  ];
  await startFileCache(credentials.userId);
  useSessionStore.setState({ credentials, isExpired: false });
}

/** Removes everything of the account from this device, except its unsent writes. */
export async function closeAccount(): Promise<void> {
  const { credentials } = useSessionStore.getState();
  if (!credentials) return;
  for (const stop of stopCallbacks) stop();
  useSessionStore.setState({ credentials: null });
  setActiveGroupId(null);
  queryClient.clear();
  await Promise.all([credentialStorage.remove(), clearFileCache()]);
  await createAccountStorage(credentials.userId, 'cache').clear();
}

export async function restoreSession(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  const credentials = parseJson(credentialsSchema, (await credentialStorage.read()) ?? '');
  if (credentials) await openAccount(credentials);
}

export function useIsPhoneSignInOffered(): boolean {
  return useApiQuery(endpoints.getSignInMethods, {}).data?.methods.includes('phone') ?? false;
}

export async function sendSignInCode(address: SignInAddress): Promise<void> {
  await callApi(endpoints.sendSignInCode, { body: address });
}

export function verifySignInCode(input: SignInInput): Promise<Session> {
  return callApi(endpoints.createSession, { body: input });
}

/** A first sign-in passes the `profile` that the user has just entered. */
export async function completeSignIn({ token, user }: Session, profile?: Profile): Promise<void> {
  if (profile) await callApi(endpoints.updateUser, { body: profile }, { token });
  const credentials = { token, userId: user.id };
  await credentialStorage.write(JSON.stringify(credentials));
  await openAccount(credentials);
}

export async function signOut(): Promise<void> {
  // Signing out must work offline too; the discarded token then expires unused.
  callApi(endpoints.deleteSession, {}).catch(() => undefined);
  await closeAccount();
}

export async function signOutEverywhere(): Promise<void> {
  await callApi(endpoints.deleteAllSessions, {});
  await closeAccount();
}

export async function deleteAccount(): Promise<void> {
  const { credentials } = useSessionStore.getState();
  await callApi(endpoints.deleteAccount, {});
  await closeAccount();
  // The socket may have reported the revoked session first.
  useSessionStore.setState({ isExpired: false });
  if (credentials) await createAccountStorage(credentials.userId, 'queue').clear();
}
