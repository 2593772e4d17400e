import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../designs/tokens';
import { maxFontScales } from '../../../designs/typography';
import { Column } from './Flex';
import { SearchField } from './SearchField';

/** The search field above the list of a full-height Sheet. `children` follow the field. */
export function SheetSearchField({
    children,
    ...fieldProps
}: PropsWithChildren<ComponentProps<typeof SearchField>>): ReactNode {
    return (
        <Column gap="sm" style={styles.container}>
            <SearchField maxFontSizeMultiplier={maxFontScales.pinned} {...fieldProps} />
            {children}
        </Column>
    );
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
