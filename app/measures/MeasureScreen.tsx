import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { MeasureResults } from '../../src/features/measures/components/MeasureResults';
import {
    deleteMeasure,
    findMeasure,
    type MeasureDetails,
} from '../../src/features/measures/measureRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { ClientRecordHeader } from '../clients/ClientRecordHeader';
import { DeleteRecordButton } from '../clients/DeleteRecordButton';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

interface MeasureViewProps {
    measure: MeasureDetails;
    /** False if the note is open beneath this screen: a draft must not have two editors. */
    linksToNote: boolean;
}

function MeasureView({ measure, linksToNote }: MeasureViewProps): ReactNode {
    const { t } = useTranslation('measures');
    const navigation = useStackNavigation();
    const { id: measureId, clientId, noteId, type, takenDate, isLocked } = measure;
    const deleteButton = (
        <DeleteRecordButton
            text={t('deletion', { returnObjects: true })}
            deleteRecord={(context) => deleteMeasure(context, measureId)}
        />
    );

    return (
        <Screen
            width="form"
            header={
                <ClientRecordHeader
                    title={t(`types.${type}.shortTitle`)}
                    clientId={clientId}
                    date={takenDate}
                    actions={!isLocked && deleteButton}
                />
            }
            footer={
                !isLocked && (
                    <Button
                        icon="create-outline"
                        label={t('details.correct')}
                        onPress={() => navigation.navigate('EditMeasure', { clientId, measureId })}
                    />
                )
            }
        >
            {noteId !== null && (
                <Banner
                    tone={isLocked ? 'success' : 'neutral'}
                    icon={isLocked ? 'lock-closed' : 'document-text-outline'}
                    message={t(isLocked ? 'details.locked' : 'details.inDraft')}
                    action={
                        linksToNote
                            ? {
                                  label: t('details.openNote'),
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

/** A measure can be deleted from its note while this screen is lower in the stack. */
function DeletedMeasureView(): ReactNode {
    const { t } = useTranslation('measures');
    return (
        <Screen header={<StackHeader />}>
            <EmptyState icon="analytics-outline" title={t('details.missing')} />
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
                measure ? (
                    <MeasureView measure={measure} linksToNote={!isOpenedFromNote} />
                ) : (
                    <DeletedMeasureView />
                )
            }
        </QueryScreen>
    );
}
