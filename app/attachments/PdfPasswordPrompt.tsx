import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../src/components/ui/Button';
import { NoticeCard } from '../../src/components/ui/NoticeCard';
import { PasswordInput } from '../../src/components/ui/PasswordInput';
import { Screen } from '../../src/components/ui/Screen';

interface PdfPasswordPromptProps {
    header: ReactNode;
    wasPasswordRejected: boolean;
    onSubmit: (password: string) => void;
}

export function PdfPasswordPrompt({
    header,
    wasPasswordRejected,
    onSubmit,
}: PdfPasswordPromptProps): ReactNode {
    const { t } = useTranslation('attachments', { keyPrefix: 'pdf' });
    const form = useForm({
        resolver: zodResolver(z.object({ password: z.string().min(1, t('passwordRequired')) })),
        defaultValues: { password: '' },
    });
    const submitForm = form.handleSubmit(({ password }) => onSubmit(password));
    const { isDirty, isSubmitted } = form.formState;
    const showsRejection = wasPasswordRejected && !isDirty && !isSubmitted;

    return (
        <Screen
            width="form"
            header={header}
            footer={<Button label={t('open')} onPress={() => void submitForm()} />}
        >
            <NoticeCard
                icon="lock-closed-outline"
                title={t('passwordTitle')}
                body={t('passwordMessage')}
            />
            <PasswordInput
                form={form}
                name="password"
                label={t('password')}
                error={showsRejection ? t('wrongPassword') : undefined}
                autoFocus
                enterKeyHint="go"
                onSubmitEditing={() => void submitForm()}
            />
        </Screen>
    );
}
