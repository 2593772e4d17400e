const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];
const PRODUCTION_FILES = ['index.ts', '{app,designs,src}/**/*.{ts,tsx}'];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const RESTRICTED_PROPERTIES = [
    ...['toSorted', 'toBase64', 'formatToParts'].map((property) => ({ property })),
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
        (property) => ({ object: 'Intl', property }),
    ),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Uint8Array', property: 'fromBase64' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const NATIVE_OVERLAY_IMPORTS = {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Native overlays render above the lock screen. Use Dialog or Sheet.',
};
const RAW_TEXT_IMPORTS = {
    name: 'react-native',
    importNames: ['Text', 'TextInput'],
    message: 'Use Typography, InputField or PlainInput.',
};

module.exports = defineConfig([
    { ignores: ['android/', 'ios/', 'artifacts/', 'dist/', '**/.expo/'] },
    expoConfig,
    { settings: { 'import/ignore': ['node_modules'] } },
    {
        files: ['**/*.{js,mjs,cjs}'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['**/*.{ts,tsx}'],
        // The TypeScript compiler performs these checks.
        rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, '*.config.ts'],
        languageOptions: {
            parser: typescriptEslint.parser,
            parserOptions: { projectService: true },
        },
        rules: {
            '@typescript-eslint/consistent-type-imports': [
                'error',
                { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
            ],
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-misused-promises': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            'import/no-default-export': 'error',
            'no-empty': 'error',
            'no-nested-ternary': 'error',
        },
    },
    {
        files: PRODUCTION_FILES,
        ignores: TEST_FILES,
        rules: {
            'no-console': 'error',
            'no-restricted-globals': ['error', { name: 'Iterator', message: HERMES_MESSAGE }],
            'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
            'no-restricted-imports': [
                'error',
                { paths: [NATIVE_OVERLAY_IMPORTS, RAW_TEXT_IMPORTS] },
            ],
        },
    },
    {
        files: ['src/components/ui/**'],
        rules: { 'no-restricted-imports': ['error', { paths: [NATIVE_OVERLAY_IMPORTS] }] },
    },
    { files: ['types/**'], rules: { 'import/no-default-export': 'off' } },
    prettierConfig,
]);
