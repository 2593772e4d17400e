import type { ReactNode } from 'react';
import {
    useController,
    type FieldPath,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form';

import { InputField, type InputFieldProps } from './InputField';

interface FormInputProps<Values extends FieldValues, Output> extends Omit<
    InputFieldProps,
    'value' | 'onChangeText'
> {
    form: UseFormReturn<Values, unknown, Output>;
    name: FieldPath<Values>;
    /** The field that the return key focuses. */
    nextName?: FieldPath<Values>;
    /** Applies an input mask. */
    formatText?: (text: string, previousText: string) => string;
}

/** An InputField bound to a string field of a react-hook-form form. */
export function FormInput<Values extends FieldValues, Output>({
    form,
    name,
    nextName,
    formatText = (text) => text,
    ...fieldProps
}: FormInputProps<Values, Output>): ReactNode {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control: form.control, name });
    const returnKeyProps: Partial<InputFieldProps> | undefined = nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
    };
    return (
        <InputField
            {...returnKeyProps}
            {...fieldProps}
            ref={ref}
            value={value}
            onChangeText={(text) => onChange(formatText(text, value))}
            onBlur={onBlur}
            error={fieldState.error?.message ?? fieldProps.error}
        />
    );
}
