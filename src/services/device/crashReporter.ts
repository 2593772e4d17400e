import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import type { AppInfo, CrashReporter } from '../system';

const BUNDLE_FILE_NAME = Platform.OS === 'ios' ? 'main.jsbundle' : 'index.android.bundle';

/** The stack parser can mistake a line of the message for a frame, so keep only bundle frames. */
function buildAllowlistedFrames(frames: Sentry.StackFrame[] = []): Sentry.StackFrame[] {
    return frames
        .filter((frame) => frame.filename?.endsWith(BUNDLE_FILE_NAME))
        .map((frame) => ({
            filename: `app:///${BUNDLE_FILE_NAME}`,
            function: frame.function,
            lineno: frame.lineno,
            // Hermes bytecode offsets start at 0 and Sentry's columns at 1.
            colno: frame.colno === undefined ? undefined : frame.colno + 1,
        }));
}

/** Copies only allowlisted fields. Exception messages can contain record text. */
function buildAllowlistedEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
    return {
        type: undefined,
        event_id: event.event_id,
        platform: 'javascript',
        release: event.release,
        dist: event.dist,
        contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
        exception: {
            values: event.exception?.values?.map(({ type, stacktrace }) => ({
                type,
                stacktrace: { frames: buildAllowlistedFrames(stacktrace?.frames) },
            })),
        },
    };
}

/** Without `connection.dsn`, the SDK is never initialised. */
export function createCrashReporter(
    appInfo: AppInfo,
    connection: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>,
): CrashReporter {
    let isInitialized = false;
    let isReportingEnabled = false;

    function initializeSentry(): void {
        isInitialized = true;
        Sentry.init({
            ...connection,
            // The name under which the Sentry build step uploads source maps.
            release: `app.thenar.notes@${appInfo.version}+${appInfo.buildNumber}`,
            dist: appInfo.buildNumber,
            // Native crash reports bypass beforeSend.
            enableNative: false,
            enableNativeNagger: false,
            enableAutoSessionTracking: false,
            sendClientReports: false,
            defaultIntegrations: false,
            integrations: [Sentry.reactNativeErrorHandlersIntegration()],
            beforeSend: (event) => (isReportingEnabled ? buildAllowlistedEvent(event) : null),
        });
    }

    return {
        setEnabled(isEnabled) {
            isReportingEnabled = isEnabled && Boolean(connection.dsn);
            if (isReportingEnabled && !isInitialized) {
                initializeSentry();
            }
        },
        capture(error) {
            if (isReportingEnabled) {
                Sentry.captureException(error);
            }
        },
    };
}
