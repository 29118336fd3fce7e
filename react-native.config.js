const { existsSync } = require('node:fs');
const path = require('node:path');

const hasFirebaseConfiguration = existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist'),
);

module.exports = {
  dependencies: hasFirebaseConfiguration
    ? {}
    : {
        // The phase that uploads debug symbols fails without the configuration.
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
