import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Row } from '../../src/components/ui/Flex';
import { HelpText } from '../../src/components/ui/HelpText';
import { useToast } from '../../src/components/ui/overlayContexts';
import { Screen } from '../../src/components/ui/Screen';
import { QuestionListEditor } from '../../src/features/forms/components/template-editor/QuestionListEditor';
import { TemplateFields } from '../../src/features/forms/components/template-editor/TemplateFields';
import type { TemplateContent } from '../../src/features/forms/formTemplate';
import {
    templateFormSchema,
    toTemplateFormValues,
    type TemplateFormValues,
} from '../../src/features/forms/templateFormSchema';
import { createTemplate, updateTemplate } from '../../src/features/forms/templateRepository';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import type { StackScreenProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';

export function TemplateEditorScreen({
    navigation,
    route,
}: StackScreenProps<'TemplateEditor'>): ReactNode {
    const { t } = useTranslation('forms');
    const { templateId } = route.params;
    const showToast = useToast();
    const [expandedQuestionId, setExpandedQuestionId] = useState<string>();
    const form = useForm({
        resolver: zodResolver(templateFormSchema),
        defaultValues: toTemplateFormValues(route.params.content),
    });
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);

    const saveMutation = useDataMutation<TemplateContent>(
        (context, content) =>
            templateId
                ? updateTemplate(context, templateId, content)
                : createTemplate(context, content),
        {
            errorMessage: t('editor.saveFailed'),
            onSuccess() {
                disableGuard();
                showToast({ message: t('editor.saved') });
                navigation.goBack();
            },
        },
    );

    function expandFirstInvalidQuestion(errors: FieldErrors<TemplateFormValues>): void {
        const question = form.getValues('questions').find((_, index) => errors.questions?.[index]);
        setExpandedQuestionId(question?.questionId);
    }

    const saveTemplate = form.handleSubmit(saveMutation.mutate, expandFirstInvalidQuestion);
    const previewTemplate = form.handleSubmit(
        (content) => navigation.navigate('TemplatePreview', { content }),
        expandFirstInvalidQuestion,
    );

    return (
        <Screen
            width="form"
            header={<StackHeader title={t(templateId ? 'editor.editTitle' : 'templates.create')} />}
            footer={
                <Row gap="md" wraps>
                    <Button
                        variant="raised"
                        label={t('templates.preview')}
                        onPress={() => void previewTemplate()}
                    />
                    <Button
                        grows
                        label={t('editor.save')}
                        isLoading={saveMutation.isPending}
                        onPress={() => void saveTemplate()}
                    />
                </Row>
            }
        >
            <TemplateFields form={form} />
            {templateId !== undefined && <HelpText text={t('editor.snapshotHint')} />}
            <QuestionListEditor
                form={form}
                expandedQuestionId={expandedQuestionId}
                onExpand={setExpandedQuestionId}
            />
        </Screen>
    );
}
