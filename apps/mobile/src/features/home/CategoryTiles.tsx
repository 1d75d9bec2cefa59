import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Category } from '@/api/generated/endpoints.schemas';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { openPostList } from '@/features/posts/postFilters';
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/features/posts/postIcons';
import { spacing, type Tone } from '@/theme';

const MIN_TILE_WIDTH = 58;

export function CategoryTiles(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.tiles}>
      {Object.values(Category).map((category) => (
        <Tile
          key={category}
          icon={CATEGORY_ICONS[category]}
          tone={CATEGORY_TONES[category]}
          label={t(`posts.category.${category}`)}
          onPress={() => openPostList({ category })}
        />
      ))}
      <Tile
        icon={Languages}
        tone="translate"
        label={t('home.translate')}
        onPress={() => router.push('/translate')}
      />
    </View>
  );
}

interface TileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  onPress: () => void;
}

function Tile({ icon, tone, label, onPress }: TileProps): ReactElement {
  // With large text the tiles wrap to more rows, so that no label breaks inside a word.
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}>
      <IconTile icon={icon} tone={tone} size={Math.min(60, width * 0.15)} />
      <Text variant={isNarrow ? 'tag' : 'caption'} weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  tile: { alignItems: 'center', gap: 6, width: '19.9%' },
});
