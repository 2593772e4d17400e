import type { ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { FieldError } from '../../../../components/ui/FieldFrame';
import { Column, Row } from '../../../../components/ui/Flex';
import { IconButton } from '../../../../components/ui/IconButton';
import { useToast } from '../../../../components/ui/overlayContexts';
import { RowGroup } from '../../../../components/ui/RowGroup';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { useServices } from '../../../../services/ServicesContext';
import { buildQuestion } from '../../formTemplate';
import { toQuestionValues, type TemplateForm } from '../../templateFormSchema';
import { QuestionFields } from './QuestionFields';
import { QuestionSummary } from './QuestionSummary';

interface QuestionListEditorProps {
    form: TemplateForm;
    expandedQuestionId: string | undefined;
    onExpand: (questionId: string | undefined) => void;
}

export function QuestionListEditor({
    form,
    expandedQuestionId,
    onExpand,
}: QuestionListEditorProps): ReactNode {
    const { t } = useTranslation(['forms', 'common']);
    const { cryptography } = useServices();
    const showToast = useToast();
    const { fields, append, insert, move, remove } = useFieldArray({
        control: form.control,
        name: 'questions',
    });
    const { isSubmitted } = useFormState({ control: form.control });

    function addQuestion(): void {
        const id = cryptography.createUuid();
        append(toQuestionValues(buildQuestion({ id, type: 'yesNo', text: '', isRequired: true })));
        onExpand(id);
    }

    function removeQuestion(index: number): void {
        const values = form.getValues(`questions.${index}`);
        remove(index);
        showToast({
            message: t('editor.questionRemoved'),
            action: {
                label: t('common:undo'),
                onPress: () => insert(index, values, { shouldFocus: false }),
            },
        });
    }

    return (
        <>
            <SectionLabel text={t('editor.questions')} />
            {fields.map(({ id, questionId }, index) => {
                const isExpanded = questionId === expandedQuestionId;
                return (
                    <RowGroup key={id}>
                        <QuestionSummary
                            form={form}
                            index={index}
                            isExpanded={isExpanded}
                            onPress={() => onExpand(isExpanded ? undefined : questionId)}
                        />
                        {isExpanded && <QuestionFields form={form} index={index} />}
                        {isExpanded && (
                            <Row>
                                <IconButton
                                    variant="plain"
                                    icon="arrow-up"
                                    accessibilityLabel={t('editor.moveUp')}
                                    isDisabled={index === 0}
                                    onPress={() => move(index, index - 1)}
                                />
                                <IconButton
                                    variant="plain"
                                    icon="arrow-down"
                                    accessibilityLabel={t('editor.moveDown')}
                                    isDisabled={index === fields.length - 1}
                                    onPress={() => move(index, index + 1)}
                                />
                                <Column flex={1} align="flex-end">
                                    <Button
                                        variant="dangerLink"
                                        isCompact
                                        label={t('editor.removeQuestion')}
                                        onPress={() => removeQuestion(index)}
                                    />
                                </Column>
                            </Row>
                        )}
                    </RowGroup>
                );
            })}
            {isSubmitted && fields.length === 0 && (
                <FieldError message={t('editor.errors.questionCount')} />
            )}
            <Button
                variant="subtle"
                icon="add"
                label={t('editor.addQuestion')}
                onPress={addQuestion}
            />
        </>
    );
}
