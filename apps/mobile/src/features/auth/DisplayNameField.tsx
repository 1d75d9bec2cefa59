import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { countCharacters } from '@/i18n/text';

import {
  DISPLAY_NAME_LENGTH,
  type DisplayNameValues,
  normalizeDisplayName,
} from './displayNameForm';

interface DisplayNameFieldProps {
  control: Control<DisplayNameValues>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function DisplayNameField({
  control,
  autoFocus = true,
  onSubmit,
}: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'displayName' });
  const length = countCharacters(normalizeDisplayName(value));
  return (
    <TextField
      ref={ref}
      autoFocus={autoFocus}
      label={t('auth.name.label')}
      labelAccessory={
        <Text
          variant="caption"
          color={length > DISPLAY_NAME_LENGTH.max ? 'danger' : 'textSecondary'}
        >
          {length}/{DISPLAY_NAME_LENGTH.max}
        </Text>
      }
      placeholder={t('auth.name.placeholder')}
      autoComplete="nickname"
      autoCapitalize="words"
      enterKeyHint="done"
      hint={isOnline ? undefined : t('errors.offline')}
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
