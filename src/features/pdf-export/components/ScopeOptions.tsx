import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/ui/Icon';
import type { Option } from '../../../components/ui/option';
import { OptionList } from '../../../components/ui/OptionList';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import type { PrintOptions } from '../printOptions';
import type { PrintSource } from '../printSource';

type Scope = PrintOptions['scope'];

const SOURCE_ICONS = { note: 'document-text-outline', invoice: 'receipt-outline' } as const;

interface ScopeOptionsProps {
    source: PrintSource | null;
    value: Scope;
    onChange: (scope: Scope) => void;
}

export function ScopeOptions({ source, value, onChange }: ScopeOptionsProps): ReactNode {
    const { t } = useTranslation('print');
    const options: (Option<Scope> & { icon: IconName })[] = [
        {
            value: 'dateRange',
            icon: 'calendar-outline',
            label: t('scope.dateRange'),
            description: t('scope.dateRangeDescription'),
        },
        {
            value: 'fullRecord',
            icon: 'folder-open-outline',
            label: t('scope.fullRecord'),
            description: t('scope.fullRecordDescription'),
        },
    ];
    if (source !== null) {
        const { type, label, description } = source;
        options.unshift({ value: 'source', icon: SOURCE_ICONS[type], label, description });
    }
    return (
        <>
            <SectionLabel text={t('scope.label')} />
            <OptionList
                accessibilityLabel={t('scope.label')}
                options={options}
                value={value}
                onChange={onChange}
            />
        </>
    );
}
