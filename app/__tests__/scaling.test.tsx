import { screen } from '@testing-library/react-native';

import type { PracticeSize } from '../../dev/generated-practice/generatePractice';
import { createTestContext } from '../../test/createTestContext';
import { createGeneratedPractice } from '../../test/factories/generatedPractice';
import { renderUnlockedApp } from '../../test/renderApp';
import { flushUpdates, pressButton, pressControl } from '../../test/userActions';

const DEFERRED_MODULE_PATTERN = /pdf-lib|jszip|fflate|papaparse|mustache|body-chart/;
const CLIENT_TAB_LABELS = ['Appointments', 'Forms', 'Measures', 'Attachments', 'Billing'];

/** Opens each list screen with its rows rendered, and counts the statements that it executes. */
async function countQueriesByScreen(size: PracticeSize) {
    const practice = await createGeneratedPractice(size);
    const { firstName, lastName } = await practice.database
        .selectFrom('client')
        .select(['firstName', 'lastName'])
        .orderBy('createdAt')
        .executeTakeFirstOrThrow();
    const queryCounts: Record<string, number> = {};

    async function countQueries(screenName: string, openScreen: () => Promise<void>) {
        practice.rowCounts.length = 0;
        await openScreen();
        while (queryCounts[screenName] !== practice.rowCounts.length) {
            queryCounts[screenName] = practice.rowCounts.length;
            // A result reaches its component one task after its query ends.
            await flushUpdates();
            await flushUpdates();
        }
    }

    await countQueries('Today', () => renderUnlockedApp(practice));
    await countQueries('Schedule', () => pressControl('tab', 'Schedule'));
    await countQueries('Clients', () => pressControl('tab', 'Clients'));
    await countQueries('Notes', () => pressButton(new RegExp(`^${firstName} ${lastName},`)));
    for (const label of CLIENT_TAB_LABELS) {
        await countQueries(label, () => pressControl('tab', new RegExp(`^${label}`)));
    }
    screen.unmount();
    return queryCounts;
}

// This test must be first: the module registry is shared by the tests of a file.
it('starts without evaluating a PDF, zip or CSV library or the chart artwork', async () => {
    await renderUnlockedApp(await createTestContext());

    const modulePaths = Object.keys(require.cache);

    expect(modulePaths).toContainEqual(expect.stringContaining('TodayScreen'));
    expect(modulePaths.filter((path) => DEFERRED_MODULE_PATTERN.test(path))).toEqual([]);
});

it('executes no query for a rendered list row', async () => {
    const expectedCounts = await countQueriesByScreen({ noteCount: 20, longTermNoteCount: 2 });

    const queryCounts = await countQueriesByScreen({ noteCount: 80, longTermNoteCount: 40 });

    expect(Math.min(...Object.values(queryCounts))).toBeGreaterThan(0);
    expect(queryCounts).toEqual(expectedCounts);
});
