import type { ExpoConfig } from 'expo/config';
import englishLocale from './locales/en.json';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'jp.takeoutfinder.app';
const FONT_PACKAGE = '@expo-google-fonts/noto-sans-jp';
const COLORS = { accent: '#C23B14', lightBackground: '#FAF8F4', darkBackground: '#171614' };

/** Permissions that the app does not need, and that the template or a library could add. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.gms.permission.AD_ID',
];

/** What the server stores with an account. */
const ACCOUNT_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PhysicalAddress',
  // An operator can place a listing's pin at their current position.
  'PreciseLocation',
  'UserID',
];

/** The reasons that the privacy manifests of React Native and the Expo modules give. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

function assertProductionSettings({
  EXPO_PUBLIC_API_URL = '',
  GOOGLE_MAPS_API_KEY = '',
}: NodeJS.ProcessEnv): void {
  if (!/^https:\/\/[^\s/?#]+\/?$/i.test(EXPO_PUBLIC_API_URL.trim())) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTPS origin such as "https://api.example.com" in a production build, received "${EXPO_PUBLIC_API_URL}"`,
    );
  }
  if (GOOGLE_MAPS_API_KEY.trim() === '') {
    throw new Error(
      'GOOGLE_MAPS_API_KEY must be set in a production build. Android needs it to show the map.',
    );
  }
}

export default function createConfig(): ExpoConfig {
  // eas.json sets APP_ENV. Expo sets NODE_ENV for an export and for a local release build.
  const isProduction = [process.env.APP_ENV, process.env.NODE_ENV].includes('production');
  if (isProduction) assertProductionSettings(process.env);

  return {
    name: englishLocale.android.app_name,
    slug: 'takeout-finder',
    scheme: 'takeoutfinder',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/app/icon.png',
    locales: { en: './locales/en.json', ja: './locales/ja.json' },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      config: { usesNonExemptEncryption: false },
      // App Store Connect requires the camera and motion strings because the image picker and
      // expo-location link those APIs. The app never asks for either permission.
      infoPlist: { ...englishLocale.ios, CFBundleAllowMixedLocalizations: true },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: ACCOUNT_DATA_TYPES.map((dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
          ([category, reasons]) => ({
            NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
            NSPrivacyAccessedAPITypeReasons: reasons,
          }),
        ),
      },
    },
    android: {
      package: APP_IDENTIFIER,
      adaptiveIcon: {
        foregroundImage: './assets/app/adaptive-icon.png',
        backgroundColor: COLORS.accent,
      },
      // A backup would restore the cache without the keystore entry that holds the session.
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      ['expo-dev-client', { addGeneratedScheme: !isProduction }],
      ['expo-localization', { supportedLocales: ['en', 'ja'] }],
      [
        'expo-location',
        { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      // Google Maps crashes without a key, and only stays blank with an invalid one.
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY?.trim() || 'unset' },
      ],
      [
        'expo-font',
        {
          android: {
            fonts: [
              {
                fontFamily: 'Noto Sans JP',
                fontDefinitions: [
                  { path: `${FONT_PACKAGE}/400Regular/NotoSansJP_400Regular.ttf`, weight: 400 },
                  { path: `${FONT_PACKAGE}/700Bold/NotoSansJP_700Bold.ttf`, weight: 700 },
                ],
              },
            ],
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/app/splash.png',
          imageWidth: 160,
          backgroundColor: COLORS.lightBackground,
          dark: { image: './assets/app/splash.png', backgroundColor: COLORS.darkBackground },
        },
      ],
    ],
  };
}
