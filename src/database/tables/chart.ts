import type { JsonText } from '../columnTypes';
import { buildSignedNoteChildRule, type ImmutabilityRule } from '../immutabilityRule';

export const BODY_VIEWS = ['front', 'back', 'spine', 'face'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];
export type ChartView = BodyView | 'custom';

export interface ChartSymbolTable {
    symbolIndex: number;
    name: string;
    color: string;
}

export interface ChartLabelTable {
    id: string;
    text: string;
}

export interface ChartImageTable {
    id: string;
    /** Null for a template, which is offered for every client. */
    clientId: string | null;
    fileId: string;
    name: string;
    width: number;
    height: number;
}

export interface ChartMarkTable {
    id: string;
    noteId: string;
    clientId: string;
    sortIndex: number;
    artworkVersion: number;
    view: ChartView;
    customImageId: string | null;
    kind: 'symbol' | 'label' | 'stroke';
    symbolIndex: number | null;
    text: string | null;
    color: string;
    region: JsonText | null;
    points: JsonText;
}

export interface ChartTables {
    chartSymbol: ChartSymbolTable;
    chartLabel: ChartLabelTable;
    chartImage: ChartImageTable;
    chartMark: ChartMarkTable;
}

export const CHART_IMMUTABILITY_RULES: ImmutabilityRule[] = [
    buildSignedNoteChildRule('chart_mark'),
    {
        tableName: 'chart_image',
        rejectUpdateWhen: 'NEW.file_id IS NOT OLD.file_id OR NEW.client_id IS NOT OLD.client_id',
    },
];
