import type { ExpoConfig } from 'expo/config';

// The build settings, described in docs/phones.md.
const appId = process.env.APP_ID ?? 'app.homebasis';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const isRelease = process.env.APP_VARIANT === 'release';

/** The server also serves the web app, so the links in its mails point at this host. */
const linkHost = serverUrl.startsWith('https://') && URL.canParse(serverUrl) ? new URL(serverUrl).hostname : null;
if (isRelease && !linkHost) throw new Error('A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL.');

/** Asked for by Expo's template, expo-network and expo-secure-store. */
const UNUSED_PERMISSIONS = ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'ACCESS_WIFI_STATE', 'USE_BIOMETRIC', 'USE_FINGERPRINT'];

const config: ExpoConfig = {
  // What fits under an icon.
  name: 'Home Basis',
  slug: 'home-cost-basis-tracker',
  version: '1.0.0',
  scheme: 'homebasis',
  userInterfaceStyle: 'automatic',
  primaryColor: '#14594A',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease } },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#14594A',
    },
    // This stops cloud backups. The rules that expo-secure-store adds keep records out of phone-to-phone transfers.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, path: '/mail-link' },
          },
        ]
      : [],
  },
  web: {
    name: 'Home Cost Basis Tracker',
    description: 'Keep your home’s improvements and receipts, see its adjusted basis, and estimate the gain on a sale.',
    favicon: './assets/favicon.png',
    output: 'single',
  },
  plugins: [
    ['expo-router', { root: 'src/app', sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#F7F5F0',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111614' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Home Basis uses the camera to photograph your receipts and invoices.',
        photosPermission: 'Home Basis attaches the photos of receipts that you pick. It reads no others.',
        microphonePermission: false,
      },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: '#14594A', dark: '#8AD5BD' } } } },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
