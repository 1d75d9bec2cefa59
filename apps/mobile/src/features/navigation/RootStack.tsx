import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useOptionalCity } from '@/features/cities/useCity';

// Full-screen pushes, not native modals: iOS would draw a modal over the toasts.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

/** A route outside the guards, such as a post, also opens before onboarding. */
export function RootStack(): ReactElement {
  const hasCity = useOptionalCity() !== undefined;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={hasCity}>
        <Stack.Screen name="browse" />
        <Stack.Screen name="assistant" />
        <Stack.Screen name="settings/contacts" />
        <Stack.Screen name="editor" options={SLIDE_UP} />
      </Stack.Protected>
      <Stack.Protected guard={!hasCity}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      {/* iOS's full-screen back swipe would compete with the photo carousel. */}
      <Stack.Screen name="posts/[postId]/index" options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="sign-in" options={SLIDE_UP} />
    </Stack>
  );
}
