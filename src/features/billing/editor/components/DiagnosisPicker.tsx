import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../../components/ui/CardList';
import { FieldError } from '../../../../components/ui/FieldFrame';
import { ListRow } from '../../../../components/ui/ListRow';
import { QueryView } from '../../../../components/ui/QueryView';
import { SheetSearchField } from '../../../../components/ui/SheetSearchField';
import { useDataQuery } from '../../../../hooks/useDataQuery';
import { joinDetails } from '../../../../utils/text';
import { parseDiagnosisCode } from '../../diagnosisCode';
import { suggestDiagnoses, type DiagnosisSuggestion } from '../../codes/diagnosisSuggestions';
import { STARTER_DIAGNOSES } from '../../codes/starterDiagnoses';
import { listUsedDiagnosisCodes } from '../../invoiceRepository';

interface DiagnosisPickerProps {
    selectedCodes: readonly string[];
    onSelect: (code: string) => void;
}

/** The content of a full-height Sheet. */
export function DiagnosisPicker({ selectedCodes, onSelect }: DiagnosisPickerProps): ReactNode {
    const { t } = useTranslation('billing');
    const [searchText, setSearchText] = useState('');
    const [rejectedText, setRejectedText] = useState<string | null>(null);
    const usedCodesQuery = useDataQuery(['usedDiagnosisCodes'], listUsedDiagnosisCodes);
    const suggestions = suggestDiagnoses(searchText, usedCodesQuery.data ?? []);

    function submitSearchText(): void {
        const code = parseDiagnosisCode(searchText);
        if (code !== null) {
            onSelect(code);
        } else if (searchText.trim() !== '') {
            setRejectedText(searchText);
        }
    }

    function describeSuggestion({ code, source }: DiagnosisSuggestion): string {
        const sourceText = source !== 'starter' && t(`diagnoses.sources.${source}`);
        return joinDetails([STARTER_DIAGNOSES[code], sourceText]);
    }

    return (
        <>
            <SheetSearchField
                label={t('diagnoses.search')}
                enterKeyHint="done"
                value={searchText}
                onChangeText={setSearchText}
                onSubmitEditing={submitSearchText}
            >
                {(suggestions.length === 0 || searchText === rejectedText) && (
                    <FieldError message={t('errors.diagnosisCode', { text: searchText.trim() })} />
                )}
            </SheetSearchField>
            <QueryView query={usedCodesQuery}>
                {() => (
                    <CardList
                        data={suggestions}
                        keyExtractor={({ code }) => code}
                        renderRow={(item) => {
                            const isSelected = selectedCodes.includes(item.code);
                            return (
                                <ListRow
                                    title={item.code}
                                    subtitle={describeSuggestion(item)}
                                    isSelected={isSelected}
                                    trailingIcon={isSelected ? 'checkmark' : 'add'}
                                    onPress={() => onSelect(item.code)}
                                />
                            );
                        }}
                    />
                )}
            </QueryView>
        </>
    );
}
