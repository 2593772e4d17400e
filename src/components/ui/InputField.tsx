import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { PlainInput, type PlainInputProps } from './PlainInput';

export interface InputFieldProps
    extends FieldFrameProps, Omit<PlainInputProps, 'accessibilityLabel'> {
    /** Defaults to `label`. */
    accessibilityLabel?: string;
}

export function InputField({
    label,
    hint,
    error,
    containerStyle,
    accessibilityLabel = label,
    onFocus,
    onBlur,
    style,
    ...inputProps
}: InputFieldProps): ReactNode {
    const boxStyles = useFieldBoxStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <FieldFrame label={label} hint={hint} error={error} containerStyle={containerStyle}>
            <PlainInput
                {...inputProps}
                accessibilityLabel={accessibilityLabel}
                accessibilityHint={error ?? hint}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    boxStyles.box,
                    inputProps.multiline && styles.multiline,
                    isFocused && boxStyles.focused,
                    error !== undefined && boxStyles.invalid,
                    style,
                ]}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({ multiline: { minHeight: 72 } });
