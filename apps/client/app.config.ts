import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'au.childcaredocumentation.app';

const config: ExpoConfig = {
  name: 'Childcare Documentation',
  slug: 'childcare-documentation',
  version: '1.0.0',
  scheme: 'childcare',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // Children's records must not reach a personal cloud backup.
    allowBackup: false,
    // The system picker needs no access to the whole library.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', lang: 'en-AU' },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
