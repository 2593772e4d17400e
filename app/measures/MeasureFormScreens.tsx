import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Measure } from '../../src/features/measures/measure';
import {
    createMeasure,
    listClientMeasures,
    updateMeasure,
} from '../../src/features/measures/measureRepository';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { MeasureEditor } from './MeasureEditor';

/** A separate query key, so that the form never initialises from a hidden screen's stale data. */
function useFormMeasures(clientId: string): UseQueryResult<Measure[]> {
    return useDataQuery(['formMeasures', clientId], (context) =>
        listClientMeasures(context, clientId),
    );
}

export function NewMeasureScreen({ navigation, route }: StackScreenProps<'NewMeasure'>): ReactNode {
    const { clientId, type, note } = route.params;
    const today = useToday();
    return (
        <QueryScreen query={useFormMeasures(clientId)}>
            {(clientMeasures) => (
                <MeasureEditor
                    clientId={clientId}
                    type={type}
                    clientMeasures={clientMeasures}
                    initialDate={note?.visitDate ?? today}
                    isDateFixed={note !== undefined}
                    saveMeasure={(context, input) =>
                        createMeasure(context, { ...input, clientId, noteId: note?.id })
                    }
                    onSaved={() =>
                        note
                            ? navigation.goBack()
                            : navigation.popTo('MeasureTrend', { clientId, type })
                    }
                />
            )}
        </QueryScreen>
    );
}

export function EditMeasureScreen({
    navigation,
    route,
}: StackScreenProps<'EditMeasure'>): ReactNode {
    const { clientId, measureId } = route.params;
    return (
        <QueryScreen query={useFormMeasures(clientId)}>
            {(clientMeasures) => {
                const measure = clientMeasures.find(({ id }) => id === measureId);
                return (
                    measure && (
                        <MeasureEditor
                            clientId={clientId}
                            type={measure.type}
                            clientMeasures={clientMeasures}
                            savedMeasure={measure}
                            initialDate={measure.takenDate}
                            isDateFixed={measure.noteId !== null}
                            saveMeasure={(context, input) =>
                                updateMeasure(context, measureId, input)
                            }
                            onSaved={() => navigation.goBack()}
                        />
                    )
                );
            }}
        </QueryScreen>
    );
}
