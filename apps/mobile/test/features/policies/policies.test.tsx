import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { getServices } from '@/services/registry';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe.each(['/me', '/sign-in'])('from %s', (url) => {
  test.each([
    ['Safety tips', 'Renting a home'],
    ['Community rules', 'Never allowed'],
    ['Privacy notice', 'What we store'],
  ])('%s opens', async (title, sectionHeading) => {
    await renderApp(url);

    await fireEvent.press(await screen.findByText(title));

    expect(await screen.findByRole('heading', { name: sectionHeading })).toBeOnTheScreen();
  });

  test('Contact support opens the mail composer', async () => {
    await renderApp(url);

    await fireEvent.press(await screen.findByRole('button', { name: 'Contact support' }));

    expect(getServices().system.openUrl).toHaveBeenCalledWith(
      'mailto:support@example.com?subject=Qiaolin%20support'
    );
  });
});

test('a policy is shown in the UI language', async () => {
  await renderApp('/policies/rules', { language: 'zh' });

  expect(await screen.findByRole('heading', { name: '社区规则' })).toBeOnTheScreen();
});

test('the support address is copied on a phone without a mail app', async () => {
  jest.mocked(getServices().system.openUrl).mockRejectedValue(new Error('No handler for mailto.'));
  await renderApp('/policies/rules');

  await fireEvent.press(await screen.findByRole('button', { name: 'Contact support' }));

  await screen.findByText('Address copied. Write to support@example.com.');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('support@example.com');
});
