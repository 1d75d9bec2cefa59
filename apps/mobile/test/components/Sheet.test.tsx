import { buildPage, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

test("Android's back button closes a sheet", async () => {
  mockApi.onGet('/posts').reply(200, buildPage([]));
  await renderApp('/browse?category=help');
  await fireEvent.press(await screen.findByRole('button', { name: 'Filters' }));

  const [modal] = screen.container.queryAll((element) => element.type === 'Modal');
  await fireEvent(modal, 'requestClose');

  expect(screen.queryByRole('heading', { name: 'Filters' })).toBeNull();
});
