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
  /** Keeps the list scrolled to its end, which also loads each remaining page. */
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
  const role = useUserId() === post.ownerId ? 'asker' : 'neighbour';
  const [answerToDelete, setAnswerToDelete] = useState<Answer | null>(null);
  const [answerToReport, setAnswerToReport] = useState<Answer | null>(null);
  // `post.answerCount` includes the answers of authors that are hidden from this user.
  const answerCount = query.data && !query.hasNextPage ? query.data.length : post.answerCount;

  useEffect(() => {
    if (isPinnedToEnd) listRef.current?.scrollToEnd();
  }, [isPinnedToEnd, query.data]);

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
        {...(!query.hasNextPage && { ListFooterComponent: null })}
        skeleton={<AnswerListSkeleton />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            tone="help"
            title={t(post.status === 'active' ? 'answers.empty.title' : 'answers.empty.closed')}
            description={post.status === 'active' ? t(`answers.empty.${role}`) : undefined}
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
