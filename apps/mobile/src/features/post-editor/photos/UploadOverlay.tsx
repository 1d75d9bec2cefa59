import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsSlow } from '@/api/useIsSlow';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radius, spacing } from '@/theme';

import type { Upload } from './PhotoQueue';
import { MAX_TILE_FONT_SCALE } from './PhotoTile';

interface UploadOverlayProps {
  photoNumber: number;
  /** Undefined while the photo waits for its turn or for a connection. */
  upload: Upload | undefined;
  onRetry: () => void;
}

/** Covers a photo that has no key yet with the state of one upload attempt. */
export function UploadOverlay({ photoNumber, upload, onRetry }: UploadOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSlow = useIsSlow(upload?.error === null);
  const percentage = Math.round((upload?.progress ?? 0) * 100);

  if (upload?.error || isSlow) {
    return (
      <Touchable
        aria-label={t('editor.photos.retry', { number: photoNumber })}
        onPress={onRetry}
        style={[StyleSheet.absoluteFill, styles.overlay, !isSlow && styles.failed]}
      >
        <Icon icon={RotateCw} color="onPrimary" />
        <OverlayLabel text={t('common.retry')} />
        {isSlow && <OverlayLabel text={`${percentage}%`} />}
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('editor.photos.uploading', { number: photoNumber })}
      aria-valuenow={percentage}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {upload ? <Spinner color="onPrimary" /> : <Icon icon={Clock} color="onPrimary" />}
      <OverlayLabel text={upload ? `${percentage}%` : t('editor.photos.queued')} />
    </View>
  );
}

function OverlayLabel({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="tag"
      weight="semibold"
      color="onPrimary"
      maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.md,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.photoScrim,
  },
  failed: { backgroundColor: colors.photoErrorScrim },
}));
