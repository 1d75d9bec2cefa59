import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function OnboardingStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
