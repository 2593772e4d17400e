import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { LicencesPage } from './LicencesPage';
import { PrivacyPage } from './PrivacyPage';

export const legalArea: AppArea = {
    settingsPages: [
        {
            id: 'privacy',
            title: i18n.t('legal:privacy.title'),
            icon: 'eye-off-outline',
            Component: PrivacyPage,
        },
        {
            id: 'licences',
            title: i18n.t('legal:licences.title'),
            icon: 'ribbon-outline',
            Component: LicencesPage,
        },
    ],
};
