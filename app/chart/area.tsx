import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { SymbolsPage } from './SymbolsPage';

export const chartArea: AppArea = {
    settingsPages: [
        {
            id: 'symbols',
            title: i18n.t('chart:symbols.title'),
            icon: 'body-outline',
            Component: SymbolsPage,
        },
    ],
};
