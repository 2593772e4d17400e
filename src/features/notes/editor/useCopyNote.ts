import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../components/ui/overlayContexts';
import { useVisitDateFormatter } from '../useVisitDateFormatter';
import { hasCopyableContent, type NoteRecord } from '../note';
import { getFormatLabel } from '../noteFormats';
import { useNoteEditor } from './NoteEditorContext';

/** The returned function copies `source` into the draft, asking first if that replaces content. */
export function useCopyNote(): (source: NoteRecord) => Promise<void> {
    const { t } = useTranslation('notes', { keyPrefix: 'copy' });
    const editor = useNoteEditor();
    const formatVisitDate = useVisitDateFormatter();
    const requestConfirmation = useConfirmation();

    function confirmReplacement({ content }: NoteRecord): Promise<boolean> {
        return requestConfirmation({
            title: t('replaceTitle'),
            message: t('replaceMessage', {
                format: getFormatLabel(content.format),
                date: formatVisitDate(content.visitDate),
            }),
            confirmLabel: t('replace'),
            isDestructive: true,
        });
    }

    return async (source) => {
        const { draft, marks } = editor.store.getState();
        if (!hasCopyableContent(draft, marks) || (await confirmReplacement(source))) {
            editor.copyNote(source);
        }
    };
}
