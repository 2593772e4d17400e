import { useLayoutEffect, useRef, useState } from 'react';

import type { PlainInputProps, PlainInputRef } from '../../components/ui/PlainInput';
import {
    expandAbbreviation,
    insertPhrase,
    revertExpansion,
    type Expansion,
    type TextEdit,
    type TextSelection,
} from './textEdits';
import { useAbbreviations } from './usePhrases';

interface PhraseInput {
    inputProps: Pick<PlainInputProps, 'ref' | 'value' | 'onChangeText' | 'onSelectionChange'>;
    insertAtCursor: (phrase: string) => void;
}

/** Adds abbreviation expansion and phrase insertion to a controlled text input. */
export function usePhraseInput(value: string, onChangeText: (text: string) => void): PhraseInput {
    const { data: abbreviations = [] } = useAbbreviations();
    const inputRef = useRef<PlainInputRef>(null);
    const selectionRef = useRef<TextSelection | null>(null);
    const lastExpansionRef = useRef<Expansion | null>(null);
    const [appliedEdit, setAppliedEdit] = useState<TextEdit | null>(null);

    // A controlled `selection` prop races with typing, so the cursor is set once per edit.
    useLayoutEffect(() => {
        if (appliedEdit !== null) {
            inputRef.current?.setSelection(appliedEdit.cursorIndex, appliedEdit.cursorIndex);
        }
    }, [appliedEdit]);

    function applyEdit(edit: TextEdit): void {
        selectionRef.current = { start: edit.cursorIndex, end: edit.cursorIndex };
        onChangeText(edit.text);
        setAppliedEdit(edit);
    }

    function handleChangeText(text: string): void {
        const lastExpansion = lastExpansionRef.current;
        const reversal = lastExpansion && revertExpansion(lastExpansion, text);
        // A second space must not expand an abbreviation that was just restored.
        const followsAppliedEdit = value === appliedEdit?.text;
        lastExpansionRef.current = followsAppliedEdit
            ? null
            : expandAbbreviation(value, text, abbreviations);
        const edit = reversal ?? lastExpansionRef.current;
        if (edit === null) {
            onChangeText(text);
        } else {
            applyEdit(edit);
        }
    }

    return {
        inputProps: {
            ref: inputRef,
            value,
            onChangeText: handleChangeText,
            onSelectionChange(event) {
                selectionRef.current = event.nativeEvent.selection;
            },
        },
        insertAtCursor(phrase) {
            const selection = selectionRef.current ?? { start: value.length, end: value.length };
            inputRef.current?.focus();
            applyEdit(insertPhrase(value, selection, phrase));
        },
    };
}
