import './libraries';
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { startCrashReports } from '../../src/services/native/crashReports';

const error = new Error('A screen failed');

const startWith = ({ nativeModule, apps }) => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(nativeModule);
  getApps.mockReturnValue(apps);
  return startCrashReports();
};

test('with Firebase set up, uncaught errors are hooked at the start and reports are sent', () => {
  const crashReports = startWith({ nativeModule: {}, apps: [{}] });
  expect(getCrashlytics).toHaveBeenCalledTimes(1);

  crashReports.record(error);
  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test('an iOS build with no Firebase file never touches the library', () => {
  startWith({ nativeModule: null, apps: [] }).record(error);
  expect(getApps).not.toHaveBeenCalled();
});

test('an Android build with no Firebase file never asks for Crashlytics', () => {
  startWith({ nativeModule: {}, apps: [] }).record(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
});
