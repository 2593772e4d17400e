import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { HelpText } from '../../../components/ui/HelpText';
import { MEASURE_ICONS } from '../components/measureIcons';

const KEY_PREFIXES = { ROM: 'rom', MMT: 'mmt' } as const;

interface ItemListProps extends PropsWithChildren {
    type: keyof typeof KEY_PREFIXES;
    onAdd: () => void;
}

/** The movement or muscle cards of a form, with their empty state and add button. */
export function ItemList({ type, onAdd, children }: ItemListProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: KEY_PREFIXES[type] });
    const addButton = <Button variant="raised" icon="add" label={t('add')} onPress={onAdd} />;
    if (Children.count(children) === 0) {
        return (
            <EmptyState
                icon={MEASURE_ICONS[type]}
                title={t('emptyTitle')}
                message={t('emptyMessage')}
            >
                {addButton}
            </EmptyState>
        );
    }
    return (
        <>
            {children}
            {addButton}
            <HelpText text={t('help')} />
        </>
    );
}
