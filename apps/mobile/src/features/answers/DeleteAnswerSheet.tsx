import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ignoreNotFound } from '@/api/errors';
import { deleteAnswer } from '@/api/generated/endpoints';
import type { Answer } from '@/api/generated/endpoints.schemas';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { spacing } from '@/theme';

import { invalidateAnswerCount, removeCachedAnswer } from './answerCache';

interface DeleteAnswerSheetProps {
  answer: Answer;
  onClose: () => void;
}

export function DeleteAnswerSheet({ answer, onClose }: DeleteAnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: () => deleteAnswer(answer.id).catch(ignoreNotFound),
    onSuccess: () => {
      removeCachedAnswer(answer);
      invalidateAnswerCount(answer.postId);
      onClose();
      showToast(t('answers.delete.done'));
    },
  });
  return (
    <ConfirmSheet
      title={t('answers.delete.title')}
      description={t('answers.delete.description')}
      confirmLabel={t('common.delete')}
      onConfirm={() => mutation.mutate()}
      isPending={mutation.isPending}
      error={mutation.error}
      onClose={onClose}
    >
      <Card style={styles.excerpt}>
        <Text numberOfLines={3}>{answer.body}</Text>
      </Card>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  excerpt: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
