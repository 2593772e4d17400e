import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { markColors } from '../../../designs/markColors';
import {
    listChartSymbols,
    updateChartSymbol,
} from '../../../src/features/chart/chartSymbolRepository';
import {
    getBackRegionPoint,
    listDisplayedMarks,
    openChart,
    openNewNoteChart,
    tracePoints,
} from '../../../test/chartActions';
import { createTestContext } from '../../../test/createTestContext';
import {
    buildSymbolMark,
    createChartedDraft,
    createChartedSignedNote,
} from '../../../test/factories/chart';
import { createClientContext, createTestClient } from '../../../test/factories/clients';
import { renderUnlockedApp } from '../../../test/renderApp';
import {
    fillField,
    openClientFile,
    openSettingsPage,
    pressButton,
    pressControl,
} from '../../../test/userActions';
import { setWindowSize, WINDOW_SIZES } from '../../../test/windowSize';

const RENAMED_SYMBOL = { symbolIndex: 0, name: 'Knot', color: markColors.green };

/** An element has a new props object after each render of its parent. */
function listPathProps() {
    return screen
        .getByTestId('chart-canvas')
        .findAllByType(Path)
        .map(({ props }) => props);
}

it('re-renders neither the figure nor 200 existing marks for a new stroke', async () => {
    const { context, client } = await createClientContext();
    const marks = Array.from({ length: 200 }, () => buildSymbolMark('back', 'sacrum'));
    await createChartedDraft(context, client.id, { marks });
    await updateChartSymbol(context, RENAMED_SYMBOL);
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    await pressButton(/, Draft,/);
    await openChart();
    await pressControl('radio', 'Pen');
    const initialProps = new Set(listPathProps());

    await tracePoints(
        Array.from({ length: 30 }, (_value, index) => ({ x: 200 + 4 * index, y: 470 })),
    );

    const renderedProps = listPathProps().filter((props) => !initialProps.has(props));
    expect(listDisplayedMarks('current')).toHaveLength(201);
    // The two pen-coloured paths are the finished stroke and the live trace.
    expect(renderedProps.map(({ stroke }) => stroke)).toEqual([markColors.blue, markColors.blue]);
});

it('adds a second symbol on the selected mark, but not a duplicate of it', async () => {
    const context = await createTestContext();
    await createTestClient(context);
    await renderUnlockedApp(context);
    await openNewNoteChart('Maya Okafor');
    const tapPoints = [getBackRegionPoint('left-soleus')];

    await tracePoints(tapPoints);
    await tracePoints(tapPoints);
    await pressControl('radio', 'Pain');
    await tracePoints(tapPoints);

    expect(listDisplayedMarks('current')).toHaveLength(2);
});

it('clears the undo history of a tablet pane when Copy last note replaces the marks', async () => {
    const { context, clientId } = await createClientContext();
    await createChartedSignedNote(context, clientId, {
        marks: [buildSymbolMark('back', 'sacrum')],
    });
    await renderUnlockedApp(context);
    await openNewNoteChart('Maya Okafor');
    await tracePoints([getBackRegionPoint('left-soleus')]);
    setWindowSize(WINDOW_SIZES.tablet);

    await pressButton('Copy last note');
    await pressButton('Replace');
    fireEvent(screen.getByTestId('chart-canvas'), 'layout', {
        nativeEvent: { layout: WINDOW_SIZES.phone },
    });

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

describe('symbol settings', () => {
    it('renames and recolours a symbol', async () => {
        const context = await createTestContext();
        await renderUnlockedApp(context);
        await openSettingsPage('Chart symbols');

        await pressButton('Trigger point');
        await fillField('Name', ' Knot ');
        await pressControl('radio', 'Green');
        await pressButton('Save');

        await screen.findByText('Default: Trigger point');
        expect(await listChartSymbols(context)).toContainEqual(RENAMED_SYMBOL);
    });

    it('resets a symbol to its default', async () => {
        const context = await createTestContext();
        const defaultSymbols = await listChartSymbols(context);
        await updateChartSymbol(context, RENAMED_SYMBOL);
        await renderUnlockedApp(context);
        await openSettingsPage('Chart symbols');

        await pressButton(/^Knot/);
        await pressButton('Reset');
        await pressButton('Save');

        await screen.findByText('Symbol saved');
        expect(await listChartSymbols(context)).toEqual(defaultSymbols);
    });
});
