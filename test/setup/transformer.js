const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

/** These packages are written in Flow, or rely on constants that Expo's Babel preset inlines. */
const BABEL_PACKAGE_PATTERN =
    /node_modules[\\/](react-native[\\/]|@react-native(-community)?[\\/]|@?expo|jest-expo)/;
/** The project's gesture and animation code needs the worklets Babel plugin. */
const WORKLET_SOURCE_PATTERN = /'worklet'|Gesture\.|useAnimated|useDerivedValue/;

function requiresBabel(sourceText, sourcePath) {
    return sourcePath.includes('node_modules')
        ? BABEL_PACKAGE_PATTERN.test(sourcePath)
        : WORKLET_SOURCE_PATTERN.test(sourceText);
}

function createSwcTransformer(parser) {
    return swcJest.createTransformer({
        sourceMaps: true,
        jsc: {
            parser,
            target: 'es2022',
            transform: { useDefineForClassFields: false, react: { runtime: 'automatic' } },
        },
    });
}

/** Uses Babel only where it is required: with a cold cache it takes longer than the tests. */
function createTransformer(babelOptions) {
    const babel = babelJest.createTransformer(babelOptions);
    const typeScript = createSwcTransformer({ syntax: 'typescript' });
    const javaScript = createSwcTransformer({ syntax: 'ecmascript', jsx: true });

    function selectTransformer(sourceText, sourcePath) {
        if (requiresBabel(sourceText, sourcePath)) {
            return babel;
        }
        return /\.tsx?$/.test(sourcePath) ? typeScript : javaScript;
    }

    return {
        getCacheKey: (...input) => selectTransformer(...input).getCacheKey(...input),
        process: (...input) => selectTransformer(...input).process(...input),
    };
}

module.exports = { createTransformer };
