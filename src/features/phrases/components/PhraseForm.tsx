import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import type { DataContext } from '../../../database/dataContext';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';

export interface PhraseSaveProps<Values, Result> {
    saveValues: (context: DataContext, values: Values) => Promise<Result>;
    onSaved: (result: Result) => void;
}

interface PhraseFormProps<Values extends FieldValues, Result>
    extends PropsWithChildren, PhraseSaveProps<Values, Result> {
    form: UseFormReturn<Values>;
}

/** The content of a sheet: the fields in `children`, and a button that validates and saves. */
export function PhraseForm<Values extends FieldValues, Result>({
    form,
    saveValues,
    onSaved,
    children,
}: PhraseFormProps<Values, Result>): ReactNode {
    const { t } = useTranslation();
    const { mutate, isPending } = useDataMutation(saveValues, {
        errorMessage: t('saveFailed'),
        onSuccess: onSaved,
    });
    useUnsavedInput(useFormState({ control: form.control }).isDirty);
    return (
        <>
            {children}
            <Button
                label={t('save')}
                isLoading={isPending}
                onPress={() => void form.handleSubmit((values) => mutate(values))()}
            />
        </>
    );
}
