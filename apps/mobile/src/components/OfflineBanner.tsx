import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { formatTimestamp } from '@/i18n/dates';
import { spacing } from '@/theme';

import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the posts on screen were fetched, in epoch milliseconds. */
  cachedAt?: number;
}

export function OfflineBanner({ cachedAt }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  const message = cachedAt
    ? t('common.offlineWithCache', { time: formatTimestamp(cachedAt) })
    : t('common.offline');
  return <Banner tone="warning" icon={WifiOff} message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
