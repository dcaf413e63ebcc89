const assert = require('node:assert');

const { version } = require('./package.json');
const permissions = require('./native/permissions.json');
const palette = require('./src/presentation/theme/palette.json');

const APP_ID = 'app.quietprep';

// Where you host dist/web/privacy.html. About links to it once this is set.
const PRIVACY_POLICY_URL = '';
assert.match(
  PRIVACY_POLICY_URL,
  /^(https:\/\/\S+)?$/,
  'PRIVACY_POLICY_URL must begin with https:// and hold no spaces',
);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  // Every notification shows this name, so it gives no hint of confession.
  name: 'Quiet Prep',
  slug: 'quiet-prep',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  extra: { privacyPolicyUrl: PRIVACY_POLICY_URL },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    permissions: Object.keys(permissions.used),
    blockedPermissions: permissions.blocked,
    adaptiveIcon: {
      foregroundImage: './assets/mark-padded.png',
      monochromeImage: './assets/mark-padded.png',
      backgroundColor: palette.violet,
    },
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  plugins: [
    // First in the list runs last, after expo-notifications has added the push entitlement.
    './native/withoutPush',
    './native/withoutAndroidBackup',
    './native/withSecureWindow',
    './native/withReleaseSigning',
    ['expo-notifications', { icon: './assets/mark.png', color: palette.violet }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID opens the app when it is locked.' }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Dark in both themes: after a kill, the app may be opening in a confessional.
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: palette.midnight },
    ],
    'expo-iap',
  ],
};
