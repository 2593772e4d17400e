import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Typography } from '../../../components/ui/Typography';
import { DOCUMENT_LAYOUTS, type DocumentLayout } from '../documentRequest';

interface LayoutCardProps {
    value: DocumentLayout;
    onChange: (layout: DocumentLayout) => void;
}

export function LayoutCard({ value, onChange }: LayoutCardProps): ReactNode {
    const { t } = useTranslation('print');
    return (
        <Card label={t('layout.label')}>
            <SegmentedControl
                accessibilityLabel={t('layout.label')}
                options={DOCUMENT_LAYOUTS.map((layout) => ({
                    value: layout,
                    label: t(`layout.${layout}.label`),
                }))}
                value={value}
                onChange={onChange}
            />
            <Typography variant="caption" color="textSecondary">
                {t(`layout.${value}.description`)}
            </Typography>
        </Card>
    );
}
