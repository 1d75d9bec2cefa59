import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Qiaolin',
  slug: 'qiaolin-dev',
  scheme: 'qiaolin',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../../apps/mobile/assets/icon.png',
  web: { output: 'single' },
};

export default config;
