import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../../designs/tokens';
import { Card } from '../../../../components/ui/Card';
import { TickSlider } from '../../../../components/ui/TickSlider';
import { Typography } from '../../../../components/ui/Typography';
import { BLANK_VALUE } from '../../../../utils/text';
import { PainRow } from '../../components/PainMeters';
import { hasPainScore, PAIN_FIELD_NAMES, type NoteFields, type PainScores } from '../../note';
import { useDraftField, useNoteEditor } from '../NoteEditorContext';

function PainSlider({ fieldName }: { fieldName: keyof PainScores }): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'pain' });
    const editor = useNoteEditor();
    return (
        <PainRow fieldName={fieldName}>
            <TickSlider
                accessibilityLabel={t(`${fieldName}.accessibilityLabel`)}
                value={useDraftField(fieldName)}
                onChange={(score) => editor.updateDraft({ [fieldName]: score })}
            />
        </PainRow>
    );
}

export function PainCard({ lastVisit }: { lastVisit: NoteFields | undefined }): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'pain' });
    const visitDate = useDraftField('visitDate');
    const showsLastVisit = lastVisit && hasPainScore(lastVisit) && lastVisit.visitDate <= visitDate;
    return (
        <Card
            label={t('title')}
            style={styles.card}
            accessory={
                showsLastVisit && (
                    <Typography variant="caption" color="textSecondary">
                        {t('lastVisit', {
                            painBefore: lastVisit.painBefore ?? BLANK_VALUE,
                            painAfter: lastVisit.painAfter ?? BLANK_VALUE,
                        })}
                    </Typography>
                )
            }
        >
            {PAIN_FIELD_NAMES.map((fieldName) => (
                <PainSlider key={fieldName} fieldName={fieldName} />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.sm } });
