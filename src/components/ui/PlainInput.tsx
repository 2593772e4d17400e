import { use, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { textStyles } from '../../../designs/typography';
import { sanitizeText } from '../../utils/sanitizeText';
import { TEXT_LIMITS } from '../../utils/textLimits';
import { MaxFontScaleContext } from './fontScale';
import { useToast } from './overlayContexts';
import { createStyleHook, useTheme } from './useTheme';

export type PlainInputRef = TextInput;

export interface PlainInputProps extends Omit<TextInputProps, 'maxLength'> {
    accessibilityLabel: string;
    value: string;
    onChangeText: (text: string) => void;
    /** An edit that exceeds it is rejected with a message; `maxLength` would truncate silently. */
    characterLimit?: number;
    ref?: Ref<PlainInputRef>;
}

/** A borderless text input. A multiline one grows with its content. */
export function PlainInput({
    accessibilityLabel,
    value,
    onChangeText,
    multiline = false,
    characterLimit = multiline ? TEXT_LIMITS.paragraph : TEXT_LIMITS.line,
    style,
    ...inputProps
}: PlainInputProps): ReactNode {
    const { t } = useTranslation();
    const { colors, mode } = useTheme();
    const styles = useStyles();
    const showToast = useToast();

    function handleChangeText(text: string): void {
        if (text.length > characterLimit && text.length > value.length) {
            showToast({ message: t('textTooLong', { limit: characterLimit }), tone: 'error' });
        } else {
            onChangeText(sanitizeText(text));
        }
    }

    return (
        <TextInput
            aria-label={accessibilityLabel}
            autoComplete="off"
            importantForAutofill="no"
            keyboardAppearance={mode}
            maxFontSizeMultiplier={use(MaxFontScaleContext)}
            placeholderTextColor={colors.placeholderText}
            cursorColor={colors.accent}
            scrollEnabled={multiline ? false : undefined}
            {...inputProps}
            multiline={multiline}
            value={value}
            onChangeText={handleChangeText}
            style={[styles.input, multiline && styles.multiline, style]}
        />
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    // A line height on a single-line input misaligns its text on iOS.
    input: {
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
        color: colors.text,
        padding: 0,
    },
    multiline: { lineHeight: textStyles.body.lineHeight, textAlignVertical: 'top' },
}));
