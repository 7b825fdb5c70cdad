import { endpoints } from '@ripieno/core';
import type {
  Profile,
  Session,
  SignInAddress,
  SignInInput,
} from '@ripieno/core/contracts/accounts';
import { parseJson } from '@ripieno/core/rules/json';
import { callApi } from '../api/client';
import { restoreServerTime } from '../api/serverClock';
import { createAccountStorage } from '../offline/accountStorage';
import { credentialStorage } from '../offline/credentialStorage';
import { clearFileCache, startFileCache } from '../offline/fileCache';
import { startInkStorage } from '../offline/inkStorage';
import { otherTabs } from '../offline/otherTabs';
import { useApiQuery } from '../offline/queries';
import { queryClient } from '../offline/queryClient';
import { startQueryStorage } from '../offline/storedQueries';
import { startWriteQueue } from '../offline/writeQueue';
import { useBrowseStore } from '../stores/browse';
import { PUBLIC_FEED_ID, selectFeed } from '../stores/community';
import { setActiveGroupId, usePreferencesStore } from '../stores/preferences';
import { type Credentials, credentialsSchema, useSessionStore } from '../stores/session';
import { writeHandlers } from './writeHandlers';

let stopCallbacks: (() => void)[] = [];
let lastTransition: Promise<unknown> = Promise.resolve();

/** Opens and closes accounts one at a time: a tap, a 401 and another tab can each start one. */
function runTransition(transition: () => Promise<void>): Promise<void> {
  const result = lastTransition.then(transition);
  lastTransition = result.catch(() => undefined);
  return result;
}

async function readCredentials(): Promise<Credentials | null> {
  return parseJson(credentialsSchema, (await credentialStorage.read()) ?? '');
}

/** Keeps the credentials of a newer session that another tab has stored. */
async function removeCredentials(token: string): Promise<void> {
  if ((await readCredentials())?.token === token) await credentialStorage.remove();
}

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

/** State that is held outside the screens outlives them, and would reach the next user. */
function resetViewState(): void {
  setActiveGroupId(null);
  useBrowseStore.setState(useBrowseStore.getInitialState());
  selectFeed(PUBLIC_FEED_ID);
}

/** Removes everything of the account from this device, except its unsent writes. */
async function clearAccount({ token, userId }: Credentials): Promise<void> {
  if (useSessionStore.getState().credentials?.token !== token) return;
  // Subscribers run synchronously, so they can still enqueue a write for this account.
  useSessionStore.setState({ credentials: null });
  for (const stop of stopCallbacks) stop();
  resetViewState();
  queryClient.clear();
  await Promise.all([removeCredentials(token), clearFileCache()]);
  await createAccountStorage(userId, 'cache').clear();
}

export async function closeAccount(): Promise<void> {
  const { credentials } = useSessionStore.getState();
  if (credentials) await runTransition(() => clearAccount(credentials));
}

/** Does nothing when the account is open already, as it is when Android recreates the activity. */
async function switchAccount(credentials: Credentials | null): Promise<void> {
  const openCredentials = useSessionStore.getState().credentials;
  if (credentials?.token === openCredentials?.token) return;
  if (openCredentials) await clearAccount(openCredentials);
  if (credentials) await openAccount(credentials);
}

function openStoredAccount(): Promise<void> {
  return runTransition(async () => switchAccount(await readCredentials()));
}

/** Opens the stored account, and follows later sign-ins and sign-outs in other browser tabs. */
export async function restoreSession(): Promise<void> {
  await Promise.all([usePreferencesStore.persist.rehydrate(), restoreServerTime()]);
  otherTabs.setCredentialsListener(() => void openStoredAccount());
  await openStoredAccount();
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
  await runTransition(() => switchAccount(credentials));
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
