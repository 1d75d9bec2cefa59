import { pressButton } from '@test/support/interactions';
import { getRequests } from '@test/support/mockApi';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildDraftReply, renderAssistant } from './support';

test('Publish returns to a form that holds edits, and does not post the original', async () => {
  await renderAssistant([buildDraftReply()]);
  await pressButton('Edit in form');
  await fireEvent.changeText(await screen.findByDisplayValue('900'), '950');
  await pressButton('Close');

  await pressButton('Publish');

  expect(await screen.findByDisplayValue('950')).toBeOnTheScreen();
  expect(getRequests('post', '/posts')).toEqual([]);
});
