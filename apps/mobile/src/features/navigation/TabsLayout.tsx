import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabsLayout(): ReactElement {
  return <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />;
}
