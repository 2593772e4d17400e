import { randomUUID } from 'node:crypto';

import { markColors } from '../../designs/markColors';
import type { DataContext } from '../../src/database/dataContext';
import type { BodyView } from '../../src/database/tables/chart';
import { getArtwork } from '../../src/features/chart/artwork';
import { createChartImage } from '../../src/features/chart/chartImageRepository';
import type { ChartMark } from '../../src/features/chart/chartMark';
import { replaceChartMarks } from '../../src/features/chart/chartMarkRepository';
import { buildChartSnapshot, type SnapshotImage } from '../../src/features/chart/chartSnapshot';
import { getDefaultSymbol, SYMBOL_INDEXES } from '../../src/features/chart/chartSymbol';
import { locateRegion } from '../../src/features/chart/editor/markEditing';
import type { NoteDraft } from '../../src/features/notes/note';
import { signNote } from '../../src/features/notes/signNote';
import { buildTestImage } from './attachments';
import { createDraftNote } from './notes';

type ChartedNoteFields = Partial<NoteDraft> & { marks: ChartMark[] };

export function getRegion(view: BodyView, regionId: string) {
    const region = getArtwork(view).regions.find(({ id }) => id === regionId);
    if (region === undefined) {
        throw new Error(`View ${view} has no region with regionId ${regionId}.`);
    }
    return region;
}

/** `regionId` is the side and the name, such as "left-upper-trapezius". */
export function buildSymbolMark(
    view: BodyView,
    regionId: string,
    { symbolIndex = 0 } = {},
): ChartMark {
    const { color } = getDefaultSymbol(symbolIndex, 'massage');
    const location = locateRegion(view, getRegion(view, regionId));
    return { id: randomUUID(), ...location, kind: 'symbol', symbolIndex, color };
}

export function buildLabelMark(view: BodyView, regionId: string, text: string): ChartMark {
    const location = locateRegion(view, getRegion(view, regionId));
    return { id: randomUUID(), ...location, kind: 'label', text, color: markColors.grey };
}

export function buildStrokeMark(view: BodyView, points: ChartMark['points']): ChartMark {
    const location = { view, customImageId: null, points, region: null };
    return { id: randomUUID(), ...location, kind: 'stroke', color: markColors.blue };
}

export function buildImageMark(customImageId: string): ChartMark {
    return {
        id: randomUUID(),
        view: 'custom',
        customImageId,
        points: [{ x: 0.25, y: 0.5 }],
        region: null,
        kind: 'symbol',
        symbolIndex: 0,
        color: markColors.orange,
    };
}

/** A snapshot with the default symbols of a massage practice. */
export function buildTestChart(marks: ChartMark[], images: SnapshotImage[] = []) {
    const symbols = SYMBOL_INDEXES.map((symbolIndex) => getDefaultSymbol(symbolIndex, 'massage'));
    return buildChartSnapshot(marks, { symbols, images });
}

export function createTestChartImage(
    context: DataContext,
    clientId: string | null,
    name = 'Left ear',
) {
    return createChartImage(context, { clientId, name, content: buildTestImage(4, 2) });
}

export async function createChartedDraft(
    context: DataContext,
    clientId: string,
    { marks, ...fields }: ChartedNoteFields,
) {
    const draft = await createDraftNote(context, clientId, fields);
    await replaceChartMarks(context, { noteId: draft.id, clientId }, marks);
    return { id: draft.id };
}

export async function createChartedSignedNote(
    context: DataContext,
    clientId: string,
    fields: ChartedNoteFields,
) {
    const note = await createChartedDraft(context, clientId, fields);
    await signNote(context, note.id);
    return note;
}
