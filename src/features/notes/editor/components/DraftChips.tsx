import type { ReactNode } from 'react';

import type { ChipGroupName } from '../../../../database/tables/notes';
import { ChipSelector } from '../../../phrases/components/ChipSelector';
import { CHIP_FIELD_NAMES } from '../../note';
import { useDraftField, useNoteEditor } from '../NoteEditorContext';

export function DraftChips({ groupName }: { groupName: ChipGroupName }): ReactNode {
    const editor = useNoteEditor();
    const fieldName = CHIP_FIELD_NAMES[groupName];
    const selectedLabels = useDraftField(fieldName);
    const copiedFromNoteId = useDraftField('copiedFromNoteId');
    return (
        <ChipSelector
            // Remounting moves the copied chips to the start of the row.
            key={copiedFromNoteId}
            groupName={groupName}
            selectedLabels={selectedLabels}
            onChange={(labels) => editor.updateDraft({ [fieldName]: labels })}
        />
    );
}
