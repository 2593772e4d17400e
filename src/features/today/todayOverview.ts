import type { DataContext } from '../../database/dataContext';
import type { CountedPage, Page } from '../../database/page';
import type { Clock } from '../../services/system';
import { addDays, getTimestamp, getToday } from '../../utils/dates';
import type { PainScores } from '../notes/note';
import { getPlanText } from '../notes/noteFormats';
import { findMostRecentNote } from '../notes/noteHistoryRepository';
import { listDueClients, type DueClient } from '../schedule/dueClientRepository';
import { getDayRange, type TimeRange } from '../schedule/scheduleDates';
import { findNextVisit, type Visit } from '../schedule/visit';
import {
    findFirstBookedVisit,
    listVisits,
    listVisitsWithoutNote,
} from '../schedule/visitRepository';
import {
    listDrafts,
    listRecentClients,
    type DraftListItem,
    type RecentClient,
} from './todayRepository';

const SECTION_PAGE: Page = { offset: 0, limit: 5 };
const MISSING_NOTE_LOOKBACK_DAYS = 90;

export interface LastNoteSummary extends PainScores {
    planText: string | null;
    /** An addendum may correct the plan. */
    hasAddenda: boolean;
}

export interface TodayOverview {
    /** Chronological, without cancelled visits. */
    visits: Visit[];
    /** The element of `visits` that is in progress or starts next. */
    nextVisit: Visit | null;
    /** Of the client of `nextVisit`. */
    lastNote: LastNoteSummary | null;
    /** The first booking after today. */
    upcomingVisit: Visit | null;
    /** Without the drafts of `visits`. */
    drafts: CountedPage<DraftListItem>;
    visitsWithoutNote: CountedPage<Visit>;
    dueClients: CountedPage<DueClient>;
    recentClients: RecentClient[];
}

/** The days before today whose visits are checked for a missing note. */
export function getMissingNoteRange(clock: Clock): TimeRange {
    const firstDate = addDays(getToday(clock), -MISSING_NOTE_LOOKBACK_DAYS);
    return getDayRange(firstDate, MISSING_NOTE_LOOKBACK_DAYS);
}

/** Summarises the note that Copy last note would copy for the visit. */
async function findLastNoteSummary(
    context: DataContext,
    { clientId, note }: Visit,
): Promise<LastNoteSummary | null> {
    const lastNote = await findMostRecentNote(context, { clientId, id: note?.id ?? '' });
    if (lastNote === null) {
        return null;
    }
    return {
        planText: getPlanText(lastNote.content),
        painBefore: lastNote.content.painBefore,
        painAfter: lastNote.content.painAfter,
        hasAddenda: lastNote.addenda.length > 0,
    };
}

export async function getTodayOverview(context: DataContext): Promise<TodayOverview> {
    const { clock } = context.services;
    const todayRange = getDayRange(getToday(clock));
    const missingNoteRange = getMissingNoteRange(clock);

    const allVisits = await listVisits(context, todayRange);
    const visits = allVisits.filter((visit) => visit.status !== 'cancelled');
    const visitNoteIds = visits.flatMap((visit) => visit.note?.id ?? []);
    const nextVisit = findNextVisit(visits, getTimestamp(clock));

    return {
        visits,
        nextVisit,
        lastNote: nextVisit && (await findLastNoteSummary(context, nextVisit)),
        upcomingVisit: await findFirstBookedVisit(context, todayRange.end),
        drafts: await listDrafts(context, SECTION_PAGE, visitNoteIds),
        visitsWithoutNote: await listVisitsWithoutNote(context, missingNoteRange, SECTION_PAGE),
        dueClients: await listDueClients(context, SECTION_PAGE),
        recentClients: await listRecentClients(context, SECTION_PAGE.limit),
    };
}

export function isOverviewEmpty(overview: TodayOverview): boolean {
    const { visits, upcomingVisit, drafts, visitsWithoutNote, recentClients } = overview;
    const lists = [visits, drafts.items, visitsWithoutNote.items, recentClients];
    return upcomingVisit === null && lists.every((list) => list.length === 0);
}
