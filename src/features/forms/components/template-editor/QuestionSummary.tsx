import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../../designs/tokens';
import { Column, Row } from '../../../../components/ui/Flex';
import { Icon } from '../../../../components/ui/Icon';
import { Touchable } from '../../../../components/ui/Touchable';
import { Typography } from '../../../../components/ui/Typography';
import { joinDetails } from '../../../../utils/text';
import { toQuestion, type TemplateForm } from '../../templateFormSchema';

interface QuestionSummaryProps {
    form: TemplateForm;
    index: number;
    isExpanded: boolean;
    onPress: () => void;
}

export function QuestionSummary({
    form,
    index,
    isExpanded,
    onPress,
}: QuestionSummaryProps): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'editor' });
    const { text, type, isRequired, contraFlagValues } = toQuestion(
        useWatch({ control: form.control, name: `questions.${index}` }),
    );
    const numberText = t('questionNumber', { number: index + 1 });
    const hasFlag = contraFlagValues.length > 0;
    const settingsText = joinDetails([
        t(`types.${type}`),
        t(isRequired ? 'required' : 'optional'),
        hasFlag && t('hasFlag'),
    ]);

    return (
        <Touchable
            aria-label={`${numberText}: ${text}`}
            aria-expanded={isExpanded}
            accessibilityHint={settingsText}
            onPress={onPress}
            style={styles.target}
        >
            <Row gap="md">
                <Column flex={1}>
                    <Typography variant="bodyStrong" numberOfLines={2}>
                        {isExpanded || text === '' ? numberText : `${index + 1}. ${text}`}
                    </Typography>
                    <Typography variant="caption" color="textSecondary">
                        {settingsText}
                    </Typography>
                </Column>
                {hasFlag && <Icon name="flag" color="accent" size="sm" />}
                <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    color="textSecondary"
                    size="sm"
                />
            </Row>
        </Touchable>
    );
}

const styles = StyleSheet.create({ target: { paddingVertical: spacing.md } });
