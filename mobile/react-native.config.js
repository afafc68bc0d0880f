const { existsSync } = require('node:fs');
const path = require('node:path');

// Firebase's build script fails on iOS without this file, so Firebase is linked only when it is there.
const hasFirebase = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));
const notOnIos = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    // Debug builds only. Android's autolinking can't do that, so its Gradle files link it.
    '@notifee/react-native': { platforms: { android: null, ios: { configurations: ['Debug'] } } },
    ...(!hasFirebase && { '@react-native-firebase/app': notOnIos, '@react-native-firebase/crashlytics': notOnIos }),
  },
};
