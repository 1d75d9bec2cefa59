import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routeModules = require.context('../app');

export function App(): ReactElement {
  return <ExpoRoot context={routeModules} />;
}
