import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { GradientSurface } from './GradientSurface';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

export interface ComposerProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  onSend: () => void;
  isSending?: boolean;
  isSendDisabled?: boolean;
  /** Shown in place of the send button while the field is empty. */
  emptyAccessory?: ReactNode;
  /** Shown beside the send button while the field has text. */
  accessory?: ReactNode;
}

/** The message box of a chat or a thread. */
export function Composer({
  onSend,
  isSending,
  isSendDisabled,
  emptyAccessory,
  accessory,
  ...inputProps
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = inputProps.value.trim() === '';
  return (
    <GradientSurface style={styles.surface}>
      <TextInput
        multiline
        aria-label={inputProps.placeholder}
        style={styles.input}
        {...inputProps}
      />
      {!isEmpty && accessory}
      {isEmpty && emptyAccessory ? (
        emptyAccessory
      ) : (
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('common.send')}
          isLoading={isSending}
          disabled={isEmpty || isSendDisabled}
          onPress={onSend}
        />
      )}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: 10,
    paddingLeft: spacing.lg,
  },
  input: { alignSelf: 'center', maxHeight: 132, paddingVertical: 11 },
});
