import { countClientResponses } from '../../src/features/forms/responseListRepository';
import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { FormResponseScreen } from './FormResponseScreen';
import { FormsTab } from './FormsTab';
import { SendFormsButton, SendFormsScreen } from './SendFormsScreen';
import { TemplateEditorScreen } from './TemplateEditorScreen';
import { TemplatePreviewScreen } from './TemplatePreviewScreen';
import { TemplatesPage } from './TemplatesPage';

export const formsArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="SendForms" component={SendFormsScreen} />
            <Stack.Screen name="FormResponse" component={FormResponseScreen} />
            <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
            <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
        </>
    ),
    clientTabs: [
        {
            id: 'forms',
            label: i18n.t('forms:tab.label'),
            Component: FormsTab,
            countRecords: countClientResponses,
        },
    ],
    clientActions: [SendFormsButton],
    settingsPages: [
        {
            id: 'templates',
            title: i18n.t('forms:templates.title'),
            icon: 'clipboard-outline',
            Component: TemplatesPage,
        },
    ],
};
