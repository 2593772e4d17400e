import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { HelpText } from '../../src/components/ui/HelpText';
import { ListRow } from '../../src/components/ui/ListRow';
import { QueryView } from '../../src/components/ui/QueryView';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { Sheet } from '../../src/components/ui/Sheet';
import {
    listBillingServices,
    type BillingService,
} from '../../src/features/billing/billingServiceRepository';
import { getBillingSettings } from '../../src/features/billing/billingSettingsRepository';
import { formatMoney } from '../../src/features/billing/money';
import { ServiceForm } from '../../src/features/billing/settings/components/ServiceForm';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { joinDetails } from '../../src/utils/text';
import { StackHeader } from '../navigation/StackHeader';

interface ServiceListProps {
    services: BillingService[];
    currencyCode: string;
    onSelect: (service: BillingService) => void;
}

function ServiceList({ services, currencyCode, onSelect }: ServiceListProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'services' });
    if (services.length === 0) {
        return (
            <EmptyState
                icon="pricetags-outline"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
            />
        );
    }
    return (
        <>
            <RowGroup>
                {services.map((service) => (
                    <ListRow
                        key={service.id}
                        title={service.description}
                        subtitle={joinDetails([
                            formatMoney(service.feeCents, currencyCode),
                            service.cpt,
                        ])}
                        onPress={() => onSelect(service)}
                    />
                ))}
            </RowGroup>
            <HelpText text={t('help')} />
        </>
    );
}

export function ServicesPage(): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'services' });
    const [sheet, setSheet] = useState<{ service?: BillingService } | null>(null);
    const query = useDataQuery(['billingServices'], async (context) => ({
        services: await listBillingServices(context),
        currencyCode: (await getBillingSettings(context)).currencyCode,
    }));
    return (
        <Screen
            width="form"
            header={<StackHeader title={t('title')} />}
            footer={<Button icon="add" label={t('add')} onPress={() => setSheet({})} />}
        >
            <QueryView query={query}>
                {(data) => <ServiceList {...data} onSelect={(service) => setSheet({ service })} />}
            </QueryView>
            {sheet && query.data && (
                <Sheet title={t(sheet.service ? 'edit' : 'add')} onClose={() => setSheet(null)}>
                    <ServiceForm
                        service={sheet.service}
                        currencyCode={query.data.currencyCode}
                        onDone={() => setSheet(null)}
                    />
                </Sheet>
            )}
        </Screen>
    );
}
