import 'i18next';

import type { englishCatalogue } from '../src/i18n/englishCatalogue';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof englishCatalogue;
    }
}
