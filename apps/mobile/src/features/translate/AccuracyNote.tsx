import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';

export function AccuracyNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {t('translate.accuracyNote')}
    </Text>
  );
}
