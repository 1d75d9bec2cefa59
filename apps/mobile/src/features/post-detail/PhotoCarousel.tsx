import { Image } from 'expo-image';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import type { Photo } from '@/api/generated/endpoints.schemas';
import { createThemedStyles, durations, spacing } from '@/theme';

import { PhotoCounter } from './PhotoCounter';

const SNAP_ANIMATION = { type: 'timing', duration: durations.medium } as const;

export interface PhotoCarouselProps {
  postId: string;
  photos: Pick<Photo, 'url' | 'thumbnailUrl'>[];
  width: number;
  height: number;
}

export function PhotoCarousel({ postId, photos, width, height }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [snappedIndex, setSnappedIndex] = useState(0);
  // An edit can remove the photo in view.
  const index = Math.min(snappedIndex, photos.length - 1);
  return (
    <Pressable
      role="button"
      aria-label={t('postDetail.openPhoto', { number: index + 1, total: photos.length })}
      onPress={() => router.push(`/posts/${postId}/photos?index=${index}`)}
      style={styles.frame}
    >
      <Carousel
        data={photos}
        loop={false}
        overscrollEnabled={false}
        scrollEnabled={photos.length > 1}
        renderWindowSize={3}
        animation={SNAP_ANIMATION}
        onConfigurePanGesture={restrictToHorizontalDrags}
        onSnapToItem={setSnappedIndex}
        style={{ width, height }}
        renderItem={({ item }) => (
          <Image
            accessibilityLabel=""
            source={item.url}
            placeholder={item.thumbnailUrl}
            placeholderContentFit="cover"
            transition={durations.short}
            style={{ width, height }}
          />
        )}
      />
      <View style={styles.counter}>
        <PhotoCounter index={index} count={photos.length} />
      </View>
    </Pressable>
  );
}

/** Leaves vertical drags to the ScrollView around the carousel. */
function restrictToHorizontalDrags(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-spacing.sm, spacing.sm]);
}

const useStyles = createThemedStyles((colors) => ({
  frame: { backgroundColor: colors.surfaceRaised },
  counter: { position: 'absolute', right: spacing.lg, bottom: spacing.md, pointerEvents: 'none' },
}));
