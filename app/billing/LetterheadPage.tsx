import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { FieldFrame } from '../../src/components/ui/FieldFrame';
import { FormInput } from '../../src/components/ui/FormInput';
import { HelpText } from '../../src/components/ui/HelpText';
import { useToast } from '../../src/components/ui/overlayContexts';
import { Screen } from '../../src/components/ui/Screen';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { PAPER_SIZES } from '../../src/database/tables/billing';
import {
    getBillingSettings,
    type BillingSettings,
} from '../../src/features/billing/billingSettingsRepository';
import { LetterheadPreview } from '../../src/features/billing/settings/components/LetterheadPreview';
import { LogoCard } from '../../src/features/billing/settings/components/LogoCard';
import {
    saveLetterhead,
    type LetterheadSettings,
} from '../../src/features/billing/settings/letterhead';
import { usePractice } from '../../src/features/practice/usePractice';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { QueryScreen } from '../navigation/QueryScreen';
import { StackHeader } from '../navigation/StackHeader';

/** More text than this would fill much of a document's first page. */
const LETTERHEAD_CHARACTER_LIMIT = 600;

function LetterheadForm({ settings }: { settings: BillingSettings }): ReactNode {
    const { t } = useTranslation(['billing', 'common']);
    const showToast = useToast();
    const practice = usePractice();
    const form = useForm<LetterheadSettings>({
        // On a tablet the page stays mounted while the invoice editor opens a second instance.
        values: { letterheadText: practice.letterheadText, paperSize: settings.paperSize },
        resetOptions: { keepDirtyValues: true },
    });
    const letterheadText = useWatch({ control: form.control, name: 'letterheadText' });
    const paperSize = useController({ control: form.control, name: 'paperSize' }).field;
    useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

    const saveMutation = useDataMutation(saveLetterhead, {
        errorMessage: t('common:saveFailed'),
        onSuccess(_result, letterhead) {
            form.reset(letterhead, { keepDirtyValues: false });
            showToast({ message: t('letterhead.saved') });
        },
    });
    const submitForm = form.handleSubmit(saveMutation.mutate);

    return (
        <Screen
            width="form"
            header={<StackHeader title={t('letterhead.title')} />}
            footer={
                <Button
                    label={t('common:save')}
                    isLoading={saveMutation.isPending}
                    onPress={() => void submitForm()}
                />
            }
        >
            <LetterheadPreview letterheadText={letterheadText} licenceText={settings.licenceText} />
            <Card gap="md">
                <FormInput
                    form={form}
                    name="letterheadText"
                    label={t('letterhead.text')}
                    placeholder={t('letterhead.textPlaceholder')}
                    characterLimit={LETTERHEAD_CHARACTER_LIMIT}
                    autoCorrect={false}
                    multiline
                />
                <FieldFrame label={t('letterhead.paperSize')}>
                    <SegmentedControl
                        accessibilityLabel={t('letterhead.paperSize')}
                        options={PAPER_SIZES.map((size) => ({
                            value: size,
                            label: t(`letterhead.paperSizes.${size}`),
                        }))}
                        value={paperSize.value}
                        onChange={paperSize.onChange}
                    />
                </FieldFrame>
            </Card>
            <LogoCard />
            <HelpText text={t('letterhead.help')} />
        </Screen>
    );
}

export function LetterheadPage(): ReactNode {
    return (
        <QueryScreen query={useDataQuery(['billingSettings'], getBillingSettings)}>
            {(settings) => <LetterheadForm settings={settings} />}
        </QueryScreen>
    );
}
