import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '../../../components/ui/Typography';

/** Renders nothing if there is no earlier value. */
export function EarlierValue({ value }: { value: string | number | null | undefined }): ReactNode {
    const { t } = useTranslation('measures');
    if (value === null || value === undefined) {
        return null;
    }
    return (
        <Typography variant="captionMedium" color="textSecondary">
            {t('form.earlierValue', { value })}
        </Typography>
    );
}
