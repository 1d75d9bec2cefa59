import { pressButton } from '@test/support/interactions';
import { buildPage, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, screen } from '@testing-library/react-native';

import { FLUSHING, mockLocation, SHANGHAI } from '../cities/mockLocation';

jest.mock('expo-location');

const PROPOSAL_TITLE = 'Are you in New York?';
const UNAVAILABLE_MESSAGE = /We couldn’t find where you are/;

async function renderLocationStep() {
  mockApi.onGet('/posts').reply(200, buildPage([]));
  await renderApp('/', { cityId: null });
  await pressButton('Continue');
}

test('the system is not asked for location before the user agrees', async () => {
  const location = mockLocation();

  await renderLocationStep();

  await screen.findByText('Your location never leaves this phone.');
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a recent position proposes a city without a new fix', async () => {
  const location = mockLocation({ coords: SHANGHAI });
  location.getLastKnownPositionAsync.mockResolvedValue({ coords: FLUSHING });
  await renderLocationStep();

  await pressButton('Use my location');

  expect(await screen.findByText(PROPOSAL_TITLE)).toBeOnTheScreen();
});

test('the server receives the city and no position', async () => {
  mockLocation();
  await renderLocationStep();
  await pressButton('Use my location');

  await pressButton('Yes, show New York');

  await screen.findByText('No posts in New York yet — be the first');
  expect(mockApi.history.map(({ url, params, data }) => ({ url, params, data }))).toEqual([
    { url: '/posts', params: { cityId: 'us-new-york', page: 1 } },
  ]);
});

test('the user can choose a city other than the proposed one', async () => {
  mockLocation();
  await renderLocationStep();
  await pressButton('Use my location');

  await pressButton('Choose another city');
  await pressButton(/Boston/);

  expect(await screen.findByText('New in Boston')).toBeOnTheScreen();
});

test('a position far from every city opens the picker', async () => {
  mockLocation({ coords: SHANGHAI });
  await renderLocationStep();

  await pressButton('Use my location');

  expect(await screen.findByText(/We don’t list a city near you yet/)).toBeOnTheScreen();
});

test('disabled location services open the picker', async () => {
  mockLocation().getCurrentPositionAsync.mockRejectedValue(new Error('Services are disabled.'));
  await renderLocationStep();

  await pressButton('Use my location');

  expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

test('the picker opens after 8 seconds without a position', async () => {
  mockLocation().getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await renderLocationStep();
  await pressButton('Use my location');

  await act(() => jest.advanceTimersByTimeAsync(7900));
  expect(screen.queryByText(UNAVAILABLE_MESSAGE)).not.toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

test('a late position does not interrupt a manual choice', async () => {
  mockLocation().getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 5000, { coords: FLUSHING }))
  );
  await renderLocationStep();
  await pressButton('Use my location');
  await pressButton('Choose a city myself');

  await act(() => jest.advanceTimersByTimeAsync(6000));

  expect(screen.getByRole('heading', { name: 'Choose your city' })).toBeOnTheScreen();
  expect(screen.queryByText(PROPOSAL_TITLE)).not.toBeOnTheScreen();
});
