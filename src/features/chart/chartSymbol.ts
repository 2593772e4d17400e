import { markColors } from '../../../designs/markColors';
import type { ChartSymbolTable } from '../../database/tables/chart';
import type { Profession } from '../../database/tables/core';
import { i18n } from '../../i18n/i18n';

export type ChartSymbol = ChartSymbolTable;

/** Glyph paths are stroked, never filled, and fit a square of this size centred on the origin. */
export const GLYPH_SIZE = 24;
export const GLYPH_VIEW_BOX = '-12 -12 24 24';
export const GLYPH_STROKE_WIDTH = 2.6;

function buildCirclePath(radius: number): string {
    const arc = `A${radius} ${radius} 0 1 0`;
    return `M${-radius} 0${arc} ${radius} 0${arc} ${-radius} 0Z`;
}

/** The array index is the stored `symbolIndex`, so the order must never change. */
const GLYPHS = [
    { id: 'circledCross', color: 'orange', path: `${buildCirclePath(10)}M-5-5L5 5M5-5L-5 5` },
    { id: 'parallelLines', color: 'blue', path: 'M-10-7H10M-10 0H10M-10 7H10' },
    { id: 'cross', color: 'purple', path: 'M-9-9L9 9M9-9L-9 9' },
    { id: 'circle', color: 'red', path: buildCirclePath(9) },
    { id: 'waves', color: 'teal', path: 'M-10-4Q-5-11 0-4.5T10-5M-10 5Q-5-2 0 4.5T10 4' },
    { id: 'dot', color: 'pink', path: [1, 3, 5].map(buildCirclePath).join('') },
    { id: 'asterisk', color: 'red', path: 'M0-10V10M-10 0H10M-7-7L7 7M7-7L-7 7' },
    { id: 'zigzag', color: 'ochre', path: 'M-10.5 6L-6-6L-2 6L2-6L6 6L10.5-6' },
    { id: 'slantedLine', color: 'green', path: 'M-10 6L10-6' },
    { id: 'curvedArrow', color: 'cyan', path: 'M8 4A9 9 0 1 1 7.5-5M8.5-10.5V-4H2' },
    {
        id: 'inwardArrows',
        color: 'grey',
        path: 'M0-11V-2.5M-5-7L0-2.5L5-7M0 11V2.5M-5 7L0 2.5L5 7',
    },
    { id: 'outwardArrows', color: 'green', path: 'M0-10.5V10.5M-5-6L0-10.5L5-6M-5 6L0 10.5L5 6' },
] as const;

export const SYMBOL_INDEXES = GLYPHS.map((_glyph, symbolIndex) => symbolIndex);

function getGlyph(symbolIndex: number): (typeof GLYPHS)[number] {
    const glyph = GLYPHS[symbolIndex];
    if (glyph === undefined) {
        throw new RangeError(`symbolIndex must be 0 to ${GLYPHS.length - 1}, not ${symbolIndex}.`);
    }
    return glyph;
}

export function getGlyphPath(symbolIndex: number): string {
    return getGlyph(symbolIndex).path;
}

export function getDefaultSymbol(symbolIndex: number, profession: Profession): ChartSymbol {
    const { id, color } = getGlyph(symbolIndex);
    const name = i18n.t(`chart:defaultSymbols.${profession}.${id}`);
    return { symbolIndex, name, color: markColors[color] };
}
