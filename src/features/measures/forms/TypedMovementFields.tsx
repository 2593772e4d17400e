import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InputField } from '../../../components/ui/InputField';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import type { MovementOption } from '../measureCatalogue';

type TypedMovement = Pick<MovementOption, 'joint' | 'movement' | 'isMidline'>;

interface TypedMovementFieldsProps {
    value: TypedMovement;
    showsErrors: boolean;
    onChange: (value: TypedMovement) => void;
}

/** A movement that the catalogue does not list. */
export function TypedMovementFields({
    value,
    showsErrors,
    onChange,
}: TypedMovementFieldsProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'rom' });
    return (
        <>
            {(['joint', 'movement'] as const).map((name) => (
                <InputField
                    key={name}
                    label={t(`${name}Name`)}
                    placeholder={t(`${name}Placeholder`)}
                    autoCapitalize={name === 'joint' ? 'sentences' : 'none'}
                    value={value[name]}
                    error={
                        showsErrors && value[name].trim() === '' ? t(`errors.${name}`) : undefined
                    }
                    onChangeText={(text) => onChange({ ...value, [name]: text })}
                />
            ))}
            <SwitchRow
                title={t('hasSides')}
                isOn={!value.isMidline}
                onChange={(hasSides) => onChange({ ...value, isMidline: !hasSides })}
            />
        </>
    );
}
