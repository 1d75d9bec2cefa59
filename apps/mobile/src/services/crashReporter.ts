import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  recordError: (error: Error) => void;
}

export const crashReporter: CrashReporter = {
  recordError: (error) => {
    if (getApps().length > 0) recordError(getCrashlytics(), error);
  },
};
