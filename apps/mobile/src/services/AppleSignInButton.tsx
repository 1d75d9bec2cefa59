import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import { radius, sizes, useTheme } from '@/theme';

const STYLE_BY_MODE = {
  light: AppleAuthenticationButtonStyle.BLACK,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactElement {
  const { mode } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={STYLE_BY_MODE[mode]}
      cornerRadius={radius.button}
      onPress={onPress}
      style={{ height: sizes.control }}
    />
  );
}
