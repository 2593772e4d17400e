import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { createCrashReporter } from '../crashReporter';

// Importing the SDK starts a cleanup interval, which on real timers would outlive this file.
jest.mock('@sentry/react-native', () => {
    jest.useFakeTimers();
    const sdk = jest.requireActual('@sentry/react-native');
    jest.useRealTimers();
    return sdk;
});

const TEST_DSN = 'https://key@localhost/1';
const BUNDLE_FILE_NAME = Platform.OS === 'ios' ? 'main.jsbundle' : 'index.android.bundle';

function createReporter(dsn: string | undefined) {
    const envelopes: any[] = [];
    const transport = jest.fn(() => ({
        async send(envelope: unknown) {
            envelopes.push(JSON.parse(JSON.stringify(envelope)));
            return {};
        },
        flush: async () => true,
    }));
    const reporter = createCrashReporter(
        { version: '1.2.0', buildNumber: '7' },
        { dsn, transport },
    );

    async function captureEnvelopes(error: unknown) {
        reporter.capture(error);
        await Sentry.flush();
        return envelopes;
    }
    return { reporter, transport, captureEnvelopes };
}

function createHermesError(message: string) {
    const error = new TypeError(message);
    error.stack = `TypeError: ${message}\n    at signNote (address at /data/${BUNDLE_FILE_NAME}:1:99)`;
    return error;
}

it('sends the error type, stack frames, app version and operating system', async () => {
    const { reporter, captureEnvelopes } = createReporter(TEST_DSN);
    reporter.setEnabled(true);

    const [[, [[, event]]]] = await captureEnvelopes(createHermesError('failed'));

    expect(event).toEqual({
        event_id: expect.any(String),
        platform: 'javascript',
        release: 'app.thenar.notes@1.2.0+7',
        dist: '7',
        contexts: { os: { name: Platform.OS, version: expect.any(String) } },
        exception: {
            values: [
                {
                    type: 'TypeError',
                    stacktrace: {
                        frames: [
                            {
                                filename: `app:///${BUNDLE_FILE_NAME}`,
                                function: 'signNote',
                                lineno: 1,
                                colno: 100,
                            },
                        ],
                    },
                },
            ],
        },
        sdk: expect.any(Object),
    });
});

it.each([
    ['the message', createHermesError('no such column: Okafor')],
    [
        'a message line that resembles a frame',
        createHermesError('seen\n at Okafor (Okafor.pdf:1:2)'),
    ],
    ['a thrown string', 'Okafor'],
    ['a thrown object', { lastName: 'Okafor' }],
])('omits record text in %s', async (_description, error) => {
    const { reporter, captureEnvelopes } = createReporter(TEST_DSN);
    reporter.setEnabled(true);
    Sentry.addBreadcrumb({ message: 'Okafor' });

    const envelopes = await captureEnvelopes(error);

    expect(envelopes).toHaveLength(1);
    expect(JSON.stringify(envelopes)).not.toContain('Okafor');
});

it('drops an uncaught error after reporting is turned off', async () => {
    const { reporter, captureEnvelopes } = createReporter(TEST_DSN);
    reporter.setEnabled(true);
    reporter.setEnabled(false);

    Sentry.captureException(createHermesError('uncaught'));

    expect(await captureEnvelopes(createHermesError('caught'))).toEqual([]);
});

it.each([
    { dsn: undefined, isEnabled: true },
    { dsn: TEST_DSN, isEnabled: false },
])('does not initialise the SDK with dsn $dsn and isEnabled $isEnabled', ({ dsn, isEnabled }) => {
    const { reporter, transport } = createReporter(dsn);

    reporter.setEnabled(isEnabled);

    expect(transport).not.toHaveBeenCalled();
});
