import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasGradient>
      <EmptyState
        icon={Signpost}
        title={t('shell.notFound.title')}
        description={t('shell.notFound.description')}
        action={{ label: t('shell.notFound.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
