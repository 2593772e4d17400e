import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { iconSizes } from '../../../../designs/tokens';
import { getGlyphPath, GLYPH_STROKE_WIDTH, GLYPH_VIEW_BOX, type ChartSymbol } from '../chartSymbol';
import { LINE_PROPS } from './lineProps';

interface SymbolGlyphProps {
    symbol: Pick<ChartSymbol, 'symbolIndex' | 'color'>;
    size?: keyof typeof iconSizes;
}

export function SymbolGlyph({ symbol, size = 'lg' }: SymbolGlyphProps): ReactNode {
    return (
        <View aria-hidden>
            <Svg width={iconSizes[size]} height={iconSizes[size]} viewBox={GLYPH_VIEW_BOX}>
                <Path
                    {...LINE_PROPS}
                    d={getGlyphPath(symbol.symbolIndex)}
                    stroke={symbol.color}
                    strokeWidth={GLYPH_STROKE_WIDTH}
                />
            </Svg>
        </View>
    );
}
