const { appId, buildNumber, extra, isRelease } = require('./build/phone-settings');

const NAVY = '#002957';

module.exports = {
  name: 'Employee Records',
  slug: 'employee-records',
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  backgroundColor: NAVY,
  primaryColor: NAVY,
  icon: './assets/icon.png',
  android: {
    package: appId,
    versionCode: buildNumber,
    allowBackup: false,
    blockedPermissions: require('./build/unused-permissions'),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  ios: { bundleIdentifier: appId, buildNumber: String(buildNumber) },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // The server gives the web build under /app/. A phone holds its own files.
  experiments: { baseUrl: isRelease ? '' : '/app' },
  plugins: [
    // Listed first, since the first to be listed edits a file last.
    './build/without-push',
    './build/mark-release',
    ['expo-localization', { supportedLocales: ['en', 'hi'], supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: NAVY }],
  ],
  extra,
};
