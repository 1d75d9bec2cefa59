import type { ExpoConfig } from 'expo/config';
import * as z from 'zod';

import english from './native-locales/en.json';

const IDENTIFIER = 'app.qiaolin.mobile';

/** The variables of a release build. docs/release.md describes them. */
const environmentSchema = z.object({
  API_URL: z.url({ protocol: /^https$/, error: 'Set it to the https address of the API.' }),
  SUPPORT_EMAIL: z.email('Set it to the address that users write to for support.'),
  GOOGLE_SERVICES_JSON: z.string().optional(),
  GOOGLE_SERVICES_PLIST: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
});

const { data: environment, error } = environmentSchema.safeParse(process.env);
if (error) throw new Error(`Invalid release environment:\n${z.prettifyError(error)}`);

const isAppleSignInEnabled = Boolean(environment.APPLE_TEAM_ID);

const plugins: ExpoConfig['plugins'] = [
  'expo-router',
  'expo-font',
  'expo-image',
  ['expo-localization', { supportedLocales: ['zh-Hans', 'zh-Hant', 'en', 'es'] }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-audio',
    {
      microphonePermission: english.ios.NSMicrophoneUsageDescription,
      enableBackgroundPlayback: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: english.ios.NSCameraUsageDescription,
      microphonePermission: english.ios.NSMicrophoneUsageDescription,
      photosPermission: english.ios.NSPhotoLibraryUsageDescription,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 112,
      backgroundColor: '#F4F6FB',
      dark: { backgroundColor: '#0B1020' },
    },
  ],
  // Firebase's plugins stop a native build that lacks the two Google services files.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];
if (environment.GOOGLE_IOS_CLIENT_ID) {
  const iosUrlScheme = environment.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');
  plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

const config: ExpoConfig = {
  name: 'Qiaolin',
  slug: 'qiaolin',
  scheme: 'qiaolin',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './native-locales/en.json',
    es: './native-locales/es.json',
    'zh-Hans': './native-locales/zh-Hans.json',
    'zh-Hant': './native-locales/zh-Hant.json',
  },
  ios: {
    bundleIdentifier: IDENTIFIER,
    appleTeamId: environment.APPLE_TEAM_ID,
    usesAppleSignIn: isAppleSignInEnabled,
    googleServicesFile: environment.GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    // The nearest city needs only an approximate position.
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: IDENTIFIER,
    googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    // Saved conversations and drafts stay on the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins,
  extra: {
    apiUrl: environment.API_URL,
    supportEmail: environment.SUPPORT_EMAIL,
    isAppleSignInEnabled,
    googleWebClientId: environment.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: environment.GOOGLE_IOS_CLIENT_ID,
  },
};

export default config;
