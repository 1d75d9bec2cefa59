import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';

import { Text } from './Text';

/** While offline, says why the controls beside it are disabled. */
export function OfflineHint(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('errors.offline')}
    </Text>
  );
}
