import { screen, waitFor } from '@testing-library/react-native';

import { listChartMarks } from '../../../src/features/chart/chartMarkRepository';
import {
    getBackRegionPoint,
    listDisplayedMarks,
    openNewNoteChart,
    tracePoints,
} from '../../../test/chartActions';
import { buildSymbolMark, createChartedSignedNote } from '../../../test/factories/chart';
import { createClientContext } from '../../../test/factories/clients';
import { renderUnlockedApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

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
