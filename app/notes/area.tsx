import { countNotes } from '../../src/features/notes/noteRecordRepository';
import { i18n } from '../../src/i18n/i18n';
import type { AppArea, SettingsPage } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { NewNoteScreen, NoteScreen } from './NoteScreens';
import { NotesTab } from './NotesTab';
import { AbbreviationsPage } from './settings/AbbreviationsPage';
import { ChipsPage } from './settings/ChipsPage';
import { PHRASE_PAGE_ICONS } from './settings/PhraseListPage';
import { QuickPhrasesPage } from './settings/QuickPhrasesPage';

function buildSettingsPage(
    id: keyof typeof PHRASE_PAGE_ICONS,
    Component: SettingsPage['Component'],
): SettingsPage {
    return { id, title: i18n.t(`phrases:${id}.title`), icon: PHRASE_PAGE_ICONS[id], Component };
}

export const notesArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="NewNote" component={NewNoteScreen} />
            <Stack.Screen name="Note" component={NoteScreen} />
        </>
    ),
    clientTabs: [
        {
            id: 'notes',
            label: i18n.t('notes:history.tab'),
            Component: NotesTab,
            countRecords: (context, clientId) => countNotes(context, { clientId }),
        },
    ],
    settingsPages: [
        buildSettingsPage('quickPhrases', QuickPhrasesPage),
        buildSettingsPage('abbreviations', AbbreviationsPage),
        buildSettingsPage('chips', ChipsPage),
    ],
};
