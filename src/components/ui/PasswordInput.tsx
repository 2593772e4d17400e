import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from './FormInput';
import { IconButton } from './IconButton';

/** A masked FormInput with a visibility toggle. */
export function PasswordInput<Values extends FieldValues, Output>(
    inputProps: ComponentProps<typeof FormInput<Values, Output>>,
): ReactNode {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormInput
            {...inputProps}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            secureTextEntry={!isVisible}
            accessory={
                <IconButton
                    variant="plain"
                    color="textSecondary"
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    accessibilityLabel={t(isVisible ? 'hidePassword' : 'showPassword')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
        />
    );
}
