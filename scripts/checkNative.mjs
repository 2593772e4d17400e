// Checks the generated native configuration and the Hermes bundles. It needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

const OUTPUT_DIRECTORY = 'artifacts/native';
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const TOOLING_PATH_PATTERN = /^\/?(benchmarks|dev|e2e|scripts|test)\//;

function runExpo(commandLine) {
    return execFileSync(
        process.execPath,
        ['node_modules/expo/bin/cli', ...commandLine.split(' ')],
        {
            encoding: 'utf8',
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
            maxBuffer: Infinity,
            stdio: 'pipe',
        },
    );
}

function readOutputJson(relativePath) {
    return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${relativePath}`, 'utf8'));
}

const { ios, android } = JSON.parse(runExpo('config --type introspect --json'))._internal
    .modResults;
runExpo(`export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`);

describe('iOS configuration', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    it('declares only the expected usage strings', () => {
        assert.deepEqual(usageKeys.sort(), [
            'NSCalendarsFullAccessUsageDescription',
            'NSCalendarsUsageDescription',
            'NSCameraUsageDescription',
            'NSFaceIDUsageDescription',
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryUsageDescription',
            'NSRemindersFullAccessUsageDescription',
            'NSRemindersUsageDescription',
        ]);
    });

    it('replaces every default usage string', () => {
        const defaultKeys = usageKeys.filter((key) => !ios.infoPlist[key].startsWith('Thenar '));
        // expo-dev-client removes its own key from release builds.
        assert.deepEqual(defaultKeys, ['NSLocalNetworkUsageDescription']);
    });

    it('has no push entitlement', () => {
        assert.equal(ios.entitlements['aps-environment'], undefined);
    });

    it('builds SQLite with SQLCipher', () => {
        assert.equal(ios.podfileProperties['expo.sqlite.useSQLCipher'], 'true');
    });

    it('uses the scene lifecycle', () => {
        assert.ok(ios.infoPlist.UIApplicationSceneManifest);
    });
});

describe('Android configuration', () => {
    const { manifest } = android.manifest;
    const applicationAttributes = manifest.application[0].$;

    function listPermissions({ isRemoved }) {
        return manifest['uses-permission']
            .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
            .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
            .sort();
    }

    it('requests only the expected permissions', () => {
        assert.deepEqual(listPermissions({ isRemoved: false }), [
            'INTERNET',
            'READ_CALENDAR',
            'READ_EXTERNAL_STORAGE',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
            'VIBRATE',
            'WRITE_CALENDAR',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    it('removes the unused permissions that libraries declare', () => {
        assert.deepEqual(listPermissions({ isRemoved: true }), [
            'ACCESS_WIFI_STATE',
            'DOWNLOAD_WITHOUT_NOTIFICATION',
            'READ_MEDIA_IMAGES',
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
            'WAKE_LOCK',
            'com.google.android.c2dm.permission.RECEIVE',
        ]);
    });

    it('disables system backup', () => {
        assert.equal(applicationAttributes['android:allowBackup'], 'false');
    });

    it('disables device-to-device transfer', () => {
        assert.equal(
            applicationAttributes['android:dataExtractionRules'],
            '@xml/data_extraction_rules',
        );
    });

    it('builds SQLite with SQLCipher', () => {
        const property = android.gradleProperties.find(
            ({ key }) => key === 'expo.sqlite.useSQLCipher',
        );
        assert.equal(property.value, 'true');
    });
});

for (const platform of ['ios', 'android']) {
    describe(`${platform} bundle`, () => {
        const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
        const { sources } = readOutputJson(`${bundlePath}.map`);

        it('is Hermes bytecode', () => {
            const bundle = readFileSync(`${OUTPUT_DIRECTORY}/${bundlePath}`);
            assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_HEX);
        });

        it('contains the device services', () => {
            assert.ok(sources.includes('/src/services/device/createDeviceServices.ts'));
        });

        it('contains no preview or test code', () => {
            assert.deepEqual(
                sources.filter((source) => TOOLING_PATH_PATTERN.test(source)),
                [],
            );
        });
    });
}
