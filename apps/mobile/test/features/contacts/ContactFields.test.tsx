import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { ContactFields } from '@/features/contacts/ContactFields';
import { contactsSchema, toContactValues } from '@/features/contacts/contactsSchema';
import { i18n } from '@/i18n';

const NO_CONTACTS = { phone: null, whatsapp: null, wechat: null, email: null };
const onSubmit = jest.fn();

function ContactForm({ contacts }) {
  const form = useForm({
    resolver: zodResolver(z.object({ contacts: contactsSchema })),
    defaultValues: { contacts: toContactValues({ ...NO_CONTACTS, ...contacts }, 'US') },
  });
  return (
    <FormProvider {...form}>
      <ContactFields />
      <Button label="Save" onPress={() => form.handleSubmit(onSubmit)()} />
    </FormProvider>
  );
}

async function renderForm(contacts = {}) {
  onSubmit.mockClear();
  await i18n.changeLanguage('en');
  await renderRouter({ index: () => <ContactForm contacts={contacts} /> });
}

async function submitContacts() {
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSubmit.mock.lastCall?.[0].contacts;
}

test('empty fields are submitted as null', async () => {
  await renderForm();

  expect(await submitContacts()).toEqual(NO_CONTACTS);
});

test.each([
  ['Phone', '(212) 555-0142', { phone: '+12125550142' }],
  ['WhatsApp', '0034 612 34 56 78', { whatsapp: '+34612345678' }],
  ['WeChat', ' Ｃｈｅｎ_88 ', { wechat: 'Chen_88' }],
  ['WeChat', '(212) 555-0142', { wechat: '2125550142' }],
  ['E-mail', ' Chen＠Example。com ', { email: 'chen@example.com' }],
])('%s normalizes %s', async (label, text, expectedContact) => {
  await renderForm();

  await fireEvent.changeText(screen.getByLabelText(label), text);

  expect(await submitContacts()).toMatchObject(expectedContact);
});

test.each([
  ['Phone', '555-0142', /too short/],
  ['WeChat', '陈老板', /not your nickname/],
  ['E-mail', 'chen@', /like name@example.com/],
])('%s explains why %s is refused', async (label, text, expectedMessage) => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText(label), text);

  await submitContacts();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a typed number shows its parsed form and stays as typed', async () => {
  await renderForm();

  await fireEvent.changeText(screen.getByLabelText('Phone'), '2125550142');

  expect(screen.getByText('People will see +1 212 555 0142')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('2125550142');
});

test('leaving the field moves a typed calling code to the picker', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Phone'), '+34612345678');

  await fireEvent(screen.getByLabelText('Phone'), 'blur');

  expect(screen.getByRole('button', { name: 'Country code: +34' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('612 34 56 78');
});

test('a picked country applies to the typed number', async () => {
  await renderForm();
  await fireEvent.changeText(screen.getByLabelText('Phone'), '138 0013 8000');

  await fireEvent.press(screen.getAllByRole('button', { name: 'Country code: +1' })[0]);
  await fireEvent.changeText(screen.getByLabelText('Country, region or code'), 'china');
  await fireEvent.press(screen.getByRole('radio', { name: /\+86/ }));

  expect(await submitContacts()).toMatchObject({ phone: '+8613800138000' });
});

test('Same number copies the phone to WhatsApp', async () => {
  await renderForm({ phone: '+34612345678' });

  await fireEvent.press(screen.getByRole('button', { name: 'Same number' }));

  expect(await submitContacts()).toMatchObject({ whatsapp: '+34612345678' });
});

test.each(['+34612345678', '+4402079460000', '+99912345678'])(
  'the untouched number %s stays unchanged',
  async (phone) => {
    await renderForm({ phone });

    await fireEvent(screen.getByLabelText('Phone'), 'blur');

    expect(await submitContacts()).toMatchObject({ phone });
  }
);
