import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsSlow } from '@/api/useIsSlow';
import { Banner } from '@/components/Banner';
import { GradientSurface } from '@/components/GradientSurface';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { spacing } from '@/theme';

/** Mounted for as long as one request runs. */
export function PendingResult({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isSlow = useIsSlow(true);
  return (
    <>
      {isSlow && (
        <Banner
          icon={Clock}
          message={t('voice.slow')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      <GradientSurface>
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width={64} height={16} />
          <SkeletonBlock width="92%" height={26} />
          <SkeletonBlock width="58%" height={26} />
        </Skeleton>
      </GradientSurface>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl },
});
