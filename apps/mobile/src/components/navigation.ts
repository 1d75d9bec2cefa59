import { router } from 'expo-router';

/** Goes back, or to Home if a deep link opened the current screen with nothing below it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
