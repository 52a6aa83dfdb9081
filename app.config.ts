import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const INFO_PLIST_STRINGS = {
  en: {
    CFBundleDisplayName: 'Hessa',
    NSPhotoLibraryAddUsageDescription: 'Hessa adds the receipts that you save to your photos.',
  },
  ar: {
    CFBundleDisplayName: 'حصّة',
    NSPhotoLibraryAddUsageDescription: 'يضيف تطبيق حصّة الإيصالات التي تحفظها إلى صورك.',
  },
};

// The sign-in phone number, the install id and push token, and exam answers.
const COLLECTED_DATA_TYPES = ['PhoneNumber', 'UserID', 'DeviceID', 'OtherUserContent'];

// Apple's reason codes for the APIs that React Native and the Expo modules call.
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Hessa',
  slug: 'hessa',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: INFO_PLIST_STRINGS.en }, ar: { ios: INFO_PLIST_STRINGS.ar } },
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_ID ?? 'app.hessa.ios',
    buildNumber: process.env.IOS_BUILD_NUMBER ?? '1',
    icon: { light: './assets/icon.png', dark: './assets/mark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['whatsapp'],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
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
  plugins: [
    // supportsRTL and forcesRTL stay unset: either would overwrite the user's choice at launch.
    ['expo-localization', { supportedLocales: Object.keys(INFO_PLIST_STRINGS) }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: INFO_PLIST_STRINGS.en.NSPhotoLibraryAddUsageDescription,
      },
    ],
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 160,
        backgroundColor: '#F3F5FB',
        dark: { image: './assets/mark.png', backgroundColor: '#0A1122' },
      },
    ],
  ],
};

export default config;
