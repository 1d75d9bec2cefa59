import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/api/queryClient';
import { persistOptions } from '@/api/queryPersistence';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { getServices } from '@/services/registry';

import { ThemeProvider } from './ThemeProvider';

export function RootErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    SplashScreen.hide();
    getServices().crashReporter.recordError(error);
  }, [error]);

  async function restartApp(): Promise<void> {
    // A damaged cached response would fail again. Drafts and saved items are stored elsewhere.
    queryClient.clear();
    await persistOptions.persister.removeClient();
    await retry();
  }

  return (
    <ThemeProvider>
      <Screen hasGradient>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('shell.error.title')}
          description={t('shell.error.description')}
          action={{ label: t('shell.error.restart'), icon: RotateCw, onPress: restartApp }}
        />
      </Screen>
    </ThemeProvider>
  );
}
