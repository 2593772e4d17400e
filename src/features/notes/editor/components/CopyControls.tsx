import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/ui/Banner';
import { Button } from '../../../../components/ui/Button';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { Sheet } from '../../../../components/ui/Sheet';
import { ChartPreview } from '../../../chart/components/ChartPreview';
import { AddendumList } from '../../components/AddendumList';
import { LabelledTexts } from '../../components/LabelledTexts';
import { hasCopyableContent, type NoteRecord } from '../../note';
import { listFilledSections } from '../../noteFormats';
import { useVisitDateFormatter } from '../../useVisitDateFormatter';
import { useNoteEditor } from '../NoteEditorContext';
import { useCopyNote } from '../useCopyNote';

/** Shown in a note that was opened empty. Removing it on first input would shift the form. */
export function CopyLastNoteButton({ source }: { source: NoteRecord }): ReactNode {
    const { t } = useTranslation('notes');
    const copyNote = useCopyNote();
    const { draft, marks } = useNoteEditor().store.getInitialState();
    return (
        !hasCopyableContent(draft, marks) && (
            <Button
                variant="raised"
                icon="copy-outline"
                label={t('copy.action')}
                onPress={() => void copyNote(source)}
            />
        )
    );
}

export function CopySourceNotice({ source }: { source: NoteRecord }): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'copy' });
    const date = useVisitDateFormatter()(source.content.visitDate);
    const [isSourceOpen, setIsSourceOpen] = useState(false);
    return (
        <>
            <Banner
                tone="neutral"
                icon="copy-outline"
                message={t('source', { date })}
                action={{ label: t('viewSource'), onPress: () => setIsSourceOpen(true) }}
            />
            {source.addenda.length > 0 && <SectionLabel text={t('sourceAddenda', { date })} />}
            <AddendumList addenda={source.addenda} />
            {isSourceOpen && (
                <Sheet title={t('sourceTitle', { date })} onClose={() => setIsSourceOpen(false)}>
                    <LabelledTexts items={listFilledSections(source.content)} />
                    <ChartPreview chart={source.content.chart} />
                </Sheet>
            )}
        </>
    );
}
