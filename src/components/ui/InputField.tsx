import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../../designs/tokens';
import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { PlainInput, type PlainInputProps } from './PlainInput';

export interface InputFieldProps
    extends FieldFrameProps, Omit<PlainInputProps, 'accessibilityLabel'> {
    /** Defaults to `label`. */
    accessibilityLabel?: string;
    /** An IconButton inside the trailing edge of the field. */
    accessory?: ReactNode;
}

export function InputField({
    label,
    isLabelHidden,
    hint,
    error,
    containerStyle,
    accessibilityLabel = label,
    accessory,
    onFocus,
    onBlur,
    style,
    ...inputProps
}: InputFieldProps): ReactNode {
    const boxStyles = useFieldBoxStyles();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <FieldFrame
            label={label}
            isLabelHidden={isLabelHidden}
            hint={hint}
            error={error}
            containerStyle={containerStyle}
        >
            <View>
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
                        accessory !== undefined && styles.withAccessory,
                        style,
                    ]}
                />
                {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    multiline: { minHeight: 72 },
    withAccessory: { paddingRight: layout.touchTarget },
    accessory: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
