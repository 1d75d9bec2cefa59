import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Post } from '@/api/generated/endpoints.schemas';
import { Banner } from '@/components/Banner';
import { useBottomPadding } from '@/components/useBottomPadding';
import { useUserId } from '@/features/auth/sessionStore';
import { spacing } from '@/theme';

import { AnswerBox } from './AnswerBox';
import { AnswerList } from './AnswerList';
import { useMarkThreadRead } from './unreadAnswers';
import { useAnswersQuery } from './useAnswersQuery';
import { useLiveAnswers } from './useLiveAnswers';

interface AnswerThreadProps {
  post: Post;
  /** Scrolls with the answers, and brings its own horizontal padding. */
  header: ReactElement;
}

/** The whole scrolling area of a help post, and the answer box below it. */
export function AnswerThread({ post, header }: AnswerThreadProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const isAsker = useUserId() === post.ownerId;
  const [isPinnedToEnd, setIsPinnedToEnd] = useState(false);
  const query = useAnswersQuery(post.id);
  // Cached pages may lack the unread answers.
  const currentAnswers = query.isSuccess && query.isFetchedAfterMount ? query.data : [];

  useLiveAnswers(post.id);
  useMarkThreadRead(post, currentAnswers.at(-1)?.id);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may overlap that padding.
      keyboardVerticalOffset={spacing.sm - paddingBottom}
      style={styles.thread}
    >
      <AnswerList
        post={post}
        query={query}
        header={header}
        isPinnedToEnd={isPinnedToEnd}
        onScrollBeginDrag={() => setIsPinnedToEnd(false)}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        {post.status === 'active' ? (
          <AnswerBox
            postId={post.id}
            placeholder={t(isAsker ? 'answers.replyPlaceholder' : 'answers.placeholder')}
            onSent={() => setIsPinnedToEnd(true)}
          />
        ) : (
          <Banner icon={Lock} tone="neutral" message={t('answers.closed')} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
