import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { InlineSelect } from '@/components/InlineSelect';
import { TextField } from '@/components/TextField';
import { spacing } from '@/theme';

import type { ContactFormValues } from './contactsSchema';
import { CountrySheet } from './CountrySheet';
import {
  formatPhoneNumber,
  getCallingCode,
  parsePhoneInput,
  type PhoneInput,
  splitPhoneNumber,
} from './phoneNumbers';

export function PhoneField({ method }: { method: 'phone' | 'whatsapp' }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = `contacts.${method}` as const;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<ContactFormValues, typeof name>({ name });
  const e164 = value.untouchedNumber ?? parsePhoneInput(value).e164;

  function formatOnBlur(): void {
    if (e164 && !value.untouchedNumber) onChange(splitPhoneNumber(e164, value.countryCode));
    onBlur();
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t(`contacts.method.${method}`)}
        placeholder={t('contacts.placeholder.number')}
        inputMode="tel"
        autoComplete="tel"
        leading={
          <InlineSelect
            label={t('contacts.countryCode')}
            value={getCallingCode(value.countryCode)}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        trailing={
          method === 'whatsapp' && value.text === '' && <SameAsPhoneButton onCopy={onChange} />
        }
        hint={e164 && t('contacts.parsedNumber', { number: formatPhoneNumber(e164) })}
        error={fieldState.error?.message}
        value={value.text}
        onChangeText={(text) => onChange({ countryCode: value.countryCode, text })}
        onBlur={formatOnBlur}
      />
      {isSheetOpen && (
        <CountrySheet
          value={value.countryCode}
          onChange={(countryCode) => onChange({ countryCode, text: value.text })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function SameAsPhoneButton({
  onCopy,
}: {
  onCopy: (phone: PhoneInput) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const phone = useWatch<ContactFormValues, 'contacts.phone'>({ name: 'contacts.phone' });
  if (parsePhoneInput(phone).error) return null;
  return (
    <Button
      variant="link"
      size="small"
      label={t('contacts.sameNumber')}
      onPress={() => onCopy(phone)}
      style={styles.sameAsPhoneButton}
    />
  );
}

const styles = StyleSheet.create({
  sameAsPhoneButton: { maxWidth: 110, marginRight: spacing.sm },
});
