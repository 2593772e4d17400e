export type TodayListName = 'drafts' | 'visitsWithoutNote' | 'dueClients';

export type TodayRoutes = {
    /** Every item of a section that Today truncates. */
    TodayList: { listName: TodayListName };
};
