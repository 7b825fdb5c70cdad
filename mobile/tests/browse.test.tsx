import { endpoints } from '@ripieno/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { useBrowseStore } from '../src/stores/browse';
import { launchApp, standIn } from './support/app';
import { buildPage, group } from './support/records';

const page = {
  ...group,
  name: 'Harbour Sinfonia',
  town: '',
  logoRef: group.id,
  coverRef: null,
  conductor: '',
  foundedYear: 2009,
  rehearsalDays: ['monday'],
  rehearsalTime: '19:15',
  rehearsalVenue: '',
  level: null,
  audition: null,
  fees: '',
  website: '',
  concertCount: 0,
  composerCount: 0,
  vacantParts: [],
  vacancies: [],
  partSizes: [],
  topComposers: [],
};

beforeEach(async () => {
  useBrowseStore.setState(useBrowseStore.getInitialState());
  standIn.setResponse(
    endpoints.searchGroups,
    buildPage({ ...page, isActive: true, introExcerpt: '', match: null }),
  );
  standIn.setResponse(endpoints.getGroupPage, page);
  await launchApp({ isSignedIn: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Find a group or a concert' }));
  await screen.findByText(page.name);
});

test('quick typing sends one search', async () => {
  for (const text of ['d', 'dv', 'dvo'])
    fireEvent.changeText(screen.getByLabelText('Name, town or music'), text);
  await waitFor(() =>
    expect(standIn.listRequests(endpoints.searchGroups).map(({ query }) => query.q)).toEqual([
      '',
      'dvo',
    ]),
  );
});

test('sharing a group hands its web address to the system’s share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  fireEvent.press(screen.getByText(page.name));
  fireEvent.press(await screen.findByLabelText('Share'));
  expect(share).toHaveBeenCalledWith({
    message: page.name,
    url: `${process.env.EXPO_PUBLIC_API_URL}/groups/${page.id}`,
  });
});
