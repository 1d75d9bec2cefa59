import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { createThemedStyles, radius, spacing } from '@/theme';

import { CODE_LENGTH, parseCodeInput } from './signInCode';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Draws a box per digit under one invisible input, so that paste and autofill work natively. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === code.length && styles.focused,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="display" maxFontSizeMultiplier={1.4}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flexBasis: `${100 / CODE_LENGTH}%`,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
