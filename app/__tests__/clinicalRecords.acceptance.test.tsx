import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { markColors } from '../../designs/markColors';
import { listChartMarks } from '../../src/features/chart/chartMarkRepository';
import { updateChartSymbol } from '../../src/features/chart/chartSymbolRepository';
import { startKioskSession } from '../../src/features/forms/kioskSession';
import {
    getBackRegionPoint,
    listDisplayedMarks,
    openNewNoteChart,
    tracePoints,
} from '../../test/chartActions';
import { buildSymbolMark, createChartedSignedNote } from '../../test/factories/chart';
import { createClientContext } from '../../test/factories/clients';
import { extractHtmlText } from '../../test/factories/documents';
import { ALLERGY_QUESTION, createTestTemplate } from '../../test/factories/forms';
import { createSignedNote } from '../../test/factories/notes';
import { drawSignature, exitKiosk } from '../../test/kioskActions';
import { launchApp, renderUnlockedApp, setTestPasscode, TEST_PASSCODE } from '../../test/renderApp';
import {
    enterPasscode,
    fillField,
    openClientFile,
    pressButton,
    pressControl,
} from '../../test/userActions';

async function openFileWithSignedNote() {
    const { context, client } = await createClientContext();
    await createSignedNote(context, client.id, {
        visitDate: '2027-01-05',
        sections: { subjective: 'Neck ache.', plan: 'Recheck rotation.' },
        painBefore: 7,
        painAfter: 4,
    });
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    return context;
}

async function openIntake() {
    const { context, client } = await createClientContext();
    const template = await createTestTemplate(context, {
        kind: 'intake',
        questions: [ALLERGY_QUESTION],
    });
    await startKioskSession(context, client.id, [template.id]);
    await setTestPasscode(context.services);
    await launchApp(context.services);
    await enterPasscode(TEST_PASSCODE);
    await pressButton('Start');
}

async function submitIntake() {
    await openIntake();
    await pressControl('radio', 'Yes');
    await pressButton('Continue');
    await drawSignature();
    await pressButton('Done');
    await screen.findByText(/^Your answers are signed and saved/);
}

it('acceptance 2: Copy last note gives a draft with the same sections and blank pain', async () => {
    await openFileWithSignedNote();

    await pressButton('New note');
    await pressButton('Copy last note');

    expect(screen.getByLabelText('Subjective')).toHaveDisplayValue('Neck ache.');
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Recheck rotation.');
    expect(screen.getByLabelText('Pain before')).toHaveAccessibilityValue({ text: 'Not set' });
    expect(screen.getByLabelText('Pain after')).toHaveAccessibilityValue({ text: 'Not set' });
});

it('acceptance 3: a signed note is read-only and an addendum shows the current date and time', async () => {
    const { services } = await openFileWithSignedNote();
    await pressButton(/^Tuesday, Jan 5, Signed/);
    await screen.findByText('Recheck rotation.');
    expect(screen.queryByDisplayValue('Recheck rotation.')).toBeNull();
    services.clock.setCurrentDate(new Date(2027, 0, 12, 16, 45));

    await pressButton('Add addendum');
    await fillField('Addendum', 'Client phoned.');
    await pressButton('Save addendum');

    expect(await screen.findByText('Client phoned.')).toBeOnTheScreen();
    expect(screen.getByText(/Jan 12, 2027, 16:45/)).toBeOnTheScreen();
});

it('acceptance 4: a renamed symbol prints at its position, with the new name in the legend', async () => {
    const { context, client } = await createClientContext();
    await updateChartSymbol(context, { symbolIndex: 0, name: 'Knot', color: markColors.orange });
    const mark = buildSymbolMark('back', 'left-upper-trapezius');
    await createChartedSignedNote(context, client.id, {
        marks: [{ ...mark, points: [{ x: 0.4, y: 0.18 }] }],
    });
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    await pressButton('Print record');

    await pressButton('Preview PDF');
    await screen.findByTestId('pdf-viewer');

    const { html } = context.services.pdfRenderer.renderedDocuments[0]!;
    const [, width, height, x, y] =
        /viewBox="0 0 (\S+) (\S+)"[^>]*><use href="#chart-figure-back".*?translate\((\S+) (\S+)\)/.exec(
            html,
        )!;
    expect(Number(x) / Number(width)).toBeCloseTo(0.4, 3);
    expect(Number(y) / Number(height)).toBeCloseTo(0.18, 3);
    expect(extractHtmlText(/<ul class="legend">.*?<\/ul>/.exec(html)![0])).toBe('Knot');
});

it('acceptance 5: shows the previous note’s marks faintly and does not save them', async () => {
    const { context, client } = await createClientContext();
    const marks = [buildSymbolMark('back', 'right-rhomboids'), buildSymbolMark('back', 'sacrum')];
    await createChartedSignedNote(context, client.id, { visitDate: '2026-12-29', marks });
    await renderUnlockedApp(context);

    await openNewNoteChart('Maya Okafor');

    expect(listDisplayedMarks('previous')).toHaveLength(2);
    expect(screen.getByTestId('previous-marks')).toHaveProp('opacity', 0.3);

    await tracePoints([getBackRegionPoint('left-upper-trapezius')]);
    await pressButton('Back');
    await pressButton('Save draft');

    await waitFor(async () => {
        const draft = await context.database
            .selectFrom('note')
            .select('id')
            .where('status', '=', 'draft')
            .executeTakeFirstOrThrow();
        expect(await listChartMarks(context, draft.id)).toMatchObject([
            { region: { side: 'left', name: 'upper trapezius' } },
        ]);
    });
});

it('acceptance 6: shows the flag of a "Yes" answer until it is marked reviewed', async () => {
    await submitIntake();
    await exitKiosk();

    await pressButton('Review');
    expect(await screen.findByText('Needs review')).toBeOnTheScreen();
    await pressButton('Mark reviewed');

    expect(await screen.findByText('Reviewed Jan 12, 2027, 10:18')).toBeOnTheScreen();
    expect(screen.queryByText('Needs review')).toBeNull();
});

it('acceptance 7: requires the passcode after Done before any other screen', async () => {
    await submitIntake();

    await pressButton('Practitioner unlock');
    await enterPasscode('9999');
    expect(await screen.findByText('Wrong passcode. Try again.')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toHaveLength(0);
    await enterPasscode(TEST_PASSCODE);

    expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    it('consumes the Android back button in kiosk mode', async () => {
        const addListener = jest.spyOn(BackHandler, 'addEventListener');
        await openIntake();
        const handleBack = jest.fn(addListener.mock.lastCall![1]);

        act(() => void handleBack({ type: 'hardwareBackPress', timeStamp: 0 }));

        expect(handleBack).toHaveReturnedWith(true);
        expect(screen.getByText(ALLERGY_QUESTION.text)).toBeOnTheScreen();
    });
}
