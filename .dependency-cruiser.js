/** A feature imports only from the layers listed after its own. */
const FEATURE_LAYERS = [
    [
        'pdf-export',
        'search',
        'backup',
        'data-export',
        'client-import',
        'client-deletion',
        'passcode-reset',
        'practice-setup',
        'startup',
        'today',
    ],
    ['notes'],
    ['chart', 'forms', 'measures', 'attachments', 'billing', 'schedule'],
    ['clients'],
    ['practice', 'app-lock', 'backup-key', 'phrases'],
    ['file-storage', 'audit-log', 'preferences'],
];

const featureLayerRules = FEATURE_LAYERS.map((features, layerIndex) => {
    const forbiddenFeatures = FEATURE_LAYERS.slice(0, layerIndex + 1).flat();
    return {
        name: `feature-layer-${layerIndex}`,
        from: { path: `^src/features/(${features.join('|')})/` },
        to: {
            path: `^src/features/(${forbiddenFeatures.join('|')})/`,
            pathNot: '^src/features/$1/',
        },
    };
});

const rules = [
    ...featureLayerRules,
    {
        name: 'feature-without-layer',
        from: {
            path: '^src/features/',
            pathNot: `^src/features/(${FEATURE_LAYERS.flat().join('|')})/`,
        },
        to: {},
    },
    { name: 'no-cycle', from: {}, to: { circular: true } },
    {
        name: 'no-unreachable-module',
        from: { path: '^index\\.ts$' },
        to: { path: '^(app|designs|src)/', pathNot: '\\.d\\.ts$', reachable: false },
    },
    {
        name: 'production-excludes-tooling',
        from: { path: '^(index\\.ts|app|designs|src)' },
        to: { path: '^(benchmarks|dev|e2e|scripts|test)/' },
    },
    { name: 'src-excludes-app', from: { path: '^src/' }, to: { path: '^app/' } },
    { name: 'designs-is-a-leaf', from: { path: '^designs/' }, to: { path: '^(app|src)/' } },
    {
        name: 'shared-code-excludes-features',
        from: { path: '^src/', pathNot: '^src/features/' },
        to: { path: '^src/features/' },
    },
    {
        name: 'device-modules-behind-services',
        from: { path: '^(app|src)/', pathNot: '^src/services/device/' },
        to: {
            path: [
                '^src/services/device/',
                'node_modules/expo-(?!(font|image|linear-gradient|status-bar)/)',
                'node_modules/(@sentry|@react-native-async-storage|@react-native-community)/',
                'node_modules/react-native-(pdf|blob-util)/',
            ],
        },
    },
];

module.exports = {
    forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
    options: {
        doNotFollow: { path: 'node_modules' },
        exclude: { path: '__tests__' },
        tsPreCompilationDeps: true,
        enhancedResolveOptions: {
            exportsFields: ['exports'],
            conditionNames: ['import', 'require', 'default'],
            mainFields: ['main', 'types'],
        },
    },
};
