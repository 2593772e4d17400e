import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../../designs/tokens';
import { FieldFrame } from '../../../../components/ui/FieldFrame';
import { Column } from '../../../../components/ui/Flex';
import { FormInput } from '../../../../components/ui/FormInput';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { SelectField } from '../../../../components/ui/SelectField';
import { SwitchRow } from '../../../../components/ui/SwitchRow';
import { TEXT_LIMITS } from '../../../../utils/textLimits';
import { isChoiceType, QUESTION_TYPES } from '../../formTemplate';
import { FLAGGED_ANSWERS, listContactFields, type TemplateForm } from '../../templateFormSchema';
import { ChoiceListEditor } from './ChoiceListEditor';

export function QuestionFields({ form, index }: { form: TemplateForm; index: number }): ReactNode {
    const { t } = useTranslation(['forms', 'clients']);
    const { control } = form;
    const path = `questions.${index}` as const;
    const { field: type } = useController({ control, name: `${path}.type` });
    const { field: isRequired } = useController({ control, name: `${path}.isRequired` });
    const { field: flaggedAnswer } = useController({ control, name: `${path}.flaggedAnswer` });
    const { field: contactField } = useController({ control, name: `${path}.contactField` });
    const contactOptions = listContactFields(type.value).map((value) => ({
        value,
        label: t(`clients:fields.${value}`),
    }));

    return (
        <Column gap="md" style={styles.container}>
            <FormInput
                form={form}
                name={`${path}.text`}
                multiline
                characterLimit={TEXT_LIMITS.document}
                label={t(
                    type.value === 'statement' ? 'editor.statementText' : 'editor.questionText',
                )}
            />
            <SelectField
                label={t('editor.type')}
                options={QUESTION_TYPES.map((value) => ({
                    value,
                    label: t(`editor.types.${value}`),
                }))}
                value={type.value}
                onChange={type.onChange}
            />
            {type.value === 'yesNo' && (
                <FieldFrame label={t('editor.flaggedAnswer')}>
                    <SegmentedControl
                        accessibilityLabel={t('editor.flaggedAnswer')}
                        options={FLAGGED_ANSWERS.map((value) => ({
                            value,
                            label: t(`editor.flaggedAnswers.${value}`),
                        }))}
                        value={flaggedAnswer.value}
                        onChange={flaggedAnswer.onChange}
                    />
                </FieldFrame>
            )}
            {isChoiceType(type.value) && (
                <ChoiceListEditor key={index} form={form} questionIndex={index} />
            )}
            {contactOptions.length > 0 && (
                <SelectField
                    label={t('editor.contactField')}
                    hint={t('editor.contactFieldHint')}
                    options={[
                        { value: null, label: t('editor.noContactField') },
                        ...contactOptions,
                    ]}
                    value={contactField.value}
                    onChange={contactField.onChange}
                />
            )}
            <SwitchRow
                title={t('editor.required')}
                isOn={isRequired.value}
                onChange={isRequired.onChange}
            />
        </Column>
    );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.md } });
