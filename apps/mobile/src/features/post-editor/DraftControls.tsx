import FileClock from 'lucide-react-native/icons/file-clock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { spacing } from '@/theme';

import { useHasDraft } from './draftStore';
import { useEditor } from './editorContext';
import { getDraftKey } from './editorParams';

interface DraftControlsProps {
  onDiscard: () => void;
  children: ReactNode;
}

/** Puts a notice of a restored draft above the fields, and a way to discard it below them. */
export function DraftControls({ onDiscard, children }: DraftControlsProps): ReactElement {
  const { t } = useTranslation();
  const { params } = useEditor();
  const hasDraft = useHasDraft(getDraftKey(params));
  const [isRestored] = useState(hasDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {isRestored && (
        <Banner
          icon={FileClock}
          message={t('editor.draft.restored')}
          action={{ label: t('editor.draft.startOver'), onPress: () => setIsConfirming(true) }}
        />
      )}
      {children}
      {hasDraft && (
        <Button
          variant="secondary"
          size="small"
          icon={Trash}
          label={t('editor.draft.discard')}
          onPress={() => setIsConfirming(true)}
          style={styles.discardButton}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('editor.draft.discardTitle')}
          description={t(`editor.draft.${'postId' in params ? 'editLoss' : 'newPostLoss'}`)}
          confirmLabel={t('editor.draft.confirmDiscard')}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  discardButton: { alignSelf: 'center', marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
