import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { OptionCard } from '../../../components/ui/OptionCard';
import { useToast } from '../../../components/ui/overlayContexts';
import { Typography } from '../../../components/ui/Typography';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { toggleItem } from '../../../utils/arrays';
import type { Client } from '../../clients/client';
import { updateClient } from '../../clients/clientRepository';
import { listContactDifferences } from '../contactDetails';
import type { SignedFormResponse } from '../formResponse';
import type { ContactField } from '../formTemplate';

interface ContactDifferenceCardProps {
    response: SignedFormResponse;
    client: Client;
}

/** Renders nothing if the response agrees with the client record. */
export function ContactDifferenceCard({ response, client }: ContactDifferenceCardProps): ReactNode {
    const { t } = useTranslation(['forms', 'clients', 'common']);
    const formatter = useDateFormatter();
    const showToast = useToast();
    const [excludedFields, setExcludedFields] = useState<ContactField[]>([]);
    const differences = listContactDifferences(response, client);
    const changes = differences
        .filter(({ field }) => !excludedFields.includes(field))
        .map(({ field, formValue }) => [field, formValue] as const);

    const applyMutation = useDataMutation(
        (context) => updateClient(context, client.id, Object.fromEntries(changes)),
        {
            errorMessage: t('common:saveFailed'),
            onSuccess: () => showToast({ message: t('contact.applied') }),
        },
    );

    function formatValue(field: ContactField, value: string): string {
        return field === 'dob' ? formatter.formatDate(value) : value;
    }

    if (differences.length === 0) {
        return null;
    }
    return (
        <Card label={t('contact.title')}>
            <Typography color="textSecondary">{t('contact.message')}</Typography>
            {differences.map(({ field, formValue, recordValue }) => (
                <OptionCard
                    key={field}
                    isNested
                    role="checkbox"
                    label={`${t(`clients:fields.${field}`)}: ${formatValue(field, formValue)}`}
                    description={
                        recordValue === null
                            ? t('contact.blankOnFile')
                            : t('contact.onFile', { value: formatValue(field, recordValue) })
                    }
                    isSelected={!excludedFields.includes(field)}
                    onPress={() => setExcludedFields(toggleItem(excludedFields, field))}
                />
            ))}
            <Button
                variant="raised"
                label={t('contact.apply')}
                isDisabled={changes.length === 0}
                isLoading={applyMutation.isPending}
                onPress={applyMutation.mutate}
            />
        </Card>
    );
}
