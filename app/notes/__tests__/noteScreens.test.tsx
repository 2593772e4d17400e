import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dropImmutabilityTriggers } from '../../../src/database/immutabilityTriggers';
import { SectionCard } from '../../../src/features/notes/editor/components/SectionCard';
import type { NoteDraft } from '../../../src/features/notes/note';
import { findNoteRecord } from '../../../src/features/notes/noteRecordRepository';
import { createTestContext } from '../../../test/createTestContext';
import { createClientContext, createTestClient } from '../../../test/factories/clients';
import { createDraftNote, createSignedNote } from '../../../test/factories/notes';
import { rejectWrites } from '../../../test/rejectWrites';
import { renderUnlockedApp } from '../../../test/renderApp';
import {
    emitLifecycleState,
    fillField,
    flushUpdates,
    openClientFile,
    pressButton,
} from '../../../test/userActions';

async function openDraft(fields: Partial<NoteDraft> = {}) {
    const { context, client } = await createClientContext();
    const draft = await createDraftNote(context, client.id, fields);
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    await pressButton(/, Draft,/);
    await screen.findByLabelText(/^Body chart/);
    await flushUpdates();
    const getStoredPlan = async () =>
        (await findNoteRecord(context, draft.id))?.content.sections.plan;
    return { context, getStoredPlan };
}

/** Returns the elements that receive new props during `action`. */
function listRerenderedElements(action: () => void) {
    const elements = screen.UNSAFE_root.findAll(() => true);
    const previousProps = elements.map((element) => element.props);
    action();
    return elements.filter((element, index) => element.props !== previousProps[index]);
}

describe('note editor', () => {
    it('re-renders only the edited section on a keystroke', async () => {
        await openDraft();
        const [sectionCard] = screen.UNSAFE_getAllByType(SectionCard);

        const rerenderedElements = listRerenderedElements(() =>
            fireEvent.changeText(screen.getByLabelText('Subjective'), 'N'),
        );

        const sectionElements = sectionCard!.findAll(() => true);
        const otherElements = rerenderedElements.filter(
            (element) => !sectionElements.includes(element),
        );
        expect(rerenderedElements.length).toBeGreaterThan(0);
        expect(otherElements.length).toBe(0);
    });

    it('saves at once when the app moves to the background', async () => {
        const { context, getStoredPlan } = await openDraft();
        fireEvent.changeText(screen.getByLabelText('Plan'), 'Rest.');

        await emitLifecycleState(context.services, 'background');

        expect(await getStoredPlan()).toBe('Rest.');
    });

    it('shows a failed write, keeps the text and asks before leaving', async () => {
        const { context } = await openDraft();
        await rejectWrites(context, 'note');
        await fillField('Plan', 'Rest.');
        await pressButton('Save draft');
        expect(await screen.findByText(/^Couldn’t save this note\./)).toBeOnTheScreen();

        await pressButton('Back');
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Rest.');
    });

    it('closes after a new note that failed to save is discarded', async () => {
        const { context } = await createClientContext();
        await renderUnlockedApp(context);
        await pressButton('New note for Maya Okafor');
        await rejectWrites(context, 'note');
        await fillField('Plan', 'Rest.');
        await pressButton('Save draft');
        await screen.findByText(/^Couldn’t save this note\./);

        await pressButton('More actions');
        await pressButton('Discard draft');
        await pressButton('Discard');

        expect(await screen.findByText('Recent clients')).toBeOnTheScreen();
    });

    it('offers a retry when the write on leaving fails', async () => {
        const { context, getStoredPlan } = await openDraft();
        const allowWrites = await rejectWrites(context, 'note');
        fireEvent.changeText(screen.getByLabelText('Plan'), 'Rest.');
        fireEvent.press(screen.getByLabelText('Back'));
        await screen.findByText('Your last changes haven’t been saved yet.');
        await allowWrites();

        await pressButton('Try again');

        await waitFor(async () => expect(await getStoredPlan()).toBe('Rest.'));
    });
});

describe('signed note', () => {
    it('shows a warning on a hash mismatch', async () => {
        const context = await createTestContext();
        await createSignedNote(context, (await createTestClient(context)).id);
        await dropImmutabilityTriggers(context.database);
        await context.database.updateTable('note').set({ contentHash: '00' }).execute();
        await renderUnlockedApp(context);
        await openClientFile('Maya Okafor');

        await pressButton(/, Signed,/);

        expect(await screen.findByText(/no longer matches its signature/)).toBeOnTheScreen();
    });
});
