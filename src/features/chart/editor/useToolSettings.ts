import { useState } from 'react';

import { markColors } from '../../../../designs/markColors';

export const CHART_TOOLS = ['symbol', 'text', 'pen', 'eraser'] as const;
export type ChartTool = (typeof CHART_TOOLS)[number];

interface ToolSettings {
    tool: ChartTool;
    symbolIndex: number;
    /** Null if the text tool asks for the text at each tap. */
    labelText: string | null;
    penColor: string;
    showsPreviousMarks: boolean;
}

export interface ToolSettingsState extends ToolSettings {
    updateSettings: (changes: Partial<ToolSettings>) => void;
}

export function useToolSettings(): ToolSettingsState {
    const [settings, setSettings] = useState<ToolSettings>({
        tool: 'symbol',
        symbolIndex: 0,
        labelText: null,
        penColor: markColors.blue,
        showsPreviousMarks: true,
    });
    return {
        ...settings,
        updateSettings: (changes) => setSettings((current) => ({ ...current, ...changes })),
    };
}
