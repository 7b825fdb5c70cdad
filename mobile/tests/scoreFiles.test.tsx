import { endpoints } from '@ripieno/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cacheFile } from '../src/offline/fileCache';
import { MAX_CACHE_BYTES, selectEvictions, useFileCacheStore } from '../src/offline/fileCacheStore';
import { signOut } from '../src/services/session';
import { launchApp, restartApp, standIn } from './support/app';
import { blobUtil, deviceFiles } from './support/blobUtil';
import { buildPage, event, group, user } from './support/records';
import { buildScoreFile, PDF_CONTENT, score, work } from './support/scoreRecords';

const scorePath = `/documents/scores/${user.id}/${score.fileRef}.pdf`;

const cacheNewFile = () =>
  cacheFile({ ...buildScoreFile(), partScoreId: score.id, groupId: group.id });

async function openScoresTab() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Scores' }));
}

async function launchWithPrefetchedScore() {
  const plan = [{ time: null, workId: work.id, title: work.title, note: '' }];
  standIn.setResponse(endpoints.listEvents, buildPage({ ...event, plan }));
  await launchApp();
  await openScoresTab();
  await screen.findByText('Ready offline');
}

beforeEach(() => {
  const myWork = { ...work, parts: score.parts, scores: [score], isTacet: false };
  standIn.setResponse(endpoints.getMyScores, { works: [myWork], programmes: [] });
  standIn.setResponse(endpoints.listPartScores, buildPage(score));
  standIn.setResponse(endpoints.getPartScore, score);
  standIn.setDownload(endpoints.getFile, PDF_CONTENT);
});

test('the next rehearsal’s part is prefetched and survives an offline restart', async () => {
  await launchWithPrefetchedScore();
  standIn.setFault({ kind: 'drop' });
  await restartApp();
  await openScoresTab();

  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  expect([...deviceFiles]).toEqual([[scorePath, PDF_CONTENT]]);
});

test('a pinned part is downloaded and stays pinned after a restart', async () => {
  await launchApp();
  await openScoresTab();
  await screen.findByText('Not downloaded');
  fireEvent.press(screen.getByRole('button', { name: 'Pin Nocturne, Violin II' }));
  await screen.findByText('Ready offline · Pinned');
  await restartApp();
  await openScoresTab();

  expect(await screen.findByText('Ready offline · Pinned')).toBeOnTheScreen();
});

test.each([
  ['a truncated download', () => standIn.setDownload(endpoints.getFile, PDF_CONTENT.slice(0, 9))],
  ['a captive portal', () => standIn.setFault({ kind: 'captivePortal' }, endpoints.getFile)],
  [
    'an error response',
    () => standIn.setFault({ kind: 'refuse', status: 500, message: 'Failed.' }, endpoints.getFile),
  ],
])('%s stores nothing and leaves the cached copy', async (_description, injectFault) => {
  await launchWithPrefetchedScore();
  injectFault();

  await expect(cacheNewFile()).rejects.toThrow();
  expect([...deviceFiles]).toEqual([[scorePath, PDF_CONTENT]]);
});

test('a refused download keeps the non-ASCII characters of its message', async () => {
  const message = 'This part isn’t yours.';
  standIn.setFault({ kind: 'refuse', status: 403, message }, endpoints.getFile);
  await launchApp();
  await openScoresTab();

  await expect(cacheNewFile()).rejects.toThrow(message);
});

test('a full device says so instead of downloading', async () => {
  await launchApp();
  await openScoresTab();
  jest.spyOn(blobUtil.fs, 'df').mockResolvedValueOnce({ internal_free: '5' });

  await expect(cacheNewFile()).rejects.toThrow('There is no room');
  expect(standIn.listRequests(endpoints.getFile)).toEqual([]);
});

test('a partial download of a killed app is deleted at the next launch', async () => {
  deviceFiles.set(scorePath.replace('.pdf', '.partial.pdf'), '%PDF');
  await launchApp();

  await waitFor(() => expect(deviceFiles.size).toBe(0));
});

test('signing out deletes the files', async () => {
  await launchWithPrefetchedScore();
  await signOut();

  expect(deviceFiles.size).toBe(0);
});

test('a download that ends after sign-out is discarded', async () => {
  await launchApp();
  await openScoresTab();
  standIn.setFault({ kind: 'delay', delayMs: 300 }, endpoints.getFile);
  const download = cacheNewFile();
  await signOut();
  await download;

  expect(deviceFiles.size).toBe(0);
});

describe('eviction from a full cache', () => {
  const byteCount = MAX_CACHE_BYTES / 5;
  const files = ['pinned', 'upcoming', 'open', 'older', 'newer'].map((id, openedAt) => ({
    fileRef: id,
    partScoreId: id,
    groupId: group.id,
    byteCount,
    openedAt,
  }));
  const state = {
    ...useFileCacheStore.getInitialState(),
    files: files.reverse(),
    pins: [{ partScoreId: 'pinned', groupId: group.id }],
    upcomingScoreIds: { [group.id]: ['upcoming'] },
    openRefs: ['open'],
  };
  const listEvictedRefs = (incomingBytes) =>
    selectEvictions(state, incomingBytes).map(({ fileRef }) => fileRef);

  test('starts with the least recently opened file and stops at the cap', () => {
    expect(listEvictedRefs(byteCount)).toEqual(['older']);
  });

  test('never takes a pinned, upcoming or open file', () => {
    expect(listEvictedRefs(MAX_CACHE_BYTES)).toEqual(['older', 'newer']);
  });
});
