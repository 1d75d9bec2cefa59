import { buildPage, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { AppState } from 'react-native';

import { getServices } from '@/services/registry';

import { mockLocation } from './mockLocation';

jest.mock('expo-location');
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

const DENIED_MESSAGE = 'Location is off, so pick a city below.';

async function renderPicker(cityId = 'es-madrid') {
  mockApi.onGet('/posts').reply(200, buildPage([]));
  await renderApp('/city-picker', { cityId });
  await screen.findByRole('heading', { name: 'Choose your city' });
}

async function requestLocation(options) {
  mockLocation(options);
  await renderPicker();
  await fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
}

function getFirstCountryHeading() {
  const [_title, country] = screen.getAllByRole('heading');
  return country;
}

test('the country of the current city comes first', async () => {
  await renderPicker();

  expect(getFirstCountryHeading()).toHaveTextContent('Spain');
});

test('before onboarding, the time zone selects the first country', async () => {
  jest.mocked(Localization.getCalendars).mockReturnValue([{ timeZone: 'Europe/Rome' }]);

  await renderPicker(null);

  expect(getFirstCountryHeading()).toHaveTextContent('Italy');
});

test('the current city is marked', async () => {
  await renderPicker();

  expect(screen.getByRole('button', { name: 'Madrid, current city' })).toBeOnTheScreen();
});

test('a city found by a district names that district', async () => {
  await renderPicker();

  await fireEvent.changeText(screen.getByRole('searchbox'), '法拉盛');

  expect(screen.getByRole('button', { name: /New York/ })).toHaveTextContent(/Flushing/);
});

test('the no-match action restores the list', async () => {
  await renderPicker();
  await fireEvent.changeText(screen.getByRole('searchbox'), 'Atlantis');

  await fireEvent.press(screen.getByRole('button', { name: 'Show all cities' }));

  expect(screen.getByRole('button', { name: /Barcelona/ })).toBeOnTheScreen();
});

test('the location row selects the nearest city', async () => {
  await requestLocation({ granted: true });

  expect(await screen.findByRole('heading', { name: 'New in New York' })).toBeOnTheScreen();
});

test('a denied permission offers Settings', async () => {
  await requestLocation({ granted: false });

  await fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(getServices().system.openSettings).toHaveBeenCalled();
});

test('granting the permission in Settings removes the banner', async () => {
  await requestLocation({ granted: false });
  await screen.findByText(DENIED_MESSAGE);
  const [_event, onAppStateChange] = jest.mocked(AppState).addEventListener.mock.lastCall;

  mockLocation({ granted: true });
  await act(() => onAppStateChange('active'));

  expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
});
