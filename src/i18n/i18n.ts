// Hermes has no Intl.PluralRules, which i18next needs at initialisation.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { createInstance } from 'i18next';

import { englishCatalogue } from './englishCatalogue';

/** Components call `useTranslation`; other code calls `i18n.t('namespace:key')`. */
export const i18n = createInstance();

void i18n.init({
    lng: 'en',
    resources: { en: englishCatalogue },
    defaultNS: 'common',
    initAsync: false,
    // React and the PDF templates escape their own output.
    interpolation: { escapeValue: false },
});
