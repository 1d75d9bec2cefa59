import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useIsOnline } from '@/api/connectivity';
import { hasErrorCode } from '@/api/errors';
import { useIsSlow } from '@/api/useIsSlow';
import { Banner } from '@/components/Banner';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { OfflineHint } from '@/components/OfflineHint';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import { getErrorMessage } from '@/i18n/errorMessages';
import { spacing } from '@/theme';

import { useEditor } from './editorContext';
import { findUploadError, isQueueBusy } from './photos/PhotoQueue';
import type { PostSubmission } from './usePostSubmission';

interface SaveBarProps {
  submission: PostSubmission;
  isDictating: boolean;
  onHeightChange: (height: number) => void;
}

/** Save, above the keyboard, with the reason why it is blocked, waiting or has failed. */
export function SaveBar({ submission, isDictating, onHeightChange }: SaveBarProps): ReactElement {
  const { t } = useTranslation();
  const { photoQueue } = useEditor();
  const isOnline = useIsOnline();
  const bottomPadding = useBottomPadding();
  const hasFailedPhoto = useStore(photoQueue.store, findUploadError) !== null;
  const isWaitingForPhotos = useStore(photoQueue.store, isQueueBusy) && submission.isSaving;

  function renderStatus(): ReactElement {
    if (!isOnline) return <OfflineHint />;
    if (hasFailedPhoto) return <StatusText text={t('editor.photos.blocksSave')} />;
    if (isDictating) return <StatusText text={t('editor.dictationBlocksSave')} />;
    if (isWaitingForPhotos) return <UploadStatus onRetry={() => photoQueue.retryUploads()} />;
    return <SaveError error={submission.error} onRetry={submission.submit} />;
  }

  return (
    <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
      <BottomBar onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
        {renderStatus()}
        <Button
          label={t('common.save')}
          disabled={!isOnline || hasFailedPhoto || isDictating}
          isLoading={submission.isSaving || submission.isSaved}
          onPress={submission.submit}
        />
      </BottomBar>
    </KeyboardStickyView>
  );
}

function StatusText({ text }: { text: string }): ReactElement {
  return (
    <Text aria-live="polite" variant="caption" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

function UploadStatus({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isSlow = useIsSlow(true);
  if (!isSlow) return <StatusText text={t('editor.photos.finishing')} />;
  return (
    <Banner
      tone="warning"
      icon={Clock}
      message={t('editor.photos.slow')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

function SaveError({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'active_post_limit', 'daily_post_limit')) {
    const openMyPosts = {
      label: t('editor.myPosts'),
      onPress: () => router.dismissTo('/my-posts'),
    };
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        title={t('editor.draft.kept')}
        message={getErrorMessage(error)}
        action={hasErrorCode(error, 'active_post_limit') ? openMyPosts : undefined}
      />
    );
  }
  const isTransient = hasErrorCode(error, 'timeout', 'offline', 'service_unavailable');
  return <ErrorBanner error={error} onRetry={isTransient ? onRetry : undefined} />;
}
