import { Fragment, type ReactNode, type Ref } from 'react';

import { COMPOSE_TARGETS } from '../../../src/features/notes/composeSections';
import { ComposeButton } from '../../../src/features/notes/editor/components/ComposeButton';
import { DraftChips } from '../../../src/features/notes/editor/components/DraftChips';
import {
    SectionCard,
    type SectionHandle,
} from '../../../src/features/notes/editor/components/SectionCard';
import { useDraftField, useNoteEditor } from '../../../src/features/notes/editor/NoteEditorContext';
import type { NoteRecord } from '../../../src/features/notes/note';
import { SECTION_KEYS } from '../../../src/features/notes/noteFormats';
import { DraftMeasures } from '../../measures/NoteMeasures';

interface DraftSectionsProps {
    copySource: NoteRecord | null;
    focusedSectionRef: Ref<SectionHandle>;
    chartSummary: ReactNode;
}

/** The inputs of Compose come directly before the section that it writes. */
export function DraftSections({ chartSummary, ...sectionProps }: DraftSectionsProps): ReactNode {
    const editor = useNoteEditor();
    const format = useDraftField('format');
    const visit = {
        noteId: useDraftField('id'),
        clientId: useDraftField('clientId'),
        visitDate: useDraftField('visitDate'),
    };
    return (
        <>
            {SECTION_KEYS[format].map((key) =>
                key === COMPOSE_TARGETS[format].findings ? (
                    <Fragment key={key}>
                        {chartSummary}
                        <DraftChips groupName="area" />
                        <DraftChips groupName="technique" />
                        <SectionCard
                            {...sectionProps}
                            sectionKey={key}
                            action={<ComposeButton />}
                        />
                        <DraftMeasures {...visit} ensureSaved={editor.ensureSaved} />
                    </Fragment>
                ) : (
                    <SectionCard key={key} {...sectionProps} sectionKey={key} />
                ),
            )}
            <DraftChips groupName="homeCare" />
        </>
    );
}
