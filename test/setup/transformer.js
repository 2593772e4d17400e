const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

/** The project's gesture and animation code needs the worklets Babel plugin. */
const WORKLET_SOURCE_PATTERN = /'worklet'|Gesture\.|useAnimated|useDerivedValue/;

const TYPESCRIPT_PARSER = { syntax: 'typescript' };
const JAVASCRIPT_PARSER = { syntax: 'ecmascript', jsx: true };
const FLOW_PARSER = { syntax: 'flow', jsx: true, components: true, enums: true };

/** Evaluates an import on its first use, so that a test loads only part of each library. */
const LAZY_IMPORTS = { lazy: { patterns: ['.'] } };

function createSwcTransformer(platform, parser, module = {}) {
    // Expo's modules read this constant, which its Babel preset would inline.
    const constants = { 'process.env.EXPO_OS': JSON.stringify(platform) };
    return swcJest.createTransformer({
        sourceMaps: true,
        module,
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
    const projectTypeScript = createSwcTransformer(platform, TYPESCRIPT_PARSER);
    const libraryTypeScript = createSwcTransformer(platform, TYPESCRIPT_PARSER, LAZY_IMPORTS);
    const libraryJavaScript = createSwcTransformer(platform, JAVASCRIPT_PARSER, LAZY_IMPORTS);
    const libraryFlow = createSwcTransformer(platform, FLOW_PARSER, LAZY_IMPORTS);

    function selectTransformer(sourceText, sourcePath) {
        if (!sourcePath.includes('node_modules')) {
            return WORKLET_SOURCE_PATTERN.test(sourceText) ? babel : projectTypeScript;
        }
        if (/\.tsx?$/.test(sourcePath)) {
            return libraryTypeScript;
        }
        return sourceText.includes('@flow') ? libraryFlow : libraryJavaScript;
    }

    return {
        getCacheKey: (...input) => selectTransformer(...input).getCacheKey(...input),
        process: (...input) => selectTransformer(...input).process(...input),
    };
}

module.exports = { createTransformer };
