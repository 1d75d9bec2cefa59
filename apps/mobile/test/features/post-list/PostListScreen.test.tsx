import { buildPost } from '@test/support/factories';
import { buildPage, getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

function getLastListParams() {
  return getRequests('get', '/posts').at(-1).params;
}

async function renderRentals(posts = [buildPost()]) {
  mockApi.onGet('/posts').reply(200, buildPage(posts));
  await renderApp('/browse?category=rental');
  await screen.findByRole('heading', { name: 'Rentals' });
}

async function applyPriceRange(minPrice, maxPrice, buttonName = 'Filters') {
  await fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await fireEvent.changeText(screen.getByLabelText('Min'), minPrice);
  await fireEvent.changeText(screen.getByLabelText('Max'), maxPrice);
  await fireEvent.press(screen.getByRole('button', { name: 'Show results' }));
}

test('a card shows the title, rent, district and age', async () => {
  await renderRentals();

  expect(await screen.findByRole('link')).toHaveTextContent(
    /Sunny room by the 7 train\$900 \/month.*Elmhurst · just now/
  );
});

test('a chip filters by rental type', async () => {
  await renderRentals();

  await fireEvent.press(screen.getByRole('radio', { name: 'Shared' }));

  await waitFor(() => expect(getLastListParams()).toMatchObject({ rentalType: 'shared' }));
});

test('a typed price reaches the API as a number with its unit', async () => {
  await renderRentals();

  await applyPriceRange('', '$1,200');

  await waitFor(() =>
    expect(getLastListParams()).toMatchObject({ maxPrice: 1200, priceUnit: 'month' })
  );
});

test('a maximum below the minimum shows its cause', async () => {
  await renderRentals();

  await applyPriceRange('900', '500');

  expect(await screen.findByText('The maximum is below the minimum.')).toBeOnTheScreen();
});

test('Retry loads the list after a timeout', async () => {
  mockApi.onGet('/posts').timeoutOnce();
  await renderRentals();

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Sunny room by the 7 train')).toBeOnTheScreen();
});

test('Clear filters empties the search box', async () => {
  await renderRentals([]);
  await fireEvent.changeText(screen.getByLabelText('Search rentals'), 'balcony');

  await fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(screen.getByLabelText('Search rentals')).toHaveDisplayValue('');
});

test('the Price chip shows the range that its sheet sets', async () => {
  await renderRentals();

  await applyPriceRange('500', '900', 'Price');

  expect(await screen.findByRole('button', { name: '$500–$900/month' })).toBeOnTheScreen();
});

test('Reset in the price sheet keeps the other filters', async () => {
  mockApi.onGet('/posts').reply(200, buildPage([]));
  await renderApp('/browse?category=item&district=Flushing&maxPrice=50');
  await fireEvent.press(await screen.findByRole('button', { name: 'Up to $50' }));

  await fireEvent.press(screen.getByRole('button', { name: 'Reset' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Show results' }));

  await waitFor(() =>
    expect(getLastListParams()).toEqual({
      cityId: 'us-new-york',
      category: 'item',
      district: 'Flushing',
      page: 1,
    })
  );
});

test('another category keeps the query and drops the price range', async () => {
  mockApi.onGet('/posts').reply(200, buildPage([]));
  await renderApp('/browse?q=room');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Rentals' }));
  await applyPriceRange('', '900');

  await fireEvent.press(screen.getByRole('radio', { name: 'Jobs' }));

  await waitFor(() =>
    expect(getLastListParams()).toEqual({
      cityId: 'us-new-york',
      category: 'job',
      q: 'room',
      page: 1,
    })
  );
});
