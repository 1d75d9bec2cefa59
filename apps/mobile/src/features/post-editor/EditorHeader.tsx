import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';

import { useHasDraft } from './draftStore';
import { useEditor } from './editorContext';
import { getDraftKey } from './editorParams';
import { usePostKind } from './usePostKind';

export function EditorHeader(): ReactElement {
  const { t } = useTranslation();
  const { params } = useEditor();
  const kind = usePostKind();
  const hasDraft = useHasDraft(getDraftKey(params));
  return (
    <ScreenHeader
      leadingButton="close"
      title={'postId' in params ? t('editor.editHeading') : t(`editor.kinds.${kind}.heading`)}
    >
      {hasDraft && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={1.2}
          style={styles.draftStatus}
        >
          {t('editor.draft.saved')}
        </Text>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  draftStatus: { maxWidth: 76 },
});
