import type { InputFieldProps } from '../../../components/ui/InputField';
import { i18n } from '../../../i18n/i18n';

export const CODE_INPUT = {
    autoCapitalize: 'characters',
    autoCorrect: false,
} satisfies Partial<InputFieldProps>;

export const CPT_INPUT = { ...CODE_INPUT, label: i18n.t('billing:line.cpt') };

export const FEE_INPUT = {
    label: i18n.t('billing:line.fee'),
    inputMode: 'decimal',
} satisfies Partial<InputFieldProps>;
