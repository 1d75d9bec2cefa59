import { fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { getServices } from '@/services/registry';

import { getButton, renderPost } from './support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ALL_CONTACTS = {
  contactPhone: '+12125550142',
  contactWhatsapp: '+34612345678',
  contactWechat: 'lin_jie88',
  contactEmail: 'lin+rooms@example.com',
};
const TITLE = '单间 A&B #2, 100% $& {{title}}?';
const GREETING = encodeURIComponent(`Hi, I saw your post “${TITLE}” on Qiaolin.`);

beforeEach(() => jest.mocked(setStringAsync).mockClear());

test.each([
  ['contactPhone', 'CallText'],
  ['contactWhatsapp', 'WhatsApp'],
  ['contactWechat', 'WeChat'],
  ['contactEmail', 'E-mail'],
])('a post with only %s has only its buttons', async (fieldName, expectedLabels) => {
  await renderPost({ contactPhone: null, [fieldName]: ALL_CONTACTS[fieldName] });

  expect(screen.getByLabelText('Contact the poster')).toHaveTextContent(expectedLabels);
});

test('a post with every contact has five buttons', async () => {
  await renderPost(ALL_CONTACTS);

  expect(within(screen.getByLabelText('Contact the poster')).getAllByRole('button')).toHaveLength(
    5
  );
});

test.each([
  ['Call', 'tel:+12125550142'],
  ['Text', `sms:+12125550142${Platform.select({ ios: '&', android: '?' })}body=${GREETING}`],
  ['WhatsApp', `https://wa.me/34612345678?text=${GREETING}`],
  ['WeChat', 'weixin://'],
  [
    'E-mail',
    `mailto:lin%2Brooms@example.com?subject=${encodeURIComponent(TITLE)}&body=${GREETING}`,
  ],
])('%s opens its link', async (label, expectedUrl) => {
  await renderPost({ ...ALL_CONTACTS, title: TITLE });

  await fireEvent.press(getButton(label));

  expect(getServices().system.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('WeChat copies the ID', async () => {
  await renderPost(ALL_CONTACTS);

  await fireEvent.press(getButton('WeChat'));

  expect(setStringAsync).toHaveBeenCalledWith('lin_jie88');
});

test('a long press copies the contact and opens nothing', async () => {
  await renderPost();

  await fireEvent(getButton('Call'), 'longPress');

  expect(setStringAsync).toHaveBeenCalledWith('+1 212 555 0142');
  expect(getServices().system.openUrl).not.toHaveBeenCalled();
});

test('a contact that no app opens can be copied', async () => {
  await renderPost(ALL_CONTACTS);
  jest.mocked(getServices().system.openUrl).mockRejectedValue(new Error('No activity found.'));
  await fireEvent.press(getButton('E-mail'));

  await fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  expect(setStringAsync).toHaveBeenCalledWith('lin+rooms@example.com');
});
