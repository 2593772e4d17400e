import type { NoteFields } from '../../../src/features/notes/note';
import type { SampleClientKey } from '../sampleClients';

interface SampleNote {
    pain: [before: number, after: number | null];
    /** In the order of the format's sections. */
    sectionTexts: string[];
    addendum?: string;
}

interface TreatmentCourse extends Pick<NoteFields, 'format' | 'areas' | 'techniques' | 'homeCare'> {
    /** By visit index. A visit beyond the last element has no note. */
    notes: SampleNote[];
}

export type TreatmentCourses = Partial<Record<SampleClientKey, TreatmentCourse>>;
