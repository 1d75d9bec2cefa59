import { Redirect } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect } from 'react';

import { useOptionalCity } from '@/features/cities/useCity';
import { reopenInterruptedEditor } from '@/features/post-editor/interruptedEditor';

import { TabBar } from './TabBar';

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabsLayout(): ReactElement {
  useEffect(() => reopenInterruptedEditor(), []);
  const city = useOptionalCity();
  // A redirect, not a guard, so that navigating to "/" also works before onboarding.
  if (!city) return <Redirect href="/onboarding" />;
  return <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />;
}
