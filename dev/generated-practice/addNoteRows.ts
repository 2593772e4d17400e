import { NOTE_FORMATS } from '../../src/database/tables/core';
import type { ChipGroupName } from '../../src/database/tables/notes';
import { buildChartSnapshot } from '../../src/features/chart/chartSnapshot';
import type { MeasureSnapshot } from '../../src/features/measures/measure';
import { calculateMeasureScore } from '../../src/features/measures/scoring';
import type { NoteContent, SignedContent } from '../../src/features/notes/note';
import { SECTION_KEYS } from '../../src/features/notes/noteFormats';
import { serializeNoteFields } from '../../src/features/notes/noteRow';
import { generateMarks, generateMeasureContent } from './generateFindings';
import { generateSentences } from './generateText';
import type { GeneratedVisit, GeneratorContext } from './generatorContext';

const MAX_MARK_COUNT = 6;
const MEASURE_PROBABILITY = 0.2;
const ADDENDUM_PROBABILITY = 0.03;

interface NoteOptions {
    isSigned: boolean;
    /** Appended to the first section. */
    textSuffix: string;
}

function generateMeasure({ random }: GeneratorContext, visit: GeneratedVisit): MeasureSnapshot {
    const content = generateMeasureContent(random);
    const score = calculateMeasureScore(content);
    return { id: random.generateUuid(), ...content, score, takenAt: visit.start };
}

function generateContent(
    context: GeneratorContext,
    visit: GeneratedVisit,
    { isSigned, textSuffix }: NoteOptions,
): NoteContent {
    const { random, chips, symbols } = context;
    const { firstName, lastName, dob } = visit.client;
    const format = random.selectItem(NOTE_FORMATS);
    const marks = generateMarks(random, symbols, random.generateInteger(0, MAX_MARK_COUNT));
    const hasMeasure = random.generateBoolean(MEASURE_PROBABILITY) || !isSigned;
    const sectionEntries = SECTION_KEYS[format].map((key, index) => [
        key,
        generateSentences(random, random.generateInteger(1, 5)) + (index === 0 ? textSuffix : ''),
    ]);

    function selectChipLabels(groupName: ChipGroupName): string[] {
        const groupChips = chips.filter((chip) => chip.groupName === groupName);
        return random.selectItems(groupChips, 3).map((chip) => chip.label);
    }

    return {
        visitDate: visit.date,
        treatmentMinutes: random.selectItem([30, 45, 60]),
        format,
        sections: Object.fromEntries(sectionEntries),
        techniques: selectChipLabels('technique'),
        areas: selectChipLabels('area'),
        homeCare: selectChipLabels('homeCare'),
        painBefore: random.generateInteger(3, 9),
        painAfter: random.generateInteger(0, 6),
        client: { firstName, lastName, dob },
        chart: buildChartSnapshot(marks, { symbols, images: [] }),
        measures: hasMeasure ? [generateMeasure(context, visit)] : [],
    };
}

function addFindingRows(
    { rows }: GeneratorContext,
    owner: { noteId: string; clientId: string },
    { chart, measures, visitDate }: NoteContent,
): void {
    for (const [sortIndex, mark] of chart.marks.entries()) {
        rows.chartMark.push({
            symbolIndex: null,
            text: null,
            ...mark,
            ...owner,
            sortIndex,
            artworkVersion: chart.artworkVersion,
            region: mark.region && JSON.stringify(mark.region),
            points: JSON.stringify(mark.points),
        });
    }
    for (const measure of measures) {
        const data = JSON.stringify(measure.data);
        rows.measure.push({ ...measure, ...owner, takenDate: visitDate, data });
    }
}

export async function addNoteRows(
    context: GeneratorContext,
    visit: GeneratedVisit,
    options: NoteOptions,
): Promise<void> {
    const { isSigned } = options;
    const { random, rows, services } = context;
    const { practitionerName, credentials } = context.practice;
    const { appointmentId, start, utcOffsetMinutes } = visit;
    const clientId = visit.client.id;
    const noteId = random.generateUuid();
    const content = generateContent(context, visit, options);
    const signature = { practitionerName, credentials, signedAt: start, utcOffsetMinutes };
    const snapshot: SignedContent = { version: 1, noteId, content, signature };
    const signedContent = isSigned ? JSON.stringify(snapshot) : null;

    rows.note.push({
        ...serializeNoteFields(content),
        id: noteId,
        clientId,
        appointmentId,
        isFormatLocked: 1,
        status: isSigned ? 'signed' : 'draft',
        createdAt: start,
        updatedAt: start,
        signedAt: isSigned ? start : null,
        signedContent,
        contentHash: signedContent && (await services.cryptography.hashText(signedContent)),
    });
    addFindingRows(context, { noteId, clientId }, content);
    if (!isSigned) {
        return;
    }
    rows.auditEvent.push({ type: 'noteSigned', clientId, recordId: noteId, occurredAt: start });
    if (random.generateBoolean(ADDENDUM_PROBABILITY)) {
        rows.addendum.push({
            id: random.generateUuid(),
            noteId,
            clientId,
            kind: random.generateBoolean(0.1) ? 'enteredInError' : 'addition',
            text: generateSentences(random, 2),
            authorName: practitionerName,
            createdAt: start,
            utcOffsetMinutes,
        });
    }
}
