import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  recordError: (error: Error) => void;
}

const STACK_FRAME = /^\s+at /;

/** Starts Crashlytics, which from then on also reports uncaught errors. It sets no user id. */
export function createCrashReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}

/** Keeps an error's type and stack frames. Its message may quote what a user wrote. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown.`);
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...lines.filter((line) => STACK_FRAME.test(line))].join('\n');
  return redactedError;
}
