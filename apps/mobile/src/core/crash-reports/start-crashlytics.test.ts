import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import { startCrashlytics } from './start-crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = { isCrashlyticsCollectionEnabled: true };
const firebaseHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(firebaseHandler);
    return crashlytics;
  });
});

it('redacts an uncaught error before Firebase receives it', () => {
  startCrashlytics();

  ErrorUtils.reportFatalError(new RangeError('59.91273,10.74609'));

  expect(firebaseHandler.mock.calls).toEqual([
    [new Error('uncaught: RangeError'), true],
  ]);
});

it('records a non-fatal error', () => {
  const error = new Error('render: TypeError');

  startCrashlytics().recordError(error);

  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});

it('drops a report when Firebase is unconfigured', () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });

  startCrashlytics().recordError(new Error('render: TypeError'));

  expect(recordError).not.toHaveBeenCalled();
});
