import type { NoteTable } from '../../database/tables/notes';
import { toCalendarDate, type CalendarDate, type Timestamp } from '../../utils/dates';
import { ACTIVE_STATUSES, type Appointment } from './appointment';
import { getSlotEnd } from './scheduleDates';

/** An appointment with what the lists show about its client and its note. */
export interface Visit extends Appointment {
    date: CalendarDate;
    clientName: string;
    clientAlert: string | null;
    rebookDays: number | null;
    /** Never a note that was entered in error. */
    note: Pick<NoteTable, 'id' | 'status' | 'updatedAt'> | null;
    /** Null for the client's first visit. */
    previousVisitDate: CalendarDate | null;
    hasLaterVisit: boolean;
    hasClientNotes: boolean;
    hasSignedForms: boolean;
    /** False if any note refers to the appointment. */
    isDeletable: boolean;
}

/** The actions that open another screen. */
export type VisitActionName =
    | 'startIntake'
    | 'startNote'
    | 'copyLastNote'
    | 'finishNote'
    | 'viewNote'
    | 'openFile'
    | 'createInvoice'
    | 'edit';

export type NextActionName = VisitActionName | 'rebook';

export function isActiveVisit({ status }: Visit): boolean {
    return ACTIVE_STATUSES.includes(status);
}

export function hasVisitEnded(visit: Visit, now: Timestamp): boolean {
    return visit.status !== 'booked' || getSlotEnd(visit) <= now;
}

export function isNoteOverdue(visit: Visit, now: Timestamp): boolean {
    return isActiveVisit(visit) && hasVisitEnded(visit, now) && visit.note?.status !== 'signed';
}

export function needsRebooking({ status, hasLaterVisit }: Visit): boolean {
    return status !== 'booked' && !hasLaterVisit;
}

/** Finds today's visit that is in progress or starts next. `visits` must be chronological. */
export function findNextVisit(visits: readonly Visit[], now: Timestamp): Visit | null {
    const today = toCalendarDate(now);
    return visits.find((visit) => visit.date === today && !hasVisitEnded(visit, now)) ?? null;
}

/** The actions that document the visit, most likely first. */
export function listRecordActions(visit: Visit, now: Timestamp): VisitActionName[] {
    if (visit.note !== null) {
        return [visit.note.status === 'draft' ? 'finishNote' : 'viewNote'];
    }
    const actionNames: VisitActionName[] = [];
    if (visit.previousVisitDate === null && !visit.hasSignedForms && !hasVisitEnded(visit, now)) {
        actionNames.push('startIntake');
    }
    if (isActiveVisit(visit) && visit.date <= toCalendarDate(now)) {
        if (visit.hasClientNotes) {
            actionNames.push('copyLastNote');
        }
        actionNames.push('startNote');
    }
    return actionNames;
}

export function getNextAction(visit: Visit, now: Timestamp): NextActionName {
    const [actionName = 'edit'] = listRecordActions(visit, now);
    const isRecordComplete = actionName === 'viewNote' || actionName === 'edit';
    return isRecordComplete && needsRebooking(visit) ? 'rebook' : actionName;
}
