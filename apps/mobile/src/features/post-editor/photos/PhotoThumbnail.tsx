import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { requireSignIn } from '@/features/auth/signInGate';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { type DraftPhoto, getPhotoUri } from '../draftPhotos';
import { useEditor } from '../editorContext';
import { MAX_TILE_FONT_SCALE, PhotoTile, TILE_GAP } from './PhotoTile';
import { UploadOverlay } from './UploadOverlay';

interface PhotoThumbnailProps {
  photo: DraftPhoto;
  index: number;
  onMakeCover: () => void;
}

export function PhotoThumbnail({ photo, index, onMakeCover }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoQueue } = useEditor();
  const upload = useStore(photoQueue.store, ({ uploads }) => uploads[photo.id]);
  const number = index + 1;

  async function retryUpload(): Promise<void> {
    if (await requireSignIn('post')) await photoQueue.startUpload(photo.id);
  }

  return (
    <PhotoTile>
      <Touchable
        aria-label={t('editor.photos.makeCover', { number })}
        onPress={onMakeCover}
        style={styles.photo}
      >
        <Image accessibilityLabel="" source={getPhotoUri(photo)} style={StyleSheet.absoluteFill} />
        {index === 0 && photo.key !== null && (
          <Text
            variant="tag"
            weight="semibold"
            color="onPrimary"
            align="center"
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            style={styles.coverLabel}
          >
            {t('editor.photos.cover')}
          </Text>
        )}
      </Touchable>
      {photo.key === null && (
        <UploadOverlay
          key={upload?.attemptNumber}
          photoNumber={number}
          upload={upload}
          onRetry={retryUpload}
        />
      )}
      <Touchable
        aria-label={t('editor.photos.remove', { number })}
        onPress={() => photoQueue.removePhoto(photo.id)}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon icon={X} color="onPrimary" size={14} />
        </View>
      </Touchable>
    </PhotoTile>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
  },
  coverLabel: { paddingVertical: 3, backgroundColor: colors.photoScrim },
  // The target extends into the grid's gap, away from the centre, where a tap has another meaning.
  removeButton: {
    position: 'absolute',
    top: -TILE_GAP,
    right: -TILE_GAP,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingTop: TILE_GAP + spacing.xs,
    paddingRight: TILE_GAP + spacing.xs,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.photoScrim,
  },
}));
