const ESM_PACKAGES = [
    '@cantoo',
    '@exodus',
    '@expo',
    '@formatjs',
    '@gorhom',
    '@noble',
    '@react-native',
    '@react-navigation',
    '@rneui',
    '@sentry',
    '@shopify',
    'd3-',
    'expo',
    'internmap',
    'path-data-parser',
    'points-on-',
    'react-native',
    'standard-navigation',
];

const commonConfig = {
    transformIgnorePatterns: [
        `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
        '/node_modules/.+/lib/commonjs/.+\\.js$',
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/artifacts/'],
};

function createTransform(platform) {
    const transformer = ['<rootDir>/test/setup/transformer.js', { platform }];
    // The first key replaces the same key in the native presets.
    return { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer };
}

function createNativeProject(platform, testMatch) {
    return {
        ...commonConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch,
        transform: createTransform(platform),
        resolver: 'react-native-worklets/jest/resolver',
        setupFilesAfterEnv: [
            '<rootDir>/test/setup/hermesBuiltIns.ts',
            '<rootDir>/test/setup/nativeModules.ts',
        ],
    };
}

const DEVICE_SERVICE_TESTS = '<rootDir>/src/services/device/__tests__/*.test.{ts,tsx}';

module.exports = {
    testTimeout: 120_000,
    maxWorkers: '100%',
    projects: [
        {
            ...commonConfig,
            displayName: 'logic',
            transform: createTransform('node'),
            testMatch: ['<rootDir>/**/__tests__/*.test.ts'],
            testPathIgnorePatterns: ['/node_modules/', '/src/services/device/'],
            setupFilesAfterEnv: ['<rootDir>/test/setup/hermesBuiltIns.ts'],
        },
        createNativeProject('ios', ['<rootDir>/**/__tests__/*.test.tsx', DEVICE_SERVICE_TESTS]),
        createNativeProject('android', [
            '<rootDir>/**/__tests__/*.acceptance.test.tsx',
            DEVICE_SERVICE_TESTS,
        ]),
    ],
};
