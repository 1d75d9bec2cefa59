import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useTheme } from '@/theme';

import { Text } from './Text';

const TONES: Tone[] = ['accent', 'job', 'success', 'help', 'translate'];
// In 小周 and 老王 the second character is the surname.
const FAMILIAR_PREFIX = /^[小老阿](?=.)/;

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const [initial = ''] = name.replace(FAMILIAR_PREFIX, '').toUpperCase();
  const tone = TONES[(initial.codePointAt(0) ?? 0) % TONES.length] ?? 'accent';
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Text
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
