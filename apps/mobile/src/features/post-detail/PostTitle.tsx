import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { Text } from '@/components/Text';
import { formatRegion } from '@/features/posts/searchLabels';
import { formatAge } from '@/i18n/dates';
import { spacing } from '@/theme';

/** The title above the post's region and age. */
export function PostTitle({ card }: { card: PostCard }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Text selectable role="heading" variant="title" weight="semibold">
        {card.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatRegion(card.cityId, card.district, t)} · {formatAge(card.createdAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
