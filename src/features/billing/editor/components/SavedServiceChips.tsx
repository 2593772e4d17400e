import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/ui/Chip';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import type { BillingService, BillingServiceDetails } from '../../billingServiceRepository';

interface SavedServiceChipsProps {
    services: readonly BillingService[];
    onSelect: (details: BillingServiceDetails) => void;
}

export function SavedServiceChips({ services, onSelect }: SavedServiceChipsProps): ReactNode {
    const { t } = useTranslation('billing');
    if (services.length === 0) {
        return null;
    }
    return (
        <ChipGroup accessibilityLabel={t('services.title')}>
            {services.map(({ id, ...details }) => (
                <Chip
                    key={id}
                    icon="pricetag-outline"
                    label={details.description}
                    onPress={() => onSelect(details)}
                />
            ))}
        </ChipGroup>
    );
}
