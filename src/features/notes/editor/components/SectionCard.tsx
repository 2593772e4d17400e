import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { layout, spacing } from '../../../../../designs/tokens';
import { Card } from '../../../../components/ui/Card';
import { Column, Row } from '../../../../components/ui/Flex';
import { PlainInput } from '../../../../components/ui/PlainInput';
import { Typography } from '../../../../components/ui/Typography';
import { createStyleHook } from '../../../../components/ui/useTheme';
import { TEXT_LIMITS } from '../../../../utils/textLimits';
import { usePhraseInput } from '../../../phrases/usePhraseInput';
import { usePractice } from '../../../practice/usePractice';
import type { NoteRecord } from '../../note';
import { isSectionUnchanged } from '../../noteCopy';
import { getSectionLabel, type SectionKey } from '../../noteFormats';
import { useVisitDateFormatter } from '../../useVisitDateFormatter';
import { useEditorState, useNoteEditor } from '../NoteEditorContext';

export interface SectionHandle {
    insertAtCursor: (phrase: string) => void;
}

interface SectionCardProps {
    sectionKey: SectionKey;
    copySource: NoteRecord | null;
    /** Attached only while this section has the focus. */
    focusedSectionRef: Ref<SectionHandle>;
    action?: ReactNode;
}

export function SectionCard({
    sectionKey,
    copySource,
    focusedSectionRef,
    action,
}: SectionCardProps): ReactNode {
    const { t } = useTranslation('notes');
    const styles = useStyles();
    const { profession } = usePractice();
    const formatVisitDate = useVisitDateFormatter();
    const editor = useNoteEditor();
    const text = useEditorState((state) => state.draft.sections[sectionKey] ?? '');
    const isFocused = useEditorState((state) => state.focusedSectionKey === sectionKey);
    const { inputProps, insertAtCursor } = usePhraseInput(text, (nextText) =>
        editor.updateSections({ [sectionKey]: nextText }),
    );
    useImperativeHandle(isFocused ? focusedSectionRef : null, () => ({ insertAtCursor }));

    const label = getSectionLabel(sectionKey);
    const unchangedNotice = copySource && isSectionUnchanged(copySource, sectionKey, text) && (
        <Typography variant="footnote" color="textSecondary">
            {t('copy.unchanged', { date: formatVisitDate(copySource.content.visitDate) })}
        </Typography>
    );

    return (
        <Card style={isFocused && styles.focusedCard}>
            <Row justify="space-between" gap="sm" wraps>
                <Column>
                    <Typography variant="label" color="textSecondary">
                        {label}
                    </Typography>
                    {action !== undefined && unchangedNotice}
                </Column>
                {action ?? unchangedNotice}
            </Row>
            <PlainInput
                {...inputProps}
                multiline
                accessibilityLabel={label}
                placeholder={t(`prompts.${profession}.${sectionKey}`)}
                characterLimit={TEXT_LIMITS.document}
                onFocus={() => editor.setSectionFocused(sectionKey, true)}
                onBlur={() => editor.setSectionFocused(sectionKey, false)}
                style={[styles.input, sectionKey === 'narrative' && styles.tallInput]}
            />
        </Card>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    focusedCard: { borderColor: colors.accent },
    // The touch target extends over the card's bottom padding.
    input: { minHeight: layout.touchTarget, marginBottom: -spacing.lg, paddingBottom: spacing.lg },
    tallInput: { minHeight: layout.touchTarget * 4 },
}));
