import type { InputFieldProps } from '../../../components/ui/InputField';

export const CODE_INPUT = {
    autoCapitalize: 'characters',
    autoCorrect: false,
} satisfies Partial<InputFieldProps>;

/** One of two fields in a Row. */
export const HALF_WIDTH = { containerStyle: { flex: 1 } } satisfies Partial<InputFieldProps>;
