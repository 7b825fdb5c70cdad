import { type AccountStorage, createAccountStorage } from './accountStorage';
import {
  type CachedFile,
  type FileIndex,
  findCachedFile,
  type Pin,
  selectEvictions,
  useFileCacheStore,
} from './fileCacheStore';
import { createFileStore, type FileStore, type OpenFile } from './fileStore';
import { readFileIndex, writeIndexChanges } from './storedFileIndex';

type RemoteFile = Omit<CachedFile, 'openedAt'>;

interface CacheSession {
  fileStore: FileStore;
  storage: AccountStorage;
  downloads: Map<string, Promise<void>>;
}

const { getInitialState, getState, setState } = useFileCacheStore;

let activeSession: CacheSession | null = null;

function getSession(): CacheSession {
  if (!activeSession) throw new Error('The file cache is used without a signed-in account');
  return activeSession;
}

/** Does nothing once `session` has ended, so that a late result never reaches the next account. */
function updateIndex(
  session: CacheSession,
  update: (index: FileIndex) => Partial<FileIndex>,
): void {
  if (session !== activeSession) return;
  const previousIndex = getState();
  setState(update);
  void writeIndexChanges(session.storage, previousIndex, getState());
}

async function deleteFiles(session: CacheSession, fileRefs: string[]): Promise<void> {
  if (fileRefs.length === 0) return;
  updateIndex(session, ({ files }) => ({
    files: files.filter(({ fileRef }) => !fileRefs.includes(fileRef)),
  }));
  await Promise.allSettled(fileRefs.map((fileRef) => session.fileStore.deleteFile(fileRef)));
}

/** Unavailable storage must not prevent sign-in or sign-out; a download reports its own failure. */
function listStoredRefs(fileStore: FileStore): Promise<string[]> {
  return fileStore.listFileRefs().catch(() => []);
}

/** Loads an account's index and reconciles it with the files that are really on the device. */
export async function startFileCache(userId: string): Promise<void> {
  const storage = createAccountStorage(userId, 'cache/files');
  const fileStore = createFileStore(userId);
  const index = await readFileIndex(storage);
  const storedRefs = await listStoredRefs(fileStore);

  activeSession = { fileStore, storage, downloads: new Map() };
  setState({
    ...getInitialState(),
    files: index.files.filter(({ fileRef }) => storedRefs.includes(fileRef)),
    pins: index.pins,
  });
  const unlistedRefs = storedRefs.filter((fileRef) => !findCachedFile(getState(), fileRef));
  await deleteFiles(activeSession, unlistedRefs);
}

/** Ends the session and deletes its files. The index is cleared with the account's other caches. */
export async function clearFileCache(): Promise<void> {
  const session = activeSession;
  if (!session) return;
  activeSession = null;
  setState(getInitialState());
  await deleteFiles(session, await listStoredRefs(session.fileStore));
}

async function downloadFile(session: CacheSession, file: RemoteFile): Promise<void> {
  await session.fileStore.downloadFile(file.fileRef, file.byteCount);
  if (session !== activeSession) return session.fileStore.deleteFile(file.fileRef);

  // Eviction follows the download, so that a failed download costs no cached file.
  const evictedRefs = selectEvictions(getState(), file.byteCount).map(({ fileRef }) => fileRef);
  updateIndex(session, ({ files }) => ({ files: [...files, { ...file, openedAt: null }] }));
  await deleteFiles(session, evictedRefs);
}

function publishDownloads(session: CacheSession): void {
  if (session === activeSession) setState({ downloadingRefs: [...session.downloads.keys()] });
}

/** Downloads `file` unless it is cached. Concurrent calls share one download. */
export async function cacheFile(file: RemoteFile): Promise<void> {
  const session = getSession();
  if (findCachedFile(getState(), file.fileRef)) return;
  const download =
    session.downloads.get(file.fileRef) ??
    downloadFile(session, file).finally(() => {
      session.downloads.delete(file.fileRef);
      publishDownloads(session);
    });
  session.downloads.set(file.fileRef, download);
  publishDownloads(session);
  await download;
}

/** Opens a cached file, which is not evicted until it is closed. Null when it is not cached. */
export async function openCachedFile(fileRef: string): Promise<OpenFile | null> {
  const session = getSession();
  if (!findCachedFile(getState(), fileRef)) return null;
  const openFile = await session.fileStore.openFile(fileRef);
  if (!openFile) {
    // The browser or the user has cleared the storage.
    await deleteFiles(session, [fileRef]);
    return null;
  }

  const openedAt = Date.now();
  updateIndex(session, ({ files }) => ({
    files: files.map((file) => (file.fileRef === fileRef ? { ...file, openedAt } : file)),
  }));
  setState(({ openRefs }) => ({ openRefs: [...openRefs, fileRef] }));
  return {
    uri: openFile.uri,
    close() {
      openFile.close();
      setState(({ openRefs }) => ({
        openRefs: openRefs.filter((_ref, index) => index !== openRefs.indexOf(fileRef)),
      }));
    },
  };
}

export function setPinned(pin: Pin, isPinned: boolean): void {
  updateIndex(getSession(), ({ pins }) => {
    const otherPins = pins.filter(({ partScoreId }) => partScoreId !== pin.partScoreId);
    return { pins: isPinned ? [...otherPins, pin] : otherPins };
  });
}

export function setUpcomingScores(groupId: string, partScoreIds: string[]): void {
  setState(({ upcomingScoreIds }) => ({
    upcomingScoreIds: { ...upcomingScoreIds, [groupId]: partScoreIds },
  }));
}

/** Deletes the files and pins of every group that is not in `groupIds`. */
export async function retainGroupFiles(groupIds: string[]): Promise<void> {
  const session = activeSession;
  if (!session) return;
  const isRetained = ({ groupId }: { groupId: string }): boolean => groupIds.includes(groupId);
  const { files, pins } = getState();
  if (!pins.every(isRetained)) updateIndex(session, () => ({ pins: pins.filter(isRetained) }));
  const staleRefs = files.filter((file) => !isRetained(file)).map(({ fileRef }) => fileRef);
  await deleteFiles(session, staleRefs);
}
