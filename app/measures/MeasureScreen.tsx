import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { IconButton } from '../../src/components/ui/IconButton';
import { useConfirmation, useToast } from '../../src/components/ui/overlayContexts';
import { Screen } from '../../src/components/ui/Screen';
import { MeasureResults } from '../../src/features/measures/components/MeasureResults';
import {
    deleteMeasure,
    findMeasure,
    type MeasureDetails,
} from '../../src/features/measures/measureRepository';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { MeasureHeader } from './MeasureHeader';

function DeleteMeasureButton({ measureId }: { measureId: string }): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'details' });
    const navigation = useStackNavigation();
    const requestConfirmation = useConfirmation();
    const showToast = useToast();
    const deleteMutation = useDataMutation((context) => deleteMeasure(context, measureId), {
        errorMessage: t('deleteFailed'),
        onSuccess() {
            navigation.goBack();
            showToast({ message: t('deleted') });
        },
    });

    async function confirmDeletion(): Promise<void> {
        const text = {
            title: t('deleteTitle'),
            message: t('deleteMessage'),
            confirmLabel: t('delete'),
        };
        if (await requestConfirmation({ ...text, isDestructive: true })) {
            deleteMutation.mutate();
        }
    }

    return (
        <IconButton
            icon="trash-outline"
            accessibilityLabel={t('delete')}
            onPress={() => void confirmDeletion()}
        />
    );
}

interface MeasureViewProps {
    measure: MeasureDetails;
    /** False if the note is open beneath this screen: a draft must not have two editors. */
    linksToNote: boolean;
}

function MeasureView({ measure, linksToNote }: MeasureViewProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'details' });
    const navigation = useStackNavigation();
    const { id: measureId, clientId, noteId, type, takenDate, isLocked } = measure;
    return (
        <Screen
            width="form"
            header={
                <MeasureHeader
                    clientId={clientId}
                    type={type}
                    takenDate={takenDate}
                    actions={!isLocked && <DeleteMeasureButton measureId={measureId} />}
                />
            }
            footer={
                !isLocked && (
                    <Button
                        icon="create-outline"
                        label={t('correct')}
                        onPress={() => navigation.navigate('EditMeasure', { clientId, measureId })}
                    />
                )
            }
        >
            {noteId !== null && (
                <Banner
                    tone={isLocked ? 'success' : 'neutral'}
                    icon={isLocked ? 'lock-closed' : 'document-text-outline'}
                    message={t(isLocked ? 'locked' : 'inDraft')}
                    action={
                        linksToNote
                            ? {
                                  label: t('openNote'),
                                  onPress: () => navigation.navigate('Note', { noteId }),
                              }
                            : undefined
                    }
                />
            )}
            <Card gap="md">
                <MeasureResults measure={measure} />
            </Card>
        </Screen>
    );
}

export function MeasureScreen({ route }: StackScreenProps<'Measure'>): ReactNode {
    const { measureId, isOpenedFromNote = false } = route.params;
    const measureQuery = useDataQuery(['measure', measureId], (context) =>
        findMeasure(context, measureId),
    );
    return (
        <QueryScreen query={measureQuery}>
            {(measure) =>
                measure && <MeasureView measure={measure} linksToNote={!isOpenedFromNote} />
            }
        </QueryScreen>
    );
}
