/** The order of groups and pages in Settings. */
export const SETTINGS_GROUPS = [
    { id: 'practice', pageIds: ['profile', 'letterhead', 'billing', 'services', 'schedule'] },
    { id: 'notes', pageIds: ['quickPhrases', 'abbreviations', 'chips', 'symbols', 'templates'] },
    { id: 'records', pageIds: ['backup', 'export', 'import', 'activityLog'] },
    { id: 'app', pageIds: ['lock', 'theme', 'privacy', 'disclaimer', 'licences'] },
] as const;

export type SettingsPageId = (typeof SETTINGS_GROUPS)[number]['pageIds'][number];

export type SettingsRoutes = {
    SettingsPage: { pageId: SettingsPageId };
};
