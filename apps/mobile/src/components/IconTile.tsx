import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, useTheme } from '@/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 48 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon icon={icon} color={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
