import { FIRST_PAGE } from '../../../src/database/page';
import { countRecords } from '../../../src/features/backup/recordCounts';
import { listChartMarks } from '../../../src/features/chart/chartMarkRepository';
import { listNoteMeasures } from '../../../src/features/measures/measureRepository';
import { listNoteRecords } from '../../../src/features/notes/noteRecordRepository';
import {
    createGeneratedPractice,
    type GeneratedPractice,
} from '../../../test/factories/generatedPractice';

const SIZE = { noteCount: 40, longTermNoteCount: 10 };

function listNoteRows({ database }: GeneratedPractice) {
    return database.selectFrom('note').selectAll().orderBy('createdAt').execute();
}

async function listLongTermNotes(context: GeneratedPractice) {
    const { clientId } = (await listNoteRows(context)).at(-1)!;
    return listNoteRecords(context, { clientId }, FIRST_PAGE);
}

let practice: GeneratedPractice;

beforeAll(async () => {
    practice = await createGeneratedPractice(SIZE, 1);
});

it('generates the requested notes, and one client for every ten', async () => {
    expect(await countRecords(practice)).toMatchObject({ noteCount: 40, clientCount: 4 });
    expect(await listLongTermNotes(practice)).toHaveLength(10);
});

it('generates the same notes for the same seed only', async () => {
    const rows = await listNoteRows(practice);

    expect(await listNoteRows(await createGeneratedPractice(SIZE, 1))).toEqual(rows);
    expect(await listNoteRows(await createGeneratedPractice(SIZE, 2))).not.toEqual(rows);
});

it('signs snapshots that verify and agree with their rows', async () => {
    const signedNotes = (await listLongTermNotes(practice)).slice(0, -1);

    for (const { id, content, signature } of signedNotes) {
        expect(signature?.isHashValid).toBe(true);
        expect(await listChartMarks(practice, id)).toEqual(content.chart.marks);
        expect(await listNoteMeasures(practice, id)).toEqual(content.measures);
    }
});
