import type { ReactElement, Ref } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/TextField';
import { spacing } from '@/theme';

import { CONTACT_METHODS, type ContactFormValues, type ContactMethod } from './contactsSchema';
import { PhoneField } from './PhoneField';

const INPUT_PROPS = {
  wechat: { keyboardType: 'ascii-capable', autoComplete: 'off' },
  email: { inputMode: 'email', autoComplete: 'email' },
} satisfies Record<string, Partial<TextFieldProps>>;

interface ContactFieldsProps {
  /** Returns a ref for the container of each field, for a form that scrolls to its errors. */
  getContainerRef?: (name: `contacts.${ContactMethod}`) => Ref<View>;
}

/** Edits the `contacts` field of the enclosing FormProvider. `contactsSchema` validates it. */
export function ContactFields({ getContainerRef }: ContactFieldsProps): ReactElement {
  return (
    <View style={styles.fields}>
      {CONTACT_METHODS.map((method) => (
        <View key={method} ref={getContainerRef?.(`contacts.${method}`)}>
          {method === 'phone' || method === 'whatsapp' ? (
            <PhoneField method={method} />
          ) : (
            <ContactTextField method={method} />
          )}
        </View>
      ))}
    </View>
  );
}

function ContactTextField({ method }: { method: 'wechat' | 'email' }): ReactElement {
  const { t } = useTranslation();
  const name = `contacts.${method}` as const;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<ContactFormValues, typeof name>({ name });
  return (
    <TextField
      ref={ref}
      label={t(`contacts.method.${method}`)}
      placeholder={t(`contacts.placeholder.${method}`)}
      autoCapitalize="none"
      autoCorrect={false}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...INPUT_PROPS[method]}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
