const { transform } = require('jest-expo/jest-preset');

const nativePackages = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    'lucide-react-native',
    'linebreak',
    'unicode-trie',
];

const sharedOptions = {
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${nativePackages.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/output', '<rootDir>/desktop/src-tauri'],
};

module.exports = {
    testTimeout: 60000,
    projects: [
        {
            ...sharedOptions,
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: [
                '/node_modules/',
                '/src/services/device/',
                '/test/native/',
                '/test/desktop/',
                '/test/prebuild/',
                '/test/bundle/',
            ],
        },
        {
            ...sharedOptions,
            displayName: 'app',
            preset: 'jest-expo',
            resolver: 'react-native-worklets/jest/resolver',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/test/setUpNativeModules.ts'],
            testMatch: ['**/*.test.tsx', '**/src/services/device/**/*.test.ts'],
        },
    ],
};
