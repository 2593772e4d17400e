import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { ImportPage } from './ImportPage';

export const clientImportArea: AppArea = {
    settingsPages: [
        {
            id: 'import',
            title: i18n.t('clientImport:title'),
            icon: 'person-add-outline',
            Component: ImportPage,
        },
    ],
};
