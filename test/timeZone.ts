// Jest gives each test file a copy of `process`. Only the real one changes the time zone.
const { env } = process.getBuiltinModule('process');

/** Applies `timeZone` to Date and to SQLite for the tests of the enclosing `describe`. */
export function applyTimeZone(timeZone: string) {
    const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    beforeAll(() => {
        env.TZ = timeZone;
    });
    afterAll(() => {
        env.TZ = originalTimeZone;
    });
}
