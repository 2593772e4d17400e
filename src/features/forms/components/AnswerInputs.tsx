import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/ui/Chip';
import { Column, Row } from '../../../components/ui/Flex';
import { InputField, type InputFieldProps } from '../../../components/ui/InputField';
import { maskNumericDate, maskPhoneNumber } from '../../../components/ui/inputMasks';
import { OptionCard } from '../../../components/ui/OptionCard';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useServices } from '../../../services/ServicesContext';
import { toggleItem } from '../../../utils/arrays';
import { acceptsDetails, listAnswerOptions } from '../answers';
import type { Answer } from '../formResponse';
import type { ContactField, Question, QuestionType } from '../formTemplate';
import { KIOSK_INPUT_PROPS } from './kioskInputProps';

const CONTACT_INPUT_PROPS: Record<ContactField, Partial<InputFieldProps>> = {
    firstName: { autoCapitalize: 'words' },
    lastName: { autoCapitalize: 'words' },
    dob: {},
    phone: { inputMode: 'tel' },
    email: { inputMode: 'email', autoCapitalize: 'none' },
    address: { autoCapitalize: 'words' },
    emergencyContact: { autoCapitalize: 'words' },
    insuranceMemberId: { autoCapitalize: 'characters' },
};

interface AnswerInputProps {
    question: Question;
    answer: Answer;
    onChange: (changes: Partial<Answer>) => void;
}

function YesNoInput({ question, answer, onChange }: AnswerInputProps): ReactNode {
    const { t } = useTranslation('kiosk', { keyPrefix: 'questions' });

    function selectValue(value: string): void {
        const isCleared = !question.isRequired && answer.values.includes(value);
        onChange({ values: isCleared ? [] : [value] });
    }

    return (
        <>
            <Row role="radiogroup" aria-label={question.text} gap="sm">
                {listAnswerOptions(question).map(({ value, label }) => (
                    <Chip
                        key={value}
                        grows
                        role="radio"
                        label={label}
                        isSelected={answer.values.includes(value)}
                        onPress={() => selectValue(value)}
                    />
                ))}
            </Row>
            {acceptsDetails(question, answer) && (
                <InputField
                    {...KIOSK_INPUT_PROPS}
                    multiline
                    label={t('details')}
                    accessibilityLabel={t('detailsOf', { question: question.text })}
                    value={answer.text}
                    onChangeText={(text) => onChange({ text })}
                />
            )}
        </>
    );
}

function ChoiceInput({ question, answer, onChange }: AnswerInputProps): ReactNode {
    const isSingle = question.type === 'singleChoice';

    function selectChoice(choice: string): void {
        const values = toggleItem(answer.values, choice);
        // A second tap clears a single choice, so that an optional question can be left blank.
        onChange({ values: isSingle ? values.slice(-1) : values });
    }

    return (
        <Column role={isSingle ? 'radiogroup' : 'group'} aria-label={question.text} gap="sm">
            {question.choices.map((choice) => (
                <OptionCard
                    key={choice}
                    isNested
                    role={isSingle ? 'radio' : 'checkbox'}
                    label={choice}
                    isSelected={answer.values.includes(choice)}
                    onPress={() => selectChoice(choice)}
                />
            ))}
        </Column>
    );
}

function StatementInput({ answer, onChange }: AnswerInputProps): ReactNode {
    const { t } = useTranslation('kiosk');
    return (
        <OptionCard
            isNested
            role="checkbox"
            label={t('questions.accept')}
            isSelected={answer.values.includes('accepted')}
            onPress={() => onChange({ values: toggleItem(answer.values, 'accepted') })}
        />
    );
}

function TextAnswerInput({ question, answer, onChange }: AnswerInputProps): ReactNode {
    const { regionCode } = useServices().locale;
    const { contactField } = question;
    return (
        <InputField
            {...KIOSK_INPUT_PROPS}
            {...(contactField && CONTACT_INPUT_PROPS[contactField])}
            isLabelHidden
            label={question.text}
            multiline={question.type === 'longText'}
            value={answer.text}
            onChangeText={(text) =>
                onChange({
                    text: contactField === 'phone' ? maskPhoneNumber(text, regionCode) : text,
                })
            }
        />
    );
}

function DateInput({ question, answer, onChange }: AnswerInputProps): ReactNode {
    const { numericDateFormat } = useDateFormatter();
    return (
        <InputField
            {...KIOSK_INPUT_PROPS}
            isLabelHidden
            label={question.text}
            inputMode="numeric"
            placeholder={numericDateFormat}
            value={answer.text}
            onChangeText={(text) =>
                onChange({ text: maskNumericDate(text, answer.text, numericDateFormat) })
            }
        />
    );
}

export const ANSWER_INPUTS: Record<QuestionType, ComponentType<AnswerInputProps>> = {
    yesNo: YesNoInput,
    singleChoice: ChoiceInput,
    multipleChoice: ChoiceInput,
    shortText: TextAnswerInput,
    longText: TextAnswerInput,
    date: DateInput,
    statement: StatementInput,
};
