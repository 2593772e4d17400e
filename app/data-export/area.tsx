import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { ExportPage } from './ExportPage';

export const dataExportArea: AppArea = {
    settingsPages: [
        {
            id: 'export',
            title: i18n.t('dataExport:title'),
            icon: 'share-outline',
            Component: ExportPage,
        },
    ],
};
