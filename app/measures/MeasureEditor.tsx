import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { get, useForm, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { DateField } from '../../src/components/ui/DateField';
import { useToast } from '../../src/components/ui/overlayContexts';
import { Screen } from '../../src/components/ui/Screen';
import type { DataContext } from '../../src/database/dataContext';
import type { MeasureType } from '../../src/database/tables/measures';
import { FORM_DEFINITIONS } from '../../src/features/measures/forms/formDefinitions';
import { FORM_ERROR_PATH } from '../../src/features/measures/forms/formRules';
import type {
    FormValuesByType,
    MeasureFormDefinition,
} from '../../src/features/measures/forms/measureForm';
import type {
    Measure,
    MeasureContent,
    MeasureDataByType,
} from '../../src/features/measures/measure';
import { listEarlierData } from '../../src/features/measures/measureHistory';
import type { MeasureInput } from '../../src/features/measures/measureRepository';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import type { CalendarDate } from '../../src/utils/dates';
import { ClientRecordHeader } from '../clients/ClientRecordHeader';

interface MeasureEditorProps<Type extends MeasureType> {
    clientId: string;
    type: Type;
    clientMeasures: readonly Measure[];
    /** The measure to correct. */
    savedMeasure?: { id: string; data: MeasureDataByType[Type] };
    initialDate: CalendarDate;
    /** A measure in a note has the note's visit date. */
    isDateFixed: boolean;
    saveMeasure: (context: DataContext, input: MeasureInput) => Promise<Measure>;
    onSaved: () => void;
}

export function MeasureEditor<Type extends MeasureType>({
    clientId,
    type,
    clientMeasures,
    savedMeasure,
    initialDate,
    isDateFixed,
    saveMeasure,
    onSaved,
}: MeasureEditorProps<Type>): ReactNode {
    const { t } = useTranslation('measures');
    const today = useToday();
    const showToast = useToast();
    const [takenDate, setTakenDate] = useState(initialDate);
    const { schema, createValues, Fields, Score }: MeasureFormDefinition<Type> =
        FORM_DEFINITIONS[type];
    const earlierData = listEarlierData(clientMeasures, type, takenDate, savedMeasure?.id);
    const [initialValues] = useState(() =>
        createValues(savedMeasure?.data ?? earlierData.at(-1), savedMeasure !== undefined),
    );
    const form = useForm<FormValuesByType[Type], unknown, MeasureContent>({
        resolver: zodResolver(schema),
        defaultValues: initialValues as DefaultValues<FormValuesByType[Type]>,
    });
    const { disableGuard } = useDiscardGuard(form.formState.isDirty || takenDate !== initialDate);

    const saveMutation = useDataMutation(saveMeasure, {
        errorMessage: t('form.saveFailed'),
        onSuccess() {
            disableGuard();
            onSaved();
        },
    });
    const submitForm = form.handleSubmit(
        (content) => saveMutation.mutate({ content, takenDate }),
        (errors) => {
            const message: string = get(
                errors,
                `${FORM_ERROR_PATH}.message`,
                t('form.fieldErrors'),
            );
            showToast({ message, tone: 'error' });
        },
    );

    return (
        <Screen
            width="form"
            header={
                <ClientRecordHeader
                    title={t(`types.${type}.shortTitle`)}
                    clientId={clientId}
                    date={isDateFixed ? takenDate : undefined}
                />
            }
            footer={
                <>
                    {Score && <Score form={form} />}
                    <Button
                        label={t('form.save')}
                        isLoading={saveMutation.isPending}
                        onPress={() => void submitForm()}
                    />
                </>
            }
        >
            {!isDateFixed && (
                <DateField
                    label={t('form.date')}
                    value={takenDate}
                    maxDate={today}
                    onChange={setTakenDate}
                />
            )}
            <Fields form={form} earlierData={earlierData} />
        </Screen>
    );
}
