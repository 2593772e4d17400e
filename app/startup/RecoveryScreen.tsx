import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { NewerSchemaError } from '../../src/database/migrate';
import { MissingDatabaseKeyError } from '../../src/features/startup/openDataContext';
import { RestoreFlow } from '../backup/RestoreFlow';
import { useReopenSession } from './useDataSession';

function getFailureCause(error: unknown): 'missingKey' | 'newerVersion' | 'unknown' {
    if (error instanceof MissingDatabaseKeyError) {
        return 'missingKey';
    }
    return error instanceof NewerSchemaError ? 'newerVersion' : 'unknown';
}

export function RecoveryScreen({ error }: { error: unknown }): ReactNode {
    const { t } = useTranslation(['startup', 'backup', 'common']);
    const reopenSession = useReopenSession();
    const [isRestoring, setIsRestoring] = useState(false);
    const cause = getFailureCause(error);
    const isKeyMissing = cause === 'missingKey';

    if (isRestoring) {
        return <RestoreFlow origin={{ screen: 'recovery' }} onBack={() => setIsRestoring(false)} />;
    }
    return (
        <Screen
            gradient="corner"
            width="form"
            footer={
                <>
                    <Button
                        variant={isKeyMissing ? 'raised' : 'primary'}
                        label={t('common:retry')}
                        onPress={() => reopenSession({ startsUnlocked: false })}
                    />
                    <Button
                        variant={isKeyMissing ? 'primary' : 'raised'}
                        label={t('backup:restore.action')}
                        onPress={() => setIsRestoring(true)}
                    />
                </>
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
