import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Qiaolin',
  slug: 'qiaolin',
  scheme: 'qiaolin',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.qiaolin.mobile' },
  android: { package: 'app.qiaolin.mobile' },
  plugins: ['expo-router'],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
