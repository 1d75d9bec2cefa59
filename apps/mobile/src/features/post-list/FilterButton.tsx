import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import type { PostFilters } from '@/features/posts/postFilters';

interface FilterButtonProps {
  filters: PostFilters;
  onPress: () => void;
}

/** Opens the filter sheet, and counts the filters that are set in it. */
export function FilterButton({ filters, onPress }: FilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { district, listingType, employment, includesLodging, minPrice, maxPrice } = filters;
  const count = [district, listingType, employment, includesLodging, minPrice ?? maxPrice].filter(
    (value) => value !== undefined
  ).length;
  const label =
    count > 0 ? t('postList.filters.openWithCount', { count }) : t('postList.filters.title');
  return (
    <View>
      <IconButton icon={SlidersHorizontal} label={label} onPress={onPress} />
      <Badge count={count} color="primary" style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -2, right: -2 },
});
