const { existsSync } = require('node:fs');
const path = require('node:path');

function hasFile(relativePath) {
  return existsSync(path.join(__dirname, relativePath));
}

// Firebase's build steps fail without credentials, so each platform links it only with its file.
const firebasePlatforms = {
  ...(!hasFile('android/app/google-services.json') && { android: null }),
  ...(!hasFile('ios/GoogleService-Info.plist') && { ios: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: firebasePlatforms },
    '@react-native-firebase/crashlytics': { platforms: firebasePlatforms },
    // Its pod needs RCT-Folly, which prebuilt React Native omits, and the obsolete AssetsLibrary.
    '@bam.tech/react-native-image-resizer': { platforms: { ios: null } },
    // Its pod links ML Kit, which has no slice for the Apple Silicon simulator.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
