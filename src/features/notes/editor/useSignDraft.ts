import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../../components/ui/overlayContexts';
import type { DataContext } from '../../../database/dataContext';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { UserFacingError } from '../../../utils/UserFacingError';
import { listNoteMeasures } from '../../measures/measureRepository';
import { formatSignerName } from '../../practice/practice';
import { usePractice } from '../../practice/usePractice';
import { isNoteEmpty, type NoteDraft, type NoteRecord } from '../note';
import { listUnchangedSections } from '../noteCopy';
import { useVisitDateFormatter } from '../useVisitDateFormatter';
import { useNoteEditor } from './NoteEditorContext';

/** The returned function signs after one confirmation. It is ignored while a call is pending. */
export function useSignDraft(copySource: NoteRecord | null): () => void {
    const { t } = useTranslation('notes', { keyPrefix: 'signing' });
    const editor = useNoteEditor();
    const practice = usePractice();
    const formatVisitDate = useVisitDateFormatter();
    const requestConfirmation = useConfirmation();

    function buildMessage(draft: NoteDraft): string {
        const message = t('message', { signerName: formatSignerName(practice) });
        const unchangedSections = copySource ? listUnchangedSections(draft, copySource) : [];
        if (copySource === null || unchangedSections.length === 0) {
            return message;
        }
        const reminder = t('unchangedSections', {
            date: formatVisitDate(copySource.content.visitDate),
            sectionLabels: unchangedSections.map(({ label }) => label).join(', '),
        });
        return `${message}\n\n${reminder}`;
    }

    async function confirmAndSign(context: DataContext): Promise<void> {
        const { draft, marks } = editor.store.getState();
        if (isNoteEmpty(draft, marks, await listNoteMeasures(context, draft.id))) {
            throw new UserFacingError(t('emptyNote'));
        }
        const message = buildMessage(draft);
        if (await requestConfirmation({ title: t('title'), message, confirmLabel: t('confirm') })) {
            await editor.signDraft();
            context.services.haptics.playSuccess();
        }
    }

    return useDataMutation(confirmAndSign, { errorMessage: t('failed') }).mutate;
}
