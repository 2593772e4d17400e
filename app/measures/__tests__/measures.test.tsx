import { screen } from '@testing-library/react-native';

import { listClientMeasures } from '../../../src/features/measures/measureRepository';
import { createClientContext } from '../../../test/factories/clients';
import { createTestMeasure } from '../../../test/factories/measures';
import { createDraftNote } from '../../../test/factories/notes';
import { rejectWrites } from '../../../test/rejectWrites';
import { renderUnlockedApp } from '../../../test/renderApp';
import { fillField, openClientFile, pressButton, pressControl } from '../../../test/userActions';

const LEFT_ROTATION_LABEL = 'Cervical rotation, active, left';

async function openClientWithMeasure(tabLabel: string) {
    const { context, clientId } = await createClientContext();
    await createTestMeasure(context, { clientId, takenDate: '2026-12-29' });
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor', tabLabel);
    return { context, clientId };
}

async function openSavedMeasure() {
    const fixture = await openClientWithMeasure('Measures');
    await pressButton(/^Range of motion/);
    await pressButton('Dec 29, 2026, Left 45°');
    return fixture;
}

describe('measures', () => {
    it('signs a retest that was taken from an untouched note', async () => {
        await openClientWithMeasure('Notes');
        await pressButton('New note');
        await pressButton('Add a measure');
        await pressButton(/^Range of motion/);
        await fillField(LEFT_ROTATION_LABEL, '52');
        await pressButton('Save measure');

        await pressButton('Sign note');
        await pressButton('Sign and lock');

        expect(await screen.findByText('Signed and locked')).toBeOnTheScreen();
        expect(screen.getByText('52°')).toBeOnTheScreen();
    });

    it('keeps a correction after a failed save and stores it on retry', async () => {
        const { context, clientId } = await openSavedMeasure();
        await pressButton('Correct this measure');
        await fillField(LEFT_ROTATION_LABEL, '54');
        const allowWrites = await rejectWrites(context, 'measure');
        await pressButton('Save measure');
        await screen.findByText(/^Couldn’t save this measure/);
        await allowWrites();

        await pressButton('Save measure');

        expect(await screen.findByText('54°')).toBeOnTheScreen();
        expect(await listClientMeasures(context, clientId)).toMatchObject([
            { takenDate: '2026-12-29', data: { rows: [{ degrees: 54 }] } },
        ]);
    });

    it('asks for the missing half of a typed movement', async () => {
        await openSavedMeasure();
        await pressButton('Correct this measure');
        await pressButton('Add movements');
        await pressControl('radio', 'Other');
        await fillField('Joint name', 'Thumb MCP');

        await pressButton('Add 1 movement');

        expect(await screen.findByText('Name the movement.')).toBeOnTheScreen();
    });

    it('explains that an open measure was deleted from its note', async () => {
        const { context, clientId } = await createClientContext();
        const draft = await createDraftNote(context, clientId);
        await createTestMeasure(context, { clientId, noteId: draft.id });
        await renderUnlockedApp(context);
        await openClientFile('Maya Okafor', 'Measures');
        await pressButton(/^Range of motion/);
        await pressButton(/Left 45°$/);
        await pressButton('Open note');
        await pressButton(/^Range of motion/);
        await pressButton('Delete measure');
        await pressButton('Delete');

        await pressButton('Back');

        expect(await screen.findByText('This measure no longer exists')).toBeOnTheScreen();
    });

    it('shows the empty trend after the only measure is deleted', async () => {
        await openSavedMeasure();

        await pressButton('Delete measure');
        await pressButton('Delete');

        expect(await screen.findByText('No measures yet')).toBeOnTheScreen();
    });
});
