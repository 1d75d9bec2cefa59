import { microphone } from '@test/support/audioMock';
import { advanceTime, pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { publishPost, renderEditor, selectOption, typeText } from './support';

test('a job is published with its fields and the default contact', async () => {
  await renderEditor('category=job');
  await typeText('Title', ' 请送货司机\0 ');
  await selectOption('Driver');
  await typeText('Pay', '$1,200');
  await pressButton('Period: Per hour');
  await selectOption('Per week');
  await selectOption('Part time');
  await fireEvent(screen.getByLabelText('Lodging included'), 'valueChange', true);
  await typeText('Description', '有驾照即可');
  await selectOption('Flushing');

  expect(await publishPost()).toEqual({
    category: 'job',
    listingType: 'offer',
    title: '请送货司机',
    body: '有驾照即可',
    cityId: 'us-new-york',
    district: 'Flushing',
    photos: [],
    jobType: 'driver',
    employment: 'parttime',
    payAmount: 1200,
    payUnit: 'week',
    includesLodging: true,
    contactPhone: '+12125550142',
    contactWhatsapp: null,
    contactWechat: null,
    contactEmail: null,
  });
});

test('a job without pay has no pay unit', async () => {
  await renderEditor('category=job');
  await typeText('Title', 'Cook wanted');
  await selectOption('Restaurant');

  expect(await publishPost()).toMatchObject({ payAmount: null, payUnit: null });
});

test('a rental request is published with its budget and bedrooms', async () => {
  await renderEditor('category=rental');
  await selectOption('Seeking a home');
  await typeText('Title', 'Family of three');
  await selectOption('Whole unit');
  await typeText('Budget', '1.800');
  await pressButton(/Bedrooms/);
  await selectOption('2 bed');

  expect(await publishPost()).toMatchObject({
    listingType: 'request',
    rentalType: 'whole',
    rent: 1800,
    rentUnit: 'month',
    bedrooms: 2,
    availableFrom: new Date().toLocaleDateString('sv'),
  });
});

test('an item can be free', async () => {
  await renderEditor('category=item');
  await typeText('Title', 'Old sofa');
  await selectOption('Furniture');
  await typeText('Price', '0');

  expect(await publishPost()).toMatchObject({
    itemCategory: 'furniture',
    price: 0,
    condition: 'used',
  });
});

test('Save shows every error at once and sends nothing', async () => {
  await renderEditor('category=rental');
  await typeText('Phone', '');

  await pressButton('Save');

  for (const message of [
    'Write at least 4 characters.',
    'Choose one.',
    'Enter an amount.',
    'Add at least one contact',
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(getRequests('post', '/posts')).toEqual([]);
});

test('a post refused for its missing contact is published once it has one', async () => {
  await renderEditor();
  await typeText('Question', 'Any dentist?');
  await typeText('Phone', '');
  await pressButton('Save');

  await typeText('WeChat', 'chen_88');

  expect(screen.queryByText('Add at least one contact')).toBeNull();
  expect(await publishPost()).toMatchObject({ contactPhone: null, contactWechat: 'chen_88' });
});

test('the counter and the limit count an emoji once', async () => {
  await renderEditor();

  await typeText('Question', '😀'.repeat(60));

  expect(screen.getByText('60 / 60')).toBeOnTheScreen();
  expect((await publishPost()).title).toBe('😀'.repeat(60));
});

test.each([
  ['Question', 60],
  ['Description', 2000],
])('an oversize %s is refused but not cut', async (label, maxLength) => {
  const text = '字'.repeat(maxLength + 1);
  await renderEditor();
  await typeText(label, text);

  await pressButton('Save');

  expect(screen.getByText(`Shorten this to ${maxLength} characters.`)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(screen.getByLabelText(label)).not.toHaveProp('maxLength');
});

test('each field has its keyboard and autofill', async () => {
  await renderEditor('category=job');

  expect(
    ['Pay', 'Phone', 'WeChat', 'E-mail'].map((label) => screen.getByLabelText(label).props)
  ).toMatchObject([
    { inputMode: 'decimal', autoComplete: 'off' },
    { inputMode: 'tel', autoComplete: 'tel' },
    { keyboardType: 'ascii-capable', autoCapitalize: 'none', autoCorrect: false },
    { inputMode: 'email', autoComplete: 'email' },
  ]);
});

test.each(['Title', 'Pay', 'Phone'])(
  'typing in %s re-renders no other control',
  async (typedLabel) => {
    const labels = ['Close', 'Title', 'Job type', 'Pay', 'Description', 'Phone', 'WeChat', 'Save'];
    await renderEditor('category=job');
    await typeText(typedLabel, '1');
    await advanceTime(1000);
    // React creates a new props object for each element that it renders again.
    const previousProps = labels.map((label) => screen.getByLabelText(label).props);

    await typeText(typedLabel, '12');

    const renderedLabels = labels.filter(
      (label, index) => screen.getByLabelText(label).props !== previousProps[index]
    );
    expect(renderedLabels).toEqual([typedLabel]);
  }
);

describe('dictation', () => {
  async function startDictatingDescription() {
    await renderEditor();
    await typeText('Description', 'Two kids.');
    await userEvent.press(screen.getAllByRole('button', { name: 'Voice input' })[1]);
    await pressButton('Agree and continue');
  }

  test('the transcript is appended to the field whose microphone was pressed', async () => {
    mockApi
      .onPost('/translate/speech')
      .reply(200, { transcript: 'Weekends only.', translation: '' });
    await startDictatingDescription();
    await advanceTime(2000);

    await pressButton('Finish recording');

    expect(await screen.findByDisplayValue('Two kids. Weekends only.')).toBeOnTheScreen();
  });

  test('a running recording blocks Save', async () => {
    await startDictatingDescription();

    await screen.findByText('Finish or cancel the voice input to save.');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a denied microphone leaves a settings link in place of the voice buttons', async () => {
    microphone.promptResult = 'denied';

    await startDictatingDescription();

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Voice input' })).toBeNull();
  });
});
