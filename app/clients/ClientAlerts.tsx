import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import {
    summarizeUnreviewedFlags,
    type UnreviewedFlagSummary,
} from '../../src/features/forms/unreviewedFlagRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useStackNavigation } from '../navigation/stack';

interface ClientAlertBannersProps {
    alert: string | null;
    unreviewedFlags: UnreviewedFlagSummary | undefined;
}

/** Runs no query, for a list that reads the flags of all its clients at once. */
export function ClientAlertBanners({ alert, unreviewedFlags }: ClientAlertBannersProps): ReactNode {
    const { t } = useTranslation('forms');
    const navigation = useStackNavigation();
    return (
        <>
            {alert !== null && <Banner message={alert} />}
            {unreviewedFlags && (
                <Banner
                    tone="accent"
                    message={t('flags.unreviewed', { count: unreviewedFlags.flagCount })}
                    action={{
                        label: t('flags.review'),
                        onPress: () =>
                            navigation.navigate('FormResponse', {
                                responseId: unreviewedFlags.responseId,
                            }),
                    }}
                />
            )}
        </>
    );
}

interface ClientAlertsProps {
    clientId: string;
    alert: string | null;
}

/** What to know before treating a client: the pinned alert and any unreviewed flags. */
export function ClientAlerts({ clientId, alert }: ClientAlertsProps): ReactNode {
    const { t } = useTranslation(['forms', 'common']);
    const { data, isError, refetch } = useDataQuery(['unreviewedFlags', clientId], (context) =>
        summarizeUnreviewedFlags(context, [clientId]),
    );
    return (
        <>
            <ClientAlertBanners alert={alert} unreviewedFlags={data?.[clientId]} />
            {isError && (
                <Banner
                    tone="danger"
                    message={t('flags.loadFailed')}
                    action={{ label: t('common:retry'), onPress: () => void refetch() }}
                />
            )}
        </>
    );
}
