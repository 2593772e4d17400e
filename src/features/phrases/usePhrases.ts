import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '../../hooks/useDataQuery';
import { listAbbreviations } from './abbreviationRepository';
import { listChips } from './chipRepository';
import type { Abbreviation, ChipDefinition, QuickPhrase } from './phrase';
import { listQuickPhrases } from './quickPhraseRepository';

export function useQuickPhrases(): UseQueryResult<QuickPhrase[]> {
    return useDataQuery(['quickPhrases'], listQuickPhrases);
}

export function useAbbreviations(): UseQueryResult<Abbreviation[]> {
    return useDataQuery(['abbreviations'], listAbbreviations);
}

export function useChips(): UseQueryResult<ChipDefinition[]> {
    return useDataQuery(['chips'], listChips);
}
