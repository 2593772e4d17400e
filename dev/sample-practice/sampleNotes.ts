import dayjs from 'dayjs';

import type { DataContext } from '../../src/database/dataContext';
import { addAddendum } from '../../src/features/notes/addendumRepository';
import { appendSections, composeSections } from '../../src/features/notes/composeSections';
import { buildEmptyDraft, findDraft, saveDraft } from '../../src/features/notes/draftRepository';
import { SECTION_KEYS } from '../../src/features/notes/noteFormats';
import { getNoteRecord } from '../../src/features/notes/noteRecordRepository';
import { signNote } from '../../src/features/notes/signNote';
import { LOWER_BODY_COURSES } from './treatment-courses/lowerBodyCourses';
import { UPPER_BODY_COURSES } from './treatment-courses/upperBodyCourses';
import { createBackdatedContext, type SamplePractice, type SampleVisit } from './samplePractice';

const COURSES = { ...UPPER_BODY_COURSES, ...LOWER_BODY_COURSES };
const TREATMENT_MINUTES = 60;

/** Minutes from the start of the visit. */
const EVENT_OFFSETS = { draft: 64, signature: 67, addendum: 27 * 60 };

function createEventContext(
    context: DataContext,
    visit: SampleVisit,
    event: keyof typeof EVENT_OFFSETS,
): DataContext {
    const eventMs = dayjs(visit.start).add(EVENT_OFFSETS[event], 'minute').valueOf();
    const currentMs = context.services.clock.getCurrentDate().getTime();
    return createBackdatedContext(context, new Date(Math.min(eventMs, currentMs)));
}

export async function addSampleDrafts({ context, visits }: SamplePractice): Promise<void> {
    for (const visit of visits) {
        const course = COURSES[visit.clientKey];
        const note = course?.notes[visit.visitIndex];
        if (course === undefined || note === undefined) {
            continue;
        }
        const { format, areas, techniques, homeCare } = course;
        const emptyDraft = await buildEmptyDraft(context, visit.clientId);
        await saveDraft(createEventContext(context, visit, 'draft'), {
            ...emptyDraft,
            visitDate: visit.date,
            treatmentMinutes: TREATMENT_MINUTES,
            format,
            isFormatLocked: true,
            sections: Object.fromEntries(
                SECTION_KEYS[format].map((key, index) => [key, note.sectionTexts[index]]),
            ),
            areas,
            techniques,
            homeCare,
            painBefore: note.pain[0],
            painAfter: note.pain[1],
        });
        visit.noteId = emptyDraft.id;
    }
}

/** Composes findings from the sample chart marks, then signs the notes of past days. */
export async function signSampleNotes({ context, visits }: SamplePractice): Promise<void> {
    for (const visit of visits.filter(({ dayOffset }) => dayOffset < 0)) {
        const draft = visit.noteId === undefined ? null : await findDraft(context, visit.noteId);
        if (draft === null) {
            continue;
        }
        const signatureContext = createEventContext(context, visit, 'signature');
        const { content } = await getNoteRecord(context, draft.id);
        const composedSections = composeSections({ ...draft, areas: [] }, content.chart);
        const sections = appendSections(draft.sections, composedSections);
        await saveDraft(signatureContext, { ...draft, sections });
        await signNote(signatureContext, draft.id);

        const text = COURSES[visit.clientKey]?.notes[visit.visitIndex]?.addendum;
        if (text !== undefined) {
            const addendumContext = createEventContext(context, visit, 'addendum');
            await addAddendum(addendumContext, { noteId: draft.id, kind: 'addition', text });
        }
    }
}
