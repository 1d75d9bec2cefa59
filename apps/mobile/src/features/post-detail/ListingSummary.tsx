import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post, PostCard } from '@/api/generated/endpoints.schemas';
import { IconTile } from '@/components/IconTile';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { PostStatusTag } from '@/features/my-posts/PostStatusTag';
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/features/posts/postIcons';
import { PostPrice } from '@/features/posts/PostPrice';
import { spacing } from '@/theme';

import { PostTitle } from './PostTitle';

interface ListingSummaryProps {
  card: PostCard;
  /** The post, if the user owns it and so sees its status. */
  ownPost: Post | undefined;
}

export function ListingSummary({ card, ownPost }: ListingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { category } = card;
  const hasIcon = card.thumbnailUrl === null;
  return (
    <View style={styles.container}>
      {(hasIcon || ownPost) && (
        <View style={[styles.row, styles.statusRow]}>
          {hasIcon && (
            <IconTile icon={CATEGORY_ICONS[category]} tone={CATEGORY_TONES[category]} size={56} />
          )}
          {ownPost && <PostStatusTag post={ownPost} />}
        </View>
      )}
      {card.listingType === 'request' && category !== 'help' && (
        <View style={styles.row}>
          <Tag label={t(`posts.request.${category}`)} tone="warning" />
          <Text variant="caption" color="textSecondary">
            {t(`postDetail.requestedAmount.${category}`)}
          </Text>
        </View>
      )}
      <PostPrice post={card} variant="display" />
      <PostTitle card={card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  statusRow: { justifyContent: 'space-between', marginBottom: spacing.sm },
});
