import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '../../../components/ui/FormInput';
import { chipSchema } from '../phrase';
import { PhraseForm, type PhraseSaveProps } from './PhraseForm';

interface ChipFormProps<Result> extends PhraseSaveProps<{ label: string }, Result> {
    initialLabel?: string;
}

export function ChipForm<Result>({
    initialLabel = '',
    ...saveProps
}: ChipFormProps<Result>): ReactNode {
    const { t } = useTranslation('phrases');
    const form = useForm({
        resolver: zodResolver(chipSchema),
        defaultValues: { label: initialLabel },
    });
    return (
        <PhraseForm form={form} {...saveProps}>
            <FormInput autoFocus form={form} name="label" label={t('chips.field')} />
        </PhraseForm>
    );
}
