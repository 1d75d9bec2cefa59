import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '@/services/crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const error = new TypeError('Cannot parse "call me\n  at +12125550142"');

function getReportText(reportedError) {
  return `${reportedError.message} ${reportedError.stack}`;
}

test('a report keeps the error type and its stack frames', () => {
  createCrashReporter().recordError(error);

  expect(getReportText(recordError.mock.lastCall[1])).toMatch(/TypeError[^]*crashReporter\.test/);
});

test("a report omits the error's message", () => {
  createCrashReporter().recordError(error);

  expect(getReportText(recordError.mock.lastCall[1])).not.toContain('2125550142');
});

test("an uncaught error reaches Crashlytics's handler without its message", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(error, true);

  expect(getReportText(crashlyticsHandler.mock.lastCall[0])).not.toContain('2125550142');
});
