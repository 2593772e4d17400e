import { setBackupPassword } from '../../src/features/backup-key/backupKeyStore';
import { updateBillingSettings } from '../../src/features/billing/billingSettingsRepository';
import { updateChartSymbol } from '../../src/features/chart/chartSymbolRepository';
import { exportData } from '../../src/features/data-export/exportData';
import { buildQuestion } from '../../src/features/forms/formTemplate';
import { prepareDocument } from '../../src/features/pdf-export/preparedDocument';
import { saveAbbreviation } from '../../src/features/phrases/abbreviationRepository';
import { saveChip } from '../../src/features/phrases/chipRepository';
import { saveQuickPhrase } from '../../src/features/phrases/quickPhraseRepository';
import { updatePractice } from '../../src/features/practice/practiceRepository';
import { searchRecords } from '../../src/features/search/searchRepository';
import { i18n } from '../../src/i18n/i18n';
import { sanitizeText } from '../../src/utils/sanitizeText';
import { createTestContext, type TestContext } from '../createTestContext';
import {
    createBackupBytes,
    readAllRecords,
    readRestoredRecords,
    restoreOnNewDevice,
    TEST_BACKUP_PASSWORD,
} from '../factories/backups';
import { createCompleteRecord } from '../factories/completeRecord';
import { buildRecordRequest, extractHtmlText } from '../factories/documents';
import { createSignedResponse } from '../factories/forms';
import { ignoreProgress } from '../ignoreProgress';

const PLAIN_TEXT = 'START plain END';

/** Puts `text` in every text field of the practice and of one client. */
async function createPracticeWithText(text: string) {
    const context = await createTestContext({
        name: text,
        practitionerName: text,
        credentials: text,
    });
    await updatePractice(context, { letterheadText: text, taxId: text });
    await updateBillingSettings(context, { licenceText: text });
    await updateChartSymbol(context, { symbolIndex: 0, name: text, color: '#000000' });
    await saveQuickPhrase(context, { text });
    await saveAbbreviation(context, { short: text, expansion: text });
    await saveChip(context, { groupName: 'area', label: text });
    await setBackupPassword(context, TEST_BACKUP_PASSWORD, ignoreProgress);
    const { clientId } = await createCompleteRecord(context, text);
    await createSignedResponse(context, clientId, {
        title: text,
        questions: [buildQuestion({ id: 'choice', type: 'singleChoice', text, choices: [text] })],
        answers: { choice: { values: [text], text: '' } },
    });
    return { context, clientId, text };
}

type TextFixture = Awaited<ReturnType<typeof createPracticeWithText>>;

async function countPdfOccurrences({ context, clientId, text }: TextFixture) {
    const request = buildRecordRequest(clientId);
    await prepareDocument(context, { request, password: null }, ignoreProgress);
    const { renderedDocuments } = context.services.pdfRenderer;
    const pdfText = extractHtmlText(renderedDocuments.map(({ html }) => html).join(''));
    return pdfText.split(text).length - 1;
}

async function countExportOccurrences({ context, text }: TextFixture) {
    const options = { format: 'json', includesFiles: false } as const;
    const { uri } = await exportData(context, options, ignoreProgress);
    const json = new TextDecoder().decode(await context.services.fileStore.readFile(uri));
    return json.split(JSON.stringify(text)).length - 1;
}

async function listMatchingGroups(context: TestContext, text: string) {
    return (await searchRecords(context, text)).map(({ name }) => name);
}

let expectedCounts: { pdf: number; export: number };

beforeAll(async () => {
    const fixture = await createPracticeWithText(PLAIN_TEXT);
    expectedCounts = {
        pdf: await countPdfOccurrences(fixture),
        export: await countExportOccurrences(fixture),
    };
});

it('prints and exports plain text from more than 40 fields', () => {
    expect(Math.min(expectedCounts.pdf, expectedCounts.export)).toBeGreaterThan(40);
});

describe.each([
    ['emoji and right-to-left text', '👩🏽‍⚕️ \u202Bכאב גב\u202C ألم الظهر 腰痛'],
    ['quotes and markup', `"O'Neil" ’); DROP TABLE note;-- \\n % <b>&amp; </svg> <script>`],
    ['template syntax', '{{date}} {{{labels}}} {{- name}} {{#a}} $t(common:save) $& $1'],
    ['a pasted NUL and lone surrogate', sanitizeText('left\0 side\ud83d')],
])('a text with %s', (_description, content) => {
    const text = `START ${content} END`;
    let fixture: TextFixture;

    beforeAll(async () => {
        fixture = await createPracticeWithText(text);
    });

    it('is printed unchanged wherever plain text is', async () => {
        expect(await countPdfOccurrences(fixture)).toBe(expectedCounts.pdf);
    });

    it('is exported unchanged wherever plain text is', async () => {
        expect(await countExportOccurrences(fixture)).toBe(expectedCounts.export);
    });

    it('is found by a search for itself', async () => {
        const groupNames = await listMatchingGroups(fixture.context, text);

        expect(groupNames).toEqual(['clients', 'notes', 'addenda', 'forms']);
    });

    it('is restored from a backup', async () => {
        const restored = await restoreOnNewDevice(await createBackupBytes(fixture.context));

        expect(await readRestoredRecords(restored)).toEqual(await readAllRecords(fixture.context));
    });

    it('is interpolated unchanged into a message', () => {
        expect(i18n.t('clearValue', { label: text })).toBe(`Clear ${text}`);
    });
});
