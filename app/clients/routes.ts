/** The order of the tabs in the client file. */
export const CLIENT_TAB_IDS = [
    'notes',
    'forms',
    'measures',
    'attachments',
    'billing',
    'appointments',
    'details',
] as const;

export type ClientTabId = (typeof CLIENT_TAB_IDS)[number];

export type ClientRoutes = {
    ClientFile: { clientId: string; tabId?: ClientTabId };
    NewClient: undefined;
    EditClient: { clientId: string };
    DeleteClient: { clientId: string };
};
