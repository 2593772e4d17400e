import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../../designs/tokens';
import { Button } from '../../../../components/ui/Button';
import { Row } from '../../../../components/ui/Flex';
import { HelpText } from '../../../../components/ui/HelpText';
import { Sheet } from '../../../../components/ui/Sheet';
import { useDataContext } from '../../../../hooks/useDataContext';
import { useErrorHandler } from '../../../../hooks/useErrorHandler';
import { UserFacingError } from '../../../../utils/UserFacingError';
import { createChartSnapshot } from '../../../chart/createChartSnapshot';
import { LabelledTexts } from '../../components/LabelledTexts';
import { appendSections, composeSections } from '../../composeSections';
import { listFilledSections, type NoteSections } from '../../noteFormats';
import { useDraftField, useNoteEditor } from '../NoteEditorContext';

/** Fills empty target sections at once. If one has text, it shows the result and asks first. */
export function ComposeButton(): ReactNode {
    const { t } = useTranslation(['notes', 'common']);
    const context = useDataContext();
    const editor = useNoteEditor();
    const format = useDraftField('format');
    const handleError = useErrorHandler(t('compose.failed'));
    const [pendingSections, setPendingSections] = useState<NoteSections | null>(null);

    async function composeText(): Promise<void> {
        const chart = await createChartSnapshot(context, editor.store.getState().marks);
        const { draft } = editor.store.getState();
        const sections = composeSections(draft, chart);
        if (Object.keys(sections).length === 0) {
            throw new UserFacingError(t('compose.nothingToCompose'));
        }
        if (listFilledSections(draft).some(({ key }) => key in sections)) {
            setPendingSections(sections);
        } else {
            editor.updateSections(sections);
        }
    }

    function closeSheet(): void {
        setPendingSections(null);
    }

    function replaceText(sections: NoteSections): void {
        closeSheet();
        editor.updateSections(sections);
    }

    function appendText(sections: NoteSections): void {
        replaceText(appendSections(editor.store.getState().draft.sections, sections));
    }

    return (
        <>
            <Button
                isCompact
                variant="subtle"
                icon="color-wand-outline"
                label={t('compose.action')}
                onPress={() => void composeText().catch(handleError)}
                style={styles.button}
            />
            {pendingSections && (
                <Sheet title={t('compose.title')} onClose={closeSheet}>
                    <LabelledTexts
                        items={listFilledSections({ format, sections: pendingSections })}
                    />
                    <HelpText text={t('compose.question')} />
                    <Button
                        label={t('compose.addBelow')}
                        onPress={() => appendText(pendingSections)}
                    />
                    <Row gap="md" wraps>
                        <Button
                            grows
                            variant="subtle"
                            label={t('common:cancel')}
                            onPress={closeSheet}
                        />
                        <Button
                            grows
                            variant="raised"
                            label={t('compose.replace')}
                            onPress={() => replaceText(pendingSections)}
                        />
                    </Row>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({ button: { marginTop: -spacing.sm, marginBottom: -spacing.xs } });
