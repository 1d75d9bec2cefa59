import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { createPost } from '@/api/generated/endpoints';
import type { AssistantDraft, MissingFields } from '@/api/generated/endpoints.schemas';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { GradientSurface } from '@/components/GradientSurface';
import { playErrorHaptic, playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';
import { useHasDraft } from '@/features/post-editor/draftStore';
import { getDraftKey } from '@/features/post-editor/editorParams';
import { openPrefilledEditor } from '@/features/post-editor/openEditor';
import { cacheWrittenPost } from '@/features/posts/postCache';
import { recordPublishedDraft } from '@/features/posts/publishedDrafts';
import { spacing } from '@/theme';

import { cacheAttachedCards } from '../attachedCards';
import { DraftPreview } from './DraftPreview';

export interface DraftCardProps {
  draftId: string;
  draft: AssistantDraft;
  missingFields: MissingFields[];
}

export function DraftCard({ draftId, draft, missingFields }: DraftCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [firstMissingField] = missingFields;
  // Once the form has opened, it may hold edits and photos that this card lacks.
  const hasFormDraft = useHasDraft(getDraftKey({ category: draft.category, draftId }));
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => createPost(draft, { 'Idempotency-Key': draftId }),
    onSuccess: (post) => {
      cacheWrittenPost(post);
      cacheAttachedCards([post]);
      recordPublishedDraft(draftId, post.id);
      playSuccessHaptic();
      showToast(t('editor.published'));
    },
    onError: playErrorHaptic,
  });

  function openEditor(focusField?: MissingFields): void {
    openPrefilledEditor({ draftId, fields: draft, focusField });
  }

  return (
    <GradientSurface style={styles.card}>
      <DraftPreview draft={draft} />
      {firstMissingField && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={t('assistant.draft.missing')}
          message={missingFields.map((name) => t(`assistant.missingFields.${name}`)).join(' · ')}
        />
      )}
      <ErrorBanner error={error} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          label={t('assistant.draft.edit')}
          disabled={isPending}
          onPress={() => openEditor()}
          style={styles.action}
        />
        <Button
          size="small"
          label={t('assistant.draft.publish')}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={() =>
            firstMissingField || hasFormDraft ? openEditor(firstMissingField) : mutate()
          }
          style={styles.action}
        />
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '46%' },
});
