import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { useDataQuery } from '../../../hooks/useDataQuery';
import type { Client } from '../../clients/client';
import { listContactDifferences } from '../contactDetails';
import { listResponsesById } from '../responseRepository';

interface IntakeDetailsBannerProps {
    client: Client;
    responseId: string;
    onOpen: () => void;
}

/** Counts only the empty fields of `client`, so editing a field does not show the banner again. */
export function IntakeDetailsBanner({
    client,
    responseId,
    onOpen,
}: IntakeDetailsBannerProps): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'contact' });
    // The result is empty while a tablet pane still shows a deleted client.
    const { data: responses = [] } = useDataQuery(['intakeResponse', responseId], (context) =>
        listResponsesById(context, [responseId]),
    );
    const [response] = responses;
    const differences = response ? listContactDifferences(response, client) : [];
    const blankFieldCount = differences.filter(({ recordValue }) => recordValue === null).length;
    return (
        blankFieldCount > 0 && (
            <Banner
                icon="person-outline"
                message={t('notOnFile', { count: blankFieldCount })}
                action={{ label: t('open'), onPress: onOpen }}
            />
        )
    );
}
