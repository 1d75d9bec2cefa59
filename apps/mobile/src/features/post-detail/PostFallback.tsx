import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { PostSkeleton } from './PostSkeleton';
import type { PostDetail } from './usePostDetail';

/** The screen of a post of which nothing is known: loading, offline, failed or not found. */
export function PostFallback({
  query,
  isNotFound,
}: Pick<PostDetail, 'query' | 'isNotFound'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      {isNotFound ? (
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={t('postDetail.closed.title')}
          description={t('postDetail.notFound.description')}
          action={{ label: t('postDetail.notFound.goHome'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<PostSkeleton />} />
      )}
    </Screen>
  );
}
