import { useLayoutEffect, useRef, useState } from 'react';

import type { ChartMark } from '../chartMark';

export interface MarkHistory {
    /** Reports the result of `update` to `onChange` as one undoable step. */
    updateMarks: (update: (marks: ChartMark[]) => ChartMark[]) => void;
    canUndo: boolean;
    canRedo: boolean;
    undoEdit: () => void;
    redoEdit: () => void;
    clearHistory: () => void;
}

function haveSameIds(first: readonly ChartMark[], second: readonly ChartMark[]): boolean {
    return (
        first.length === second.length && first.every(({ id }, index) => id === second[index]?.id)
    );
}

export function useMarkHistory(
    marks: ChartMark[],
    onChange: (marks: ChartMark[]) => void,
): MarkHistory {
    const [undoStack, setUndoStack] = useState<ChartMark[][]>([]);
    const [redoStack, setRedoStack] = useState<ChartMark[][]>([]);
    // The UI thread can complete a second gesture before the first one's marks have rendered.
    const latestMarksRef = useRef(marks);
    useLayoutEffect(() => {
        // The host has replaced the marks, as Copy last note does. An undo would erase them all.
        if (!haveSameIds(marks, latestMarksRef.current)) {
            setUndoStack([]);
            setRedoStack([]);
        }
        latestMarksRef.current = marks;
    }, [marks]);

    function reportMarks(nextMarks: ChartMark[]): void {
        latestMarksRef.current = nextMarks;
        onChange(nextMarks);
    }

    return {
        updateMarks(update) {
            const currentMarks = latestMarksRef.current;
            setUndoStack((stack) => [...stack, currentMarks]);
            setRedoStack([]);
            reportMarks(update(currentMarks));
        },
        canUndo: undoStack.length > 0,
        canRedo: redoStack.length > 0,
        undoEdit() {
            setUndoStack(undoStack.slice(0, -1));
            setRedoStack([...redoStack, marks]);
            reportMarks(undoStack.at(-1) ?? marks);
        },
        redoEdit() {
            setUndoStack([...undoStack, marks]);
            setRedoStack(redoStack.slice(0, -1));
            reportMarks(redoStack.at(-1) ?? marks);
        },
        clearHistory() {
            setUndoStack([]);
            setRedoStack([]);
        },
    };
}
