import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { ImportRowList } from '../../src/features/client-import/components/ImportRowList';
import type { ImportPlan } from '../../src/features/client-import/importPlan';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

interface ImportResultStepProps {
    plan: ImportPlan;
    onRestart: () => void;
}

export function ImportResultStep({ plan, onRestart }: ImportResultStepProps): ReactNode {
    const { t } = useTranslation('clientImport');
    const navigation = useStackNavigation();
    return (
        <Screen
            width="form"
            isScrollable={false}
            header={<StackHeader title={t('title')} />}
            footer={
                <Button
                    label={t('result.viewClients')}
                    onPress={() => navigation.popTo('MainTabs', { screen: 'Clients' })}
                />
            }
        >
            <ImportRowList plan={plan}>
                <EmptyState
                    icon="checkmark"
                    iconColor="successText"
                    title={t('result.title', { count: plan.accepted.length })}
                    message={t('result.message', { count: plan.rejected.length })}
                >
                    <Button
                        variant="subtle"
                        isCompact
                        label={t('file.chooseAnother')}
                        onPress={onRestart}
                    />
                </EmptyState>
            </ImportRowList>
        </Screen>
    );
}
