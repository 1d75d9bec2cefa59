import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressButton } from '@test/support/interactions';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';

import { openNewPostEditor, openPrefilledEditor } from '@/features/post-editor/openEditor';
import { usePublishedPostId } from '@/features/posts/publishedDrafts';

import {
  getIdempotencyKeys,
  publishPost,
  renderEditor,
  renderSignedIn,
  selectOption,
  typeText,
} from './support';

async function storeQuestionDraft() {
  await renderEditor();
  await typeText('Question', 'Any dentist?');
  await selectOption('Flushing');
  await screen.unmount();
}

test('default contacts alone create no draft', async () => {
  await renderEditor();

  expect(screen.queryByText('Draft saved')).toBeNull();
});

test('the first change saves a draft', async () => {
  await renderEditor();

  await typeText('Question', 'A');

  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  await storeQuestionDraft();

  await renderEditor();

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Any dentist?');
});

test('each category has its own draft', async () => {
  await storeQuestionDraft();

  await renderEditor('category=job');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a damaged draft does not take the others with it', async () => {
  await storeQuestionDraft();
  const damagedDraft = { state: { drafts: { job: { values: 7 } } } };
  await AsyncStorage.mergeItem('store.private.editorDrafts', JSON.stringify(damagedDraft));

  await renderEditor();

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Any dentist?');
});

test('a draft continued in another city drops its district', async () => {
  await storeQuestionDraft();

  await renderEditor('category=help', { cityId: 'es-madrid' });

  expect(await publishPost()).toMatchObject({ cityId: 'es-madrid', district: null });
});

test('discarding a draft empties the form', async () => {
  await storeQuestionDraft();
  await renderEditor();

  await pressButton('Start over');
  await pressButton('Discard');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
  expect(screen.queryByText('Draft saved')).toBeNull();
});

test('publishing deletes the draft', async () => {
  await storeQuestionDraft();
  await renderEditor();
  await publishPost();

  await act(() => openNewPostEditor('help'));

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue('');
});

describe('an assistant draft', () => {
  async function openAssistantDraft(options = {}) {
    await renderSignedIn('/');
    await screen.findByText('New York');
    await act(() =>
      openPrefilledEditor({
        draftId: 'draft-1',
        fields: { category: 'help', title: 'Where to renew a passport?', contactWechat: 'chen_88' },
        ...options,
      })
    );
    await screen.findByDisplayValue('Where to renew a passport?');
  }

  test('is published with its id as the idempotency key', async () => {
    await openAssistantDraft();

    await publishPost();

    expect(getIdempotencyKeys()).toEqual(['draft-1']);
  });

  test('is linked to its post', async () => {
    await openAssistantDraft();

    await publishPost();

    const { result } = await renderHook(() => usePublishedPostId('draft-1'));
    expect(result.current).toBe('post-1');
  });

  test('opens at its missing field', async () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus');
    jest
      .spyOn(View.prototype, 'measureLayout')
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 400, 358, 52));

    await openAssistantDraft({ focusField: 'body' });

    await waitFor(() =>
      expect(focus.mock.contexts.at(-1)?.props['aria-label']).toBe('Description')
    );
  });

  test('leaves the stored draft of its category alone', async () => {
    await storeQuestionDraft();
    await openAssistantDraft();
    await typeText('Description', 'It expires in May.');
    await publishPost();

    await act(() => openNewPostEditor('help'));

    expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Any dentist?');
  });
});
