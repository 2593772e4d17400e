import { createAutosaver } from '../editor/autosaver';

function createTestAutosaver() {
    const writeChanges = jest.fn(async () => {});
    return { writeChanges, ...createAutosaver({ writeChanges, onError() {} }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createAutosaver', () => {
    it('writes within 500 ms of the first change during continuous typing', async () => {
        const { scheduleSave, writeChanges } = createTestAutosaver();

        for (let elapsedMs = 0; elapsedMs < 500; elapsedMs += 100) {
            scheduleSave();
            await jest.advanceTimersByTimeAsync(100);
        }

        expect(writeChanges).toHaveBeenCalledTimes(1);
    });

    it('writes again for a change made during a write', async () => {
        const { scheduleSave, writeChanges } = createTestAutosaver();
        writeChanges.mockImplementationOnce(async () => scheduleSave());

        scheduleSave();
        await jest.runAllTimersAsync();

        expect(writeChanges).toHaveBeenCalledTimes(2);
    });

    it('retries until a write succeeds', async () => {
        const { scheduleSave, writeChanges } = createTestAutosaver();
        const error = new Error('Injected write failure.');
        writeChanges.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

        scheduleSave();
        await jest.runAllTimersAsync();

        expect(writeChanges).toHaveBeenCalledTimes(3);
    });

    it('writes nothing after the final write', async () => {
        const { scheduleSave, runFinalWrite, writeChanges } = createTestAutosaver();
        await runFinalWrite(async () => {});

        scheduleSave();
        await jest.runAllTimersAsync();

        expect(writeChanges).not.toHaveBeenCalled();
    });
});
