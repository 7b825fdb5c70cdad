import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Share } from 'react-native';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { launchApp, restartApp, standIn } from './support/app';
import { buildPage, group } from './support/records';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const entry = {
  id: randomUUID(),
  title: 'Requiem in D minor',
  subtitle: '',
  composer: 'Wolfgang Amadeus Mozart',
  composerSurname: 'Mozart',
  composerId: null,
  catalogNo: 'K. 626',
  genre: 'vocal',
  durationMinutes: 50,
  instrumentation: 'SATB',
  movements: [],
  status: 'rehearsing',
  edition: '',
  notes: '',
  lastPlayedAt: null,
  isOwnWork: false,
};

async function openScreen(name, params) {
  await screen.findByText('Tutti rehearsal');
  act(() => rootNavigationRef.navigate(name, params));
}

beforeEach(() => launchApp());

test('the repertoire can be searched offline after a restart', async () => {
  const otherEntry = { ...entry, id: randomUUID(), title: 'Ave verum corpus', catalogNo: 'K. 618' };
  standIn.setResponse(endpoints.listRepertoire, buildPage(entry, otherEntry));
  await openScreen('Repertoire', { groupId: group.id });
  await screen.findByText(otherEntry.title);
  standIn.setFault({ kind: 'drop' });
  await restartApp();

  await openScreen('Repertoire', { groupId: group.id });
  await screen.findByText(otherEntry.title);
  fireEvent.changeText(screen.getByLabelText('Search the repertoire'), 'k626');
  await waitFor(() => expect(screen.queryByText(otherEntry.title)).toBeNull());
  expect(screen.getByText(entry.title)).toBeOnTheScreen();
});

test('a work is shared through the system sheet with its web address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  standIn.setResponse(endpoints.getWork, { ...entry, isInCatalogue: true });
  await openScreen('Work', { workId: entry.id });

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  expect(share).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining(`/works/${entry.id}`) }),
  );
});

test('a history file over the limit is refused without an upload', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/seasons.csv', name: 'seasons.csv', size: 6_000_000 }],
  });
  await openScreen('HistoryImport', { groupId: group.id });

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  await screen.findByText('This file is over the limit of 5 MB.');
  expect(standIn.listRequests(endpoints.previewHistoryImport)).toEqual([]);
});
