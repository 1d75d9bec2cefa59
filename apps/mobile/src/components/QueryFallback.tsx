import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { probeConnectivity, useIsOnline } from '@/api/connectivity';
import { getErrorMessage } from '@/i18n/errorMessages';

import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton: ReactElement;
}

/** What a screen shows while its query has no data: offline, failed or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryButton = { label: t('common.retry'), icon: RotateCw };

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('errors.offline')}
        description={t('common.offlineHint')}
        action={{ ...retryButton, onPress: probeConnectivity }}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="danger"
        title={t('common.loadFailed')}
        description={getErrorMessage(query.error)}
        action={{ ...retryButton, onPress: () => query.refetch() }}
      />
    );
  }
  return skeleton;
}
