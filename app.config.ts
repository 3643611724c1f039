import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';
import identifiers from './src/identifiers.json';

const APP_NAME = 'Daubly';
/** The Ink theme's background, shown until the first screen is drawn. */
const BACKGROUND_COLOR = '#14122B';

/** iOS refers to a font by its PostScript name. Android registers each font under the same name. */
const FONTS = [
    { postScriptName: 'Inter-Regular', weight: 400, path: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf' },
    {
        postScriptName: 'Inter-SemiBold',
        weight: 600,
        path: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    },
    { postScriptName: 'Inter-Bold', weight: 700, path: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf' },
    { postScriptName: 'Fredoka-Bold', weight: 700, path: '@expo-google-fonts/fredoka/700Bold/Fredoka_700Bold.ttf' },
];

const FONT_OPTIONS = {
    ios: { fonts: FONTS.map((font) => font.path) },
    android: {
        fonts: FONTS.map((font) => ({
            fontFamily: font.postScriptName,
            fontDefinitions: [{ path: font.path, weight: font.weight }],
        })),
    },
};

const SAVE_PHOTOS_PURPOSE = 'Daubly saves your card to Photos so that you can set it as your Lock Screen.';
/** The system picker never asks for this permission, but App Store Connect rejects a binary that lacks the text. */
const READ_PHOTOS_PURPOSE = 'Daubly uses only the photo that you choose, as the background of your wallpaper.';

/** Libraries and the project template declare these. The app only adds images and uses the system photo picker. */
const BLOCKED_ANDROID_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_AUDIO',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.SYSTEM_ALERT_WINDOW',
];

const ICLOUD_ENTITLEMENTS = {
    'com.apple.developer.icloud-container-identifiers': [identifiers.iCloudContainer],
    'com.apple.developer.ubiquity-container-identifiers': [identifiers.iCloudContainer],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
};

/** A public document scope makes iCloud Drive deliver the container to the Mac, where the desktop app reads it. */
const UBIQUITOUS_CONTAINERS = {
    [identifiers.iCloudContainer]: {
        NSUbiquitousContainerName: APP_NAME,
        NSUbiquitousContainerIsDocumentScopePublic: true,
        NSUbiquitousContainerSupportedFolderLevels: 'Any',
    },
};

/** docs/release.md explains each reason code. */
const PRIVACY_MANIFEST = {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [
        {
            NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePurchaseHistory',
            NSPrivacyCollectedDataTypeLinked: false,
            NSPrivacyCollectedDataTypeTracking: false,
            NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
    ],
    NSPrivacyAccessedAPITypes: Object.entries({
        NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
        NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
        NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
        NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
    }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
    })),
};

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
    /** Expo resolves paths from `projectRoot`, which is dev/ for the development entry. */
    function resolvePath(repositoryPath: string): string {
        return `./${path.relative(projectRoot, path.join(__dirname, repositoryPath))}`;
    }

    return {
        name: APP_NAME,
        slug: 'daubly',
        version,
        scheme: identifiers.urlScheme,
        // Applies to phones: iPads rotate regardless, and so do Android tablets from Android 16.
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        backgroundColor: BACKGROUND_COLOR,
        // Expo reads this one path from the working directory, not from `projectRoot`.
        web: { favicon: path.relative(process.cwd(), path.join(__dirname, 'assets/favicon.png')) },
        ios: {
            bundleIdentifier: identifiers.applicationId,
            buildNumber: '1',
            appleTeamId: process.env.APPLE_TEAM_ID,
            supportsTablet: true,
            icon: {
                light: resolvePath('assets/icon.png'),
                dark: resolvePath('assets/mark.png'),
                tinted: resolvePath('assets/icon-tinted.png'),
            },
            config: { usesNonExemptEncryption: false },
            entitlements: { 'com.apple.security.application-groups': [identifiers.appGroup], ...ICLOUD_ENTITLEMENTS },
            infoPlist: {
                // Swift reads this key. It is not called AppGroupIdentifier, which would make MMKV move its stores.
                DaublyAppGroup: identifiers.appGroup,
                NSUbiquitousContainers: UBIQUITOUS_CONTAINERS,
            },
            privacyManifests: PRIVACY_MANIFEST,
        },
        android: {
            package: identifiers.applicationId,
            versionCode: 1,
            icon: resolvePath('assets/icon.png'),
            adaptiveIcon: {
                backgroundImage: resolvePath('assets/adaptive-background.png'),
                foregroundImage: resolvePath('assets/adaptive-foreground.png'),
                monochromeImage: resolvePath('assets/adaptive-monochrome.png'),
            },
            blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
        },
        // An App Intent must be compiled into the app target, not into a pod.
        experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
        plugins: [
            '@bacons/apple-targets',
            'expo-background-task',
            ['expo-build-properties', { ios: { enableSceneSupport: true } }],
            ['expo-font', FONT_OPTIONS],
            [
                'expo-image-picker',
                { photosPermission: READ_PHOTOS_PURPOSE, cameraPermission: false, microphonePermission: false },
            ],
            // The app is in English only. Mirroring would swap a scene's text columns but not its SVG squares.
            ['expo-localization', { supportsRTL: false }],
            [
                'expo-media-library',
                {
                    photosPermission: READ_PHOTOS_PURPOSE,
                    savePhotosPermission: SAVE_PHOTOS_PURPOSE,
                    granularPermissions: [],
                },
            ],
            ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
            // Android masks the splash image to a circle of 192 dp, which the mark fits at this width.
            [
                'expo-splash-screen',
                { image: resolvePath('assets/mark.png'), imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
            ],
            resolvePath('plugins/withAndroidBackupRules.ts'),
        ],
    };
}
