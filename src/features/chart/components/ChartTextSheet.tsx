import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../../components/ui/Button';
import { FormInput } from '../../../components/ui/FormInput';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Sheet } from '../../../components/ui/Sheet';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';
import { CHART_TEXT_LIMIT, createChartTextSchema, type ChartTextRules } from '../chartTextSchema';

interface ChartTextFormProps extends ChartTextRules {
    fieldLabel: string;
    hint?: string;
    initialText?: string;
    /** A switch below the field, initially off. */
    option?: { title: string; subtitle?: string };
    submitLabel: string;
    isSubmitting?: boolean;
    /** Asks before the sheet closes, even if nothing was typed. */
    hasUnsavedContent?: boolean;
    onSubmit: (text: string, isOptionOn: boolean) => void;
}

function ChartTextForm({
    fieldLabel,
    hint,
    initialText = '',
    option,
    submitLabel,
    isSubmitting,
    hasUnsavedContent = false,
    onSubmit,
    ...rules
}: ChartTextFormProps): ReactNode {
    const [isOptionOn, setIsOptionOn] = useState(false);
    const form = useForm({
        resolver: zodResolver(z.object({ text: createChartTextSchema(rules) })),
        defaultValues: { text: initialText },
    });
    useUnsavedInput(form.formState.isDirty || hasUnsavedContent);
    const submitForm = form.handleSubmit(({ text }) => onSubmit(text, isOptionOn));
    return (
        <>
            <FormInput
                form={form}
                name="text"
                label={fieldLabel}
                hint={hint}
                autoFocus
                characterLimit={CHART_TEXT_LIMIT}
                enterKeyHint="done"
                onSubmitEditing={() => void submitForm()}
            />
            {option && (
                <RowGroup>
                    <SwitchRow {...option} isOn={isOptionOn} onChange={setIsOptionOn} />
                </RowGroup>
            )}
            <Button
                label={submitLabel}
                isLoading={isSubmitting}
                onPress={() => void submitForm()}
            />
        </>
    );
}

interface ChartTextSheetProps extends ChartTextFormProps, PropsWithChildren {
    title: string;
    onClose: () => void;
}

/** Asks for the text of a label or the name of an image. `children` precede the field. */
export function ChartTextSheet({
    title,
    onClose,
    children,
    ...formProps
}: ChartTextSheetProps): ReactNode {
    return (
        <Sheet title={title} onClose={onClose}>
            {children}
            <ChartTextForm {...formProps} />
        </Sheet>
    );
}
