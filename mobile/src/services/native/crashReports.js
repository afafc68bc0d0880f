import { TurboModuleRegistry } from 'react-native';

// Without its Firebase file, an iOS build has no native module and an Android build has no app.
const hasFirebase = () =>
  Boolean(TurboModuleRegistry.get('NativeRNFBTurboApp')) && require('@react-native-firebase/app').getApps().length > 0;

/** Reports hold an error and its stack, and never say whose phone it was. */
export const startCrashReports = () => {
  if (!hasFirebase()) return { record: () => {} };

  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  // Getting the instance is what hooks uncaught errors, so it can't wait for the first report.
  const crashlytics = getCrashlytics();
  return { record: (error) => recordError(crashlytics, error) };
};
