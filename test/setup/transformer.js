const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

/** The project's gesture and animation code needs the worklets Babel plugin. */
const WORKLET_SOURCE_PATTERN = /'worklet'|Gesture\.|useAnimated|useDerivedValue/;

function createSwcTransformer(parser, platform) {
    // Expo's modules read this constant, which its Babel preset inlines.
    const constants = { 'process.env.EXPO_OS': JSON.stringify(platform) };
    return swcJest.createTransformer({
        sourceMaps: true,
        jsc: {
            parser,
            target: 'es2022',
            transform: {
                useDefineForClassFields: false,
                react: { runtime: 'automatic' },
                optimizer: { simplify: false, globals: { vars: constants, envs: [] } },
            },
        },
    });
}

/** Uses Babel only where it is required: with a cold cache it takes longer than the tests. */
function createTransformer({ platform }) {
    const babel = babelJest.createTransformer({
        caller: { name: 'metro', bundler: 'jest', platform },
    });
    const typeScript = createSwcTransformer({ syntax: 'typescript' }, platform);
    const javaScript = createSwcTransformer({ syntax: 'ecmascript', jsx: true }, platform);
    const flow = createSwcTransformer(
        { syntax: 'flow', jsx: true, components: true, enums: true },
        platform,
    );

    function selectTransformer(sourceText, sourcePath) {
        if (!sourcePath.includes('node_modules') && WORKLET_SOURCE_PATTERN.test(sourceText)) {
            return babel;
        }
        if (/\.tsx?$/.test(sourcePath)) {
            return typeScript;
        }
        return sourceText.includes('@flow') ? flow : javaScript;
    }

    return {
        getCacheKey: (...input) => selectTransformer(...input).getCacheKey(...input),
        process: (...input) => selectTransformer(...input).process(...input),
    };
}

module.exports = { createTransformer };
