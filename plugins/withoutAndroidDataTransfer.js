const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

async function copyExtractionRules(config) {
    const { platformProjectRoot } = config.modRequest;
    await cp(
        path.join(__dirname, `${RESOURCE_NAME}.xml`),
        path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
    );
    return config;
}

function declareExtractionRules(config) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return config;
}

/** From Android 12, `allowBackup="false"` does not disable device-to-device transfer. */
module.exports = function withoutAndroidDataTransfer(config) {
    return withAndroidManifest(
        withDangerousMod(config, ['android', copyExtractionRules]),
        declareExtractionRules,
    );
};
