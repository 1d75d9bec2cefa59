import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles, fonts, MAX_FONT_SCALE, typography, useTheme } from '@/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/**
 * An unframed input in the app's font. On free text, never set `maxLength` and never rewrite the
 * value in `onChangeText`: both break pinyin composition.
 */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, mode } = useTheme();
  return (
    <NativeTextInput
      cursorColor={colors.accent}
      keyboardAppearance={mode}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { lineHeight: 22, textAlignVertical: 'top' },
}));
