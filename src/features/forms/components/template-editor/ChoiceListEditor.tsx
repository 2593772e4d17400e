import type { ReactNode } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { FieldFrame } from '../../../../components/ui/FieldFrame';
import { Column, Row } from '../../../../components/ui/Flex';
import { FormInput } from '../../../../components/ui/FormInput';
import { IconButton } from '../../../../components/ui/IconButton';
import type { TemplateForm } from '../../templateFormSchema';
import { FlagToggle } from './FlagToggle';

interface ChoiceListEditorProps {
    form: TemplateForm;
    /** Also pass it as `key`: useFieldArray does not support a change of name. */
    questionIndex: number;
}

export function ChoiceListEditor({ form, questionIndex }: ChoiceListEditorProps): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'editor' });
    const path = `questions.${questionIndex}.choices` as const;
    const { fields, append, remove } = useFieldArray({ control: form.control, name: path });

    return (
        <FieldFrame label={t('choices')}>
            <Column gap="sm">
                {fields.map(({ id }, index) => (
                    <Row key={id} align="flex-start" gap="xs">
                        <Column flex={1}>
                            <FormInput
                                form={form}
                                name={`${path}.${index}.label`}
                                isLabelHidden
                                label={t('choiceNumber', { number: index + 1 })}
                                placeholder={t('choiceNumber', { number: index + 1 })}
                            />
                        </Column>
                        <Controller
                            control={form.control}
                            name={`${path}.${index}.isFlagged`}
                            render={({ field }) => (
                                <FlagToggle
                                    accessibilityLabel={t('flagChoice', { number: index + 1 })}
                                    isOn={field.value}
                                    onChange={field.onChange}
                                />
                            )}
                        />
                        <IconButton
                            variant="plain"
                            icon="close"
                            color="textSecondary"
                            accessibilityLabel={t('removeChoice', { number: index + 1 })}
                            isDisabled={fields.length === 1}
                            onPress={() => remove(index)}
                        />
                    </Row>
                ))}
            </Column>
            <Column align="flex-start">
                <Button
                    variant="link"
                    isCompact
                    icon="add"
                    label={t('addChoice')}
                    onPress={() => append({ label: '', isFlagged: false })}
                />
            </Column>
        </FieldFrame>
    );
}
