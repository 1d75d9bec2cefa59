import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from '@/api/queryClient';
import { persistOptions } from '@/api/queryPersistence';
import { ToastHost } from '@/components/ToastHost';
import { ConsentSheetHost } from '@/features/consent/ConsentSheetHost';
import { RootStack } from '@/features/navigation/RootStack';
import { PreferenceSync } from '@/features/profile/PreferenceSync';
import { fontAssets } from '@/theme';

import { initializeApp } from './initializeApp';
import { ThemeProvider } from './ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isInitialized, setIsInitialized] = useState(false);
  const isReady = isInitialized && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void initializeApp().then(() => setIsInitialized(true));
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeProvider>
            <RootStack />
            <ConsentSheetHost />
            <PreferenceSync />
            <ToastHost />
          </ThemeProvider>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
