import { buildPost } from '@test/support/factories';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const RENTAL_TIP = 'See the room before you pay a deposit.';

function renderPost(overrides = {}) {
  mockApi.onGet('/posts/post-1').reply(200, buildPost(overrides));
  return renderApp('/posts/post-1');
}

test('an offer shows the tip of its category', async () => {
  await renderPost();

  expect(await screen.findByText(RENTAL_TIP)).toBeOnTheScreen();
});

test('a request shows a tip for the person who responds', async () => {
  await renderPost({ listingType: 'request' });

  expect(await screen.findByText('Meet in person before you agree to anything.')).toBeOnTheScreen();
});

test('scam warnings replace the tip', async () => {
  await renderPost({ scamWarnings: ['pay_before_viewing', 'gift_cards'] });

  expect(await screen.findByText('Don’t pay before you see it')).toBeOnTheScreen();
  expect(screen.getByText('Don’t pay with gift cards or crypto')).toBeOnTheScreen();
  expect(screen.queryByText(RENTAL_TIP)).toBeNull();
});

test('a scam warning links to the safety tips', async () => {
  const app = await renderPost({ scamWarnings: ['gift_cards'] });

  await fireEvent.press(await screen.findByRole('button', { name: 'How to spot a scam' }));

  expect(app.getPathname()).toBe('/policies/safety');
});
