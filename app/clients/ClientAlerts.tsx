import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { FlagLoadFailure } from '../../src/features/forms/components/FlagLoadFailure';
import { summarizeUnreviewedFlags } from '../../src/features/forms/unreviewedFlagRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useStackNavigation } from '../navigation/stack';

interface ClientAlertsProps {
    clientId: string;
    alert: string | null;
}

/** What to know before treating a client. Shown in the client file, Today and the note editor. */
export function ClientAlerts({ clientId, alert }: ClientAlertsProps): ReactNode {
    const { t } = useTranslation('forms');
    const navigation = useStackNavigation();
    const query = useDataQuery(['unreviewedFlags', clientId], (context) =>
        summarizeUnreviewedFlags(context, clientId),
    );
    const summary = query.data;
    return (
        <>
            {alert !== null && <Banner message={alert} />}
            {summary && (
                <Banner
                    tone="accent"
                    message={t('flags.unreviewed', { count: summary.flagCount })}
                    action={{
                        label: t('flags.review'),
                        onPress: () =>
                            navigation.navigate('FormResponse', { responseId: summary.responseId }),
                    }}
                />
            )}
            {query.isError && <FlagLoadFailure onRetry={() => void query.refetch()} />}
        </>
    );
}
