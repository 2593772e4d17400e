import type { DataContext } from '../../src/database/dataContext';
import type { CalendarDate } from '../../src/utils/dates';
import type { SampleClientKey } from './sampleClients';

export interface SampleVisit {
    clientKey: SampleClientKey;
    clientId: string;
    /** 0 for the client's first visit. */
    visitIndex: number;
    /** Days from today. */
    dayOffset: number;
    date: CalendarDate;
    start: Date;
    /** Set by `addSampleAppointments`. */
    appointmentId?: string;
    /** Set by `addSampleDrafts` for the visits that have a note. */
    noteId?: string;
}

export interface SamplePractice {
    context: DataContext;
    /** In chronological order. */
    visits: SampleVisit[];
}

/** Returns a context whose clock reads `instant`, to create a record in the past. */
export function createBackdatedContext(context: DataContext, instant: Date): DataContext {
    const clock = { ...context.services.clock, getCurrentDate: () => instant };
    return { ...context, services: { ...context.services, clock } };
}
