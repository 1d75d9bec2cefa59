import { buildPost } from '@test/support/factories';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** The router reads the launch URL from expo-linking on iOS, and from React Native on Android. */
function setLaunchUrl(url) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
}

test('the app’s link opens its post on a cold start before onboarding', async () => {
  mockApi.onGet('/posts/post-1').reply(200, buildPost());
  setLaunchUrl('qiaolin://posts/post-1');

  await renderApp(null, { cityId: null });

  expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
});
