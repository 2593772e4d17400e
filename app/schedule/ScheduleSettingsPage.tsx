import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { FieldFrame } from '../../src/components/ui/FieldFrame';
import { FormInput } from '../../src/components/ui/FormInput';
import { HelpText } from '../../src/components/ui/HelpText';
import { useToast } from '../../src/components/ui/overlayContexts';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { SelectField } from '../../src/components/ui/SelectField';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { usePractice } from '../../src/features/practice/usePractice';
import {
    usePreference,
    usePreferencesStore,
    useUpdatePreferences,
} from '../../src/features/preferences/usePreferences';
import { ReminderBanner } from '../../src/features/schedule/components/ReminderBanner';
import {
    buildRebookingMessage,
    rebookingTemplateSchema,
} from '../../src/features/schedule/rebookingMessage';
import { REMINDER_OPTIONS } from '../../src/features/schedule/reminderOptions';
import { useRebookingTemplate } from '../../src/features/schedule/useRebookingMessage';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { StackHeader } from '../navigation/StackHeader';

const rebookingTemplateFormSchema = z.object({ template: rebookingTemplateSchema });

function ReminderSettings(): ReactNode {
    const { t } = useTranslation('schedule', { keyPrefix: 'settings' });
    const updatePreferences = useUpdatePreferences();
    const reminderMinutes = usePreference('defaultReminderMinutes');
    const includesNames = usePreference('includesClientNamesOutsideApp');
    return (
        <>
            <ReminderBanner />
            <Card>
                <SelectField
                    label={t('defaultReminder')}
                    hint={t('defaultReminderHint')}
                    options={REMINDER_OPTIONS}
                    value={reminderMinutes}
                    onChange={(value) => updatePreferences({ defaultReminderMinutes: value })}
                />
            </Card>
            <RowGroup>
                <SwitchRow
                    title={t('includeNames')}
                    subtitle={t('includeNamesHint')}
                    isOn={includesNames}
                    onChange={(isOn) => updatePreferences({ includesClientNamesOutsideApp: isOn })}
                />
            </RowGroup>
            <HelpText text={t('includeNamesHelp')} />
        </>
    );
}

export function ScheduleSettingsPage(): ReactNode {
    const { t } = useTranslation(['schedule', 'common']);
    const showToast = useToast();
    const practice = usePractice();
    const preferencesStore = usePreferencesStore();
    const form = useForm({
        resolver: zodResolver(rebookingTemplateFormSchema),
        defaultValues: { template: useRebookingTemplate() },
    });
    const template = useWatch({ control: form.control, name: 'template' });
    const defaultTemplate = t('message.defaultTemplate');
    const previewClient = { firstName: t('settings.previewName'), lastName: '' };
    useDiscardGuard(form.formState.isDirty);

    const saveMutation = useDataMutation(
        (_context, values: z.infer<typeof rebookingTemplateFormSchema>) =>
            preferencesStore.getState().updatePreferences({ rebookingTemplate: values.template }),
        {
            errorMessage: t('common:saveFailed'),
            onSuccess(_result, values) {
                form.reset(values);
                showToast({ message: t('settings.templateSaved') });
            },
        },
    );
    const submitForm = form.handleSubmit(saveMutation.mutate);

    function restoreDefaultTemplate(): void {
        form.setValue('template', defaultTemplate, { shouldDirty: true, shouldValidate: true });
    }

    return (
        <Screen
            width="form"
            header={<StackHeader title={t('settings.title')} />}
            footer={
                form.formState.isDirty && (
                    <Button label={t('settings.saveTemplate')} onPress={() => void submitForm()} />
                )
            }
        >
            <ReminderSettings />
            <Card label={t('settings.templateSection')} gap="md">
                <FormInput
                    form={form}
                    name="template"
                    label={t('settings.template')}
                    hint={t('settings.templateHint')}
                    multiline
                />
                <FieldFrame label={t('settings.preview')}>
                    <Banner
                        tone="neutral"
                        icon="chatbubble-outline"
                        message={buildRebookingMessage(template, previewClient, practice)}
                    />
                </FieldFrame>
                {template !== defaultTemplate && (
                    <Button
                        variant="link"
                        isCompact
                        label={t('settings.restoreTemplate')}
                        onPress={restoreDefaultTemplate}
                    />
                )}
            </Card>
        </Screen>
    );
}
