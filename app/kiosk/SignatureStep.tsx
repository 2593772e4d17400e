import { useRef, type ReactNode } from 'react';
import { useController, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { Row } from '../../src/components/ui/Flex';
import { FormInput } from '../../src/components/ui/FormInput';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { Screen, type ScreenScrollRef } from '../../src/components/ui/Screen';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { SignaturePad } from '../../src/components/ui/SignaturePad';
import { formatClientName, type Client } from '../../src/features/clients/client';
import { KIOSK_INPUT_PROPS } from '../../src/features/forms/components/kioskInputProps';
import type { FormResponse } from '../../src/features/forms/formResponse';
import type { SignatureFormValues } from '../../src/features/forms/signatureFormSchema';
import { signResponses, type SignatureInput } from '../../src/features/forms/signResponses';
import { usePractice } from '../../src/features/practice/usePractice';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useServices } from '../../src/services/ServicesContext';

interface SignerFieldsProps {
    form: UseFormReturn<SignatureFormValues, unknown, SignatureInput>;
    client: Client;
}

function SignerFields({ form, client }: SignerFieldsProps): ReactNode {
    const { t } = useTranslation('kiosk', { keyPrefix: 'signature' });
    const { value: isGuardian, onChange } = useController({
        control: form.control,
        name: 'isGuardian',
    }).field;
    const inputProps = { ...KIOSK_INPUT_PROPS, form, autoCapitalize: 'words' } as const;
    return (
        <>
            <SegmentedControl
                accessibilityLabel={t('signer')}
                options={[
                    { value: false, label: t('client') },
                    { value: true, label: t('guardian') },
                ]}
                value={isGuardian}
                onChange={onChange}
            />
            {isGuardian ? (
                <>
                    <FormInput
                        {...inputProps}
                        name="guardianName"
                        nextName="relationship"
                        label={t('guardianName')}
                    />
                    <FormInput
                        {...inputProps}
                        name="relationship"
                        label={t('relationship', { name: formatClientName(client) })}
                    />
                </>
            ) : (
                <FormInput
                    key="clientName"
                    {...inputProps}
                    name="clientName"
                    label={t('clientName')}
                />
            )}
        </>
    );
}

interface SignatureStepProps extends SignerFieldsProps {
    header: ReactNode;
    /** The drafts to sign, with their final answers. */
    drafts: FormResponse[];
    onPrevious: () => void;
    onSigned: () => void;
}

export function SignatureStep({
    header,
    form,
    client,
    drafts,
    onPrevious,
    onSigned,
}: SignatureStepProps): ReactNode {
    const { t } = useTranslation(['kiosk', 'common']);
    const { haptics } = useServices();
    const practice = usePractice();
    const scrollRef = useRef<ScreenScrollRef>(null);
    const { field, fieldState } = useController({ control: form.control, name: 'strokes' });

    const signMutation = useDataMutation(
        (context, signature: SignatureInput) =>
            signResponses(context, {
                ...signature,
                clientId: client.id,
                answersByResponseId: Object.fromEntries(
                    drafts.map(({ id, answers }) => [id, answers]),
                ),
            }),
        {
            errorMessage: t('signature.failed'),
            onSuccess() {
                haptics.playSuccess();
                onSigned();
            },
        },
    );

    function scrollToInvalidPad({
        strokes,
        ...textErrors
    }: FieldErrors<SignatureFormValues>): void {
        // An invalid text field receives focus, which scrolls to it.
        if (strokes && Object.keys(textErrors).length === 0) {
            scrollRef.current?.scrollToEnd({ animated: false });
        }
    }

    const footer = (
        <Row gap="md" wraps>
            <Button
                variant="raised"
                label={t('previous')}
                isDisabled={signMutation.isPending}
                onPress={onPrevious}
            />
            <Button
                grows
                label={t('common:done')}
                isLoading={signMutation.isPending}
                onPress={() => void form.handleSubmit(signMutation.mutate, scrollToInvalidPad)()}
            />
        </Row>
    );

    return (
        <Screen width="form" scrollRef={scrollRef} header={header} footer={footer}>
            <LargeHeader
                label={practice.name}
                title={t('signature.title')}
                emphasis={t('signature.emphasis')}
                description={t('signature.description', {
                    titles: drafts.map(({ title }) => title).join(', '),
                })}
            />
            <Card gap="md">
                <SignerFields form={form} client={client} />
                <SignaturePad
                    accessibilityLabel={t('signature.pad')}
                    strokes={field.value}
                    onChange={field.onChange}
                    error={fieldState.error?.message}
                />
            </Card>
        </Screen>
    );
}
