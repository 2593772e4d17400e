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

export function useMarkHistory(
    marks: ChartMark[],
    onChange: (marks: ChartMark[]) => void,
): MarkHistory {
    const [undoStack, setUndoStack] = useState<ChartMark[][]>([]);
    const [redoStack, setRedoStack] = useState<ChartMark[][]>([]);
    // The UI thread can complete a second gesture before the first one's marks have rendered.
    const latestMarksRef = useRef(marks);
    useLayoutEffect(() => {
        latestMarksRef.current = marks;
    }, [marks]);

    return {
        updateMarks(update) {
            const currentMarks = latestMarksRef.current;
            latestMarksRef.current = update(currentMarks);
            setUndoStack((stack) => [...stack, currentMarks]);
            setRedoStack([]);
            onChange(latestMarksRef.current);
        },
        canUndo: undoStack.length > 0,
        canRedo: redoStack.length > 0,
        undoEdit() {
            setUndoStack(undoStack.slice(0, -1));
            setRedoStack([...redoStack, marks]);
            onChange(undoStack.at(-1) ?? marks);
        },
        redoEdit() {
            setUndoStack([...undoStack, marks]);
            setRedoStack(redoStack.slice(0, -1));
            onChange(redoStack.at(-1) ?? marks);
        },
        clearHistory() {
            setUndoStack([]);
            setRedoStack([]);
        },
    };
}
