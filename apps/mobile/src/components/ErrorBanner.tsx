import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/errorMessages';

import { Banner } from './Banner';

interface ErrorBannerProps {
  /** Nothing renders while it is null or undefined. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
