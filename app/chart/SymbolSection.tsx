import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpText } from '../../src/components/ui/HelpText';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Sheet } from '../../src/components/ui/Sheet';
import { getDefaultSymbol, type ChartSymbol } from '../../src/features/chart/chartSymbol';
import { SymbolGlyph } from '../../src/features/chart/components/SymbolGlyph';
import { usePractice } from '../../src/features/practice/usePractice';
import { SymbolForm } from './SymbolForm';

export function SymbolSection({ symbols }: { symbols: ChartSymbol[] }): ReactNode {
    const { t } = useTranslation('chart', { keyPrefix: 'symbols' });
    const { profession } = usePractice();
    const [editedSymbol, setEditedSymbol] = useState<ChartSymbol | null>(null);
    return (
        <>
            <RowGroup>
                {symbols.map((symbol) => {
                    const { name } = getDefaultSymbol(symbol.symbolIndex, profession);
                    return (
                        <ListRow
                            key={symbol.symbolIndex}
                            title={symbol.name}
                            subtitle={name === symbol.name ? undefined : t('defaultName', { name })}
                            leading={<SymbolGlyph symbol={symbol} />}
                            onPress={() => setEditedSymbol(symbol)}
                        />
                    );
                })}
            </RowGroup>
            <HelpText text={t('help')} />
            {editedSymbol && (
                <Sheet title={t('edit')} onClose={() => setEditedSymbol(null)}>
                    <SymbolForm
                        symbol={editedSymbol}
                        defaultSymbol={getDefaultSymbol(editedSymbol.symbolIndex, profession)}
                        otherNames={symbols
                            .filter(({ symbolIndex }) => symbolIndex !== editedSymbol.symbolIndex)
                            .map(({ name }) => name)}
                        onSaved={() => setEditedSymbol(null)}
                    />
                </Sheet>
            )}
        </>
    );
}
