import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { NewerSchemaError } from '../../src/database/migrate';
import { MissingDatabaseKeyError } from '../../src/features/startup/openDataContext';
import { useReopenSession } from './useDataSession';

function getFailureCause(error: unknown): 'missingKey' | 'newerVersion' | 'unknown' {
    if (error instanceof MissingDatabaseKeyError) {
        return 'missingKey';
    }
    return error instanceof NewerSchemaError ? 'newerVersion' : 'unknown';
}

export function RecoveryScreen({ error }: { error: unknown }): ReactNode {
    const { t } = useTranslation(['startup', 'common']);
    const reopenSession = useReopenSession();
    const cause = getFailureCause(error);
    return (
        <Screen
            gradient="corner"
            width="form"
            footer={
                <Button
                    label={t('common:retry')}
                    onPress={() => reopenSession({ startsUnlocked: false })}
                />
            }
        >
            <EmptyState
                icon="key-outline"
                title={t(`recovery.${cause}.title`)}
                message={t(`recovery.${cause}.message`)}
            />
        </Screen>
    );
}
