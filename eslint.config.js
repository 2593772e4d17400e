const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const hermesMissingBuiltIns = require('./scripts/hermesMissingBuiltIns.json');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];
const PRODUCTION_FILES = ['index.ts', '{app,designs,src}/**/*.{ts,tsx}'];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const RESTRICTED_PROPERTIES = hermesMissingBuiltIns.map((qualifiedName) => {
    const [ownerName, property] = qualifiedName.split('.').slice(-2);
    const restriction = { property, message: HERMES_MESSAGE };
    return ownerName === 'prototype' ? restriction : { ...restriction, object: ownerName };
});
const RESTRICTED_GLOBALS = [
    'FinalizationRegistry',
    'Iterator',
    'SharedArrayBuffer',
    'WebAssembly',
].map((name) => ({ name, message: HERMES_MESSAGE }));

const IGNORED_ACCESSIBILITY_PROPS = [
    {
        selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
        message: 'iOS ignores this role. Use accessibilityRole="adjustable".',
    },
    {
        selector: 'JSXOpeningElement[name.name="Typography"] > JSXAttribute[name.name="aria-live"]',
        message: 'A native Text ignores aria-live. Use accessibilityLiveRegion.',
    },
];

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
            'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
            'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
            'no-restricted-syntax': ['error', ...IGNORED_ACCESSIBILITY_PROPS],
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
