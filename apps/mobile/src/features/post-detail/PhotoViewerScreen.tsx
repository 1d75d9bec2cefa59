import { Image } from 'expo-image';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type SwipeDirection } from 'react-native-zoom-toolkit';

import type { Photo } from '@/api/generated/endpoints.schemas';
import { goBack } from '@/components/navigation';
import { ScreenHeader } from '@/components/ScreenHeader';
import { createThemedStyles, durations, spacing, ThemeContext, themes } from '@/theme';

import { PhotoCounter } from './PhotoCounter';
import { PostFallback } from './PostFallback';
import { usePostDetail } from './usePostDetail';

// iOS's swipe-back from anywhere on the screen would take the swipe to the previous photo.
const SCREEN_OPTIONS = { animation: 'fade', fullScreenGestureEnabled: false } as const;

/** A post's photos on the full screen, with pinch and double-tap zoom. */
export function PhotoViewerScreen(): ReactElement {
  const { post, query, isNotFound } = usePostDetail();
  const requestedIndex = Number(useLocalSearchParams().index);
  if (!post) return <PostFallback query={query} isNotFound={isNotFound} />;
  if (post.photos.length === 0) return <Redirect href={`/posts/${post.id}`} />;
  const initialIndex = post.photos[requestedIndex] ? requestedIndex : 0;
  return (
    <ThemeContext value={themes.dark}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StatusBar style="light" />
      <PhotoViewer photos={post.photos} initialIndex={initialIndex} />
    </ThemeContext>
  );
}

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
}

function PhotoViewer({ photos, initialIndex }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <View style={styles.screen}>
      <Gallery
        data={photos}
        initialIndex={initialIndex}
        windowSize={3}
        gap={spacing.lg}
        onIndexChange={setCurrentIndex}
        onSwipe={closeOnDownwardSwipe}
        renderItem={(photo, index) => (
          <FittedPhoto
            photo={photo}
            label={t('postDetail.photo', { number: index + 1, total: photos.length })}
          />
        )}
      />
      <View style={[styles.header, { top: insets.top }]}>
        <ScreenHeader leadingButton="close">
          <PhotoCounter index={currentIndex} count={photos.length} />
        </ScreenHeader>
      </View>
    </View>
  );
}

function closeOnDownwardSwipe(direction: SwipeDirection): void {
  if (direction === 'down') goBack();
}

/** Takes the photo's own proportions, which the gallery needs to stop a pan at its edges. */
function FittedPhoto({ photo, label }: { photo: Photo; label: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={photo.url}
      placeholder={photo.thumbnailUrl}
      contentFit="contain"
      placeholderContentFit="contain"
      allowDownscaling={false}
      transition={durations.short}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio, { width, height })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
}));
