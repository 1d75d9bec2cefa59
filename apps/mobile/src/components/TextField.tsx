import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps
  extends Omit<TextInputProps, 'children'>, Omit<FieldProps, 'children'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  labelAccessory,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      labelAccessory={labelAccessory}
      error={error}
      hint={hint}
    >
      <View
        style={[
          styles.frame,
          Boolean(trailing) && styles.frameWithTrailing,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {Boolean(trailing) && (
          <View style={inputProps.multiline && styles.multilineTrailing}>{trailing}</View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  frameWithTrailing: { paddingRight: spacing.xs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { minHeight: sizes.control - 2 },
  multiline: { minHeight: 120, paddingVertical: spacing.md },
  multilineTrailing: { alignSelf: 'flex-end', paddingBottom: spacing.xs },
}));
