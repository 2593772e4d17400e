import '@rneui/themed';

import type { Theme as DesignTheme } from '../designs/theme';

declare module '@rneui/themed' {
    export interface Theme {
        design: DesignTheme;
    }
}
