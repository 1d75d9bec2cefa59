import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import LayoutList from 'lucide-react-native/icons/layout-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Category,
  type ListOwnPostsStatus,
  type PostLifecycle,
} from '@/api/generated/endpoints.schemas';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useTabBarPadding } from '@/components/useBottomPadding';
import { useUnreadAnswerCount } from '@/features/answers/unreadAnswers';
import { openNewPostEditor } from '@/features/post-editor/openEditor';
import { CATEGORY_ICONS } from '@/features/posts/postIcons';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { spacing } from '@/theme';

import { OwnPostCard } from './OwnPostCard';

interface OwnPostListProps {
  status: ListOwnPostsStatus;
  query: UseInfiniteQueryResult<PostLifecycle[]>;
  onChangeStatus: (status: ListOwnPostsStatus) => void;
}

export function OwnPostList({ status, query, onChangeStatus }: OwnPostListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarPadding();
  return (
    <PagedList
      query={query}
      renderItem={renderOwnPostCard}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={
        status === 'active' && query.data ? (
          <ClosedUnreadBanner activePosts={query.data} onPress={() => onChangeStatus('closed')} />
        ) : null
      }
      skeleton={<PostListSkeleton cardCount={4} />}
      emptyState={
        status === 'active' ? (
          <NoActivePosts />
        ) : (
          <EmptyState
            icon={Archive}
            tone="neutral"
            title={t('myPosts.empty.closedTitle')}
            description={t('myPosts.empty.closedDescription')}
            action={{
              label: t('myPosts.empty.showActive'),
              variant: 'secondary',
              onPress: () => onChangeStatus('active'),
            }}
          />
        )
      }
    />
  );
}

function renderOwnPostCard({ item }: { item: PostLifecycle }): ReactElement {
  return <OwnPostCard post={item} />;
}

/** Accounts for the part of the tab's badge that no active post shows. */
function ClosedUnreadBanner({
  activePosts,
  onPress,
}: {
  activePosts: PostLifecycle[];
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnreadAnswerCount((postId) => !activePosts.some(({ id }) => id === postId));
  if (count === 0) return null;
  return (
    <Banner
      icon={MessagesSquare}
      tone="help"
      message={t('myPosts.unreadOnClosed', { count })}
      action={{ label: t('myPosts.showClosed'), onPress }}
      style={styles.banner}
    />
  );
}

function NoActivePosts(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={LayoutList}
      title={t('myPosts.empty.activeTitle')}
      description={t('myPosts.empty.activeDescription')}
    >
      <RowGroup style={styles.categories}>
        {Object.values(Category).map((category) => (
          <Row
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`home.newPost.label.${category}`)}
            onPress={() => void openNewPostEditor(category)}
          />
        ))}
      </RowGroup>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  categories: { alignSelf: 'stretch' },
});
