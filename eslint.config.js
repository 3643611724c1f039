const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PHONE_FILES = ['index.ts', 'App.tsx', 'src/**', 'modules/**'];
const PLATFORM_FREE_FILES = ['src/{domain,i18n,scene,state,storage,sync}/**'];

const USER_INTERFACE_LAYERS = ['animations', 'components', 'hooks', 'navigation', 'responsive', 'screens', 'theme'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
    domain: [...USER_INTERFACE_LAYERS, 'state', 'services', 'sync', 'storage', 'scene', 'i18n'],
    i18n: [...USER_INTERFACE_LAYERS, 'state', 'sync', 'storage', 'scene'],
    scene: [...USER_INTERFACE_LAYERS, 'state', 'sync', 'storage'],
    storage: [...USER_INTERFACE_LAYERS, 'state'],
    sync: [...USER_INTERFACE_LAYERS, 'state'],
    state: USER_INTERFACE_LAYERS,
};

const IMPORT_ZONES = [
    ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
        target: `src/${layer}`,
        from: forbiddenLayers.map((forbiddenLayer) => `src/${forbiddenLayer}`),
        message: 'Imports point one way: screens -> state -> storage, sync, scene -> domain.',
    })),
    {
        target: ['App.tsx', 'desktop/**', 'src/*', 'src/!(services)/**', 'src/services/*'],
        from: 'src/services/device',
        message: 'Only an entry point imports the device services. Use the Services interfaces.',
    },
    {
        target: ['index.ts', 'App.tsx', 'src', 'modules', 'desktop'],
        from: ['dev', 'test'],
        message: 'Production code must work with dev/ and test/ deleted.',
    },
    { target: ['index.ts', 'App.tsx', 'src', 'modules'], from: 'desktop', message: 'The phone app has no DOM.' },
];

const BARREL_IMPORTS = Object.entries({
    'date-fns': 'date-fns/addDays',
    'lucide-react-native': 'lucide-react-native/icons/check',
    '@expo-google-fonts/fredoka': '@expo-google-fonts/fredoka/700Bold',
    '@expo-google-fonts/inter': '@expo-google-fonts/inter/400Regular',
}).map(([name, example]) => ({
    name,
    allowTypeImports: true,
    message: `Metro bundles the whole package. Import one module, such as '${example}'.`,
}));

const PLATFORM_IMPORTS = {
    regex: '^(react$|react-|@react-|expo$|expo[-/]|@expo|@tauri-apps/|lucide-)|/modules/',
    message: 'This directory runs in plain Node. Reach the platform through the Services interfaces.',
};

/** Node and Chromium have these built-ins, so no test would fail. */
const MISSING_IN_HERMES = [
    ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
        object: 'Intl',
        property,
    })),
    { object: 'Array', property: 'fromAsync' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Object', property: 'groupBy' },
    { property: 'formatRange' },
    { property: 'formatRangeToParts' },
    { property: 'toSorted' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

module.exports = defineConfig(
    globalIgnores(['android', 'ios', 'output', '**/.build', '**/.expo', '**/dist', '**/target', 'desktop/src-tauri']),
    expoConfig,
    {
        rules: {
            'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
            'no-empty': 'error',
            // These rules parse every imported package, which takes most of the run time. tsc finds the same errors.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: TYPESCRIPT_FILES,
        rules: {
            '@typescript-eslint/ban-ts-comment': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
        },
    },
    {
        files: TYPESCRIPT_FILES,
        ignores: TEST_FILES,
        languageOptions: {
            parser: typescriptEslint.parser,
            parserOptions: { projectService: true, tsconfigRootDir: __dirname },
        },
        rules: {
            '@typescript-eslint/await-thenable': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-floating-promises': 'error',
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
        },
    },
    {
        files: PHONE_FILES,
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': ['error', { name: '__DEV__', message: 'The dev entry passes the stand-ins.' }],
            'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
        },
    },
    {
        files: PLATFORM_FREE_FILES,
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/no-restricted-imports': [
                'error',
                { paths: BARREL_IMPORTS, patterns: [PLATFORM_IMPORTS] },
            ],
        },
    },
);
