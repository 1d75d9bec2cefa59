import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Answer, Post } from '@/api/generated/endpoints.schemas';
import { EmptyState } from '@/components/EmptyState';
import { goBack } from '@/components/navigation';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { useUserId } from '@/features/auth/sessionStore';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { spacing } from '@/theme';

import { AnswerListSkeleton, AnswerRow } from './AnswerRow';
import { DeleteAnswerSheet } from './DeleteAnswerSheet';

interface AnswerListProps {
  post: Post;
  query: UseInfiniteQueryResult<Answer[]>;
  header: ReactElement;
  /** Loads the remaining pages and keeps the newest answer in view. */
  isPinnedToEnd: boolean;
  onScrollBeginDrag: () => void;
}

export function AnswerList({
  post,
  query,
  header,
  isPinnedToEnd,
  onScrollBeginDrag,
}: AnswerListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Answer>>(null);
  const viewerRole = useUserId() === post.ownerId ? 'asker' : 'neighbour';
  const [answerToDelete, setAnswerToDelete] = useState<Answer | null>(null);
  const [answerToReport, setAnswerToReport] = useState<Answer | null>(null);
  const { data: answers, hasNextPage, fetchNextPage } = query;
  // `post.answerCount` includes the answers of authors that are hidden from this user.
  const answerCount = answers && !hasNextPage ? answers.length : post.answerCount;

  useEffect(() => {
    if (!isPinnedToEnd) return;
    if (hasNextPage) void fetchNextPage();
    else listRef.current?.scrollToEnd();
  }, [isPinnedToEnd, answers, hasNextPage, fetchNextPage]);

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        scrollEnabled
        onScrollBeginDrag={onScrollBeginDrag}
        renderItem={({ item }) => (
          <AnswerRow
            answer={item}
            isFromAsker={item.authorId === post.ownerId}
            onDelete={setAnswerToDelete}
            onReport={setAnswerToReport}
          />
        )}
        ListHeaderComponent={
          <>
            <View style={styles.header}>{header}</View>
            {answerCount > 0 && (
              <Text role="heading" variant="headline" style={styles.heading}>
                {t('posts.answerCount', { count: answerCount })}
              </Text>
            )}
          </>
        }
        {...(!hasNextPage && { ListFooterComponent: null })}
        skeleton={<AnswerListSkeleton />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            tone="help"
            title={t(post.status === 'active' ? 'answers.empty.title' : 'answers.empty.closed')}
            description={post.status === 'active' ? t(`answers.empty.${viewerRole}`) : undefined}
          />
        }
      />
      {answerToDelete && (
        <DeleteAnswerSheet answer={answerToDelete} onClose={() => setAnswerToDelete(null)} />
      )}
      {answerToReport && (
        <ReportSheet
          target={{
            type: 'answer',
            answerId: answerToReport.id,
            postId: post.id,
            author: answerToReport.author,
          }}
          onClose={() => setAnswerToReport(null)}
          // Blocking the asker also hides the post.
          onBlocked={answerToReport.authorId === post.ownerId ? goBack : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xl },
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
