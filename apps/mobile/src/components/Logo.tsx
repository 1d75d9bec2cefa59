import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function Logo({ size = 88 }: { size?: number }): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      source={require('../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
