import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import type { AppInfo, CrashReporter } from '../system';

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
            values: event.exception?.values?.map((exception) => ({
                type: exception.type,
                stacktrace: {
                    frames: exception.stacktrace?.frames?.map((frame) => ({
                        filename: frame.filename,
                        function: frame.function,
                        lineno: frame.lineno,
                        colno: frame.colno,
                    })),
                },
            })),
        },
    };
}

export function createCrashReporter(dsn: string | undefined, appInfo: AppInfo): CrashReporter {
    let isReportingEnabled = false;
    return {
        setEnabled(isEnabled) {
            isReportingEnabled = isEnabled && Boolean(dsn);
            if (isReportingEnabled && Sentry.getClient() === undefined) {
                Sentry.init({
                    dsn,
                    release: `thenar@${appInfo.version}`,
                    dist: appInfo.buildNumber,
                    // Native crash reports bypass beforeSend.
                    enableNative: false,
                    enableAutoSessionTracking: false,
                    sendClientReports: false,
                    defaultIntegrations: false,
                    integrations: [Sentry.reactNativeErrorHandlersIntegration()],
                    beforeSend: (event) =>
                        isReportingEnabled ? buildAllowlistedEvent(event) : null,
                });
            }
        },
        capture(error) {
            if (isReportingEnabled) {
                Sentry.captureException(error);
            }
        },
    };
}
