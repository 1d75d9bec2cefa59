import * as Linking from 'expo-linking';
import { Appearance, Share } from 'react-native';

export interface System {
  openSettings: () => Promise<void>;
  /** Rejects if no app handles `url`, or if the user cancels the system's prompt. */
  openUrl: (url: string) => Promise<unknown>;
  shareText: (message: string) => Promise<unknown>;
  /** Makes the keyboard and system dialogs follow the app's appearance setting. */
  setAppearance: (appearance: 'system' | 'light' | 'dark') => void;
}

export const system: System = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  shareText: (message) => Share.share({ message }),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
