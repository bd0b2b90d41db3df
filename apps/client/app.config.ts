import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'au.childcaredocumentation.app';

const config: ExpoConfig = {
  name: 'Childcare Documentation',
  slug: 'childcare-documentation',
  version: '1.0.0',
  scheme: 'childcare',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/sprout.png',
      monochromeImage: './assets/sprout.png',
      backgroundColor: '#12664F',
    },
    // Children's records must not reach a personal cloud backup.
    allowBackup: false,
    // The system picker needs no access to the whole library.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  // Push tokens are issued for this Expo project.
  extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
  plugins: [
    ['expo-notifications', { icon: './assets/sprout.png', color: '#12664F', defaultChannel: 'updates' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F7F6F2',
        dark: { backgroundColor: '#101614' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes the photos and videos for an observation.',
        microphonePermission: 'The microphone records the sound of the videos that you take.',
        photosPermission: 'You choose which photos and videos to add to a document.',
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: 'You choose which photos and videos to add to a document.',
        savePhotosPermission: 'The photos and videos that you download are saved to your library.',
        granularPermissions: [],
      },
    ],
  ],
  web: { output: 'single', lang: 'en-AU', favicon: './assets/splash.png' },
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
