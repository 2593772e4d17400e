import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { ListRow } from '../../src/components/ui/ListRow';
import { RetryBanner } from '../../src/components/ui/RetryBanner';
import { RowGroup } from '../../src/components/ui/RowGroup';
import type { MeasureType } from '../../src/database/tables/measures';
import { MeasureResults } from '../../src/features/measures/components/MeasureResults';
import { MeasureTypeSheet } from '../../src/features/measures/components/MeasureTypeSheet';
import type { MeasureSnapshot } from '../../src/features/measures/measure';
import { listNoteMeasures } from '../../src/features/measures/measureRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import type { CalendarDate } from '../../src/utils/dates';
import { useStackNavigation } from '../navigation/stack';

interface DraftMeasuresProps {
    clientId: string;
    noteId: string;
    visitDate: CalendarDate;
    /** Stores the draft, which a measure refers to. It shows a failure and resolves to false. */
    ensureSaved: () => Promise<boolean>;
}

/** The measures of a draft and the control that adds one, as sibling cards. */
export function DraftMeasures({
    clientId,
    noteId,
    visitDate,
    ensureSaved,
}: DraftMeasuresProps): ReactNode {
    const { t } = useTranslation('measures');
    const navigation = useStackNavigation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const measuresQuery = useDataQuery(['noteMeasures', noteId], (context) =>
        listNoteMeasures(context, noteId),
    );

    async function openForm(type: MeasureType): Promise<void> {
        if (await ensureSaved()) {
            navigation.navigate('NewMeasure', { clientId, type, note: { id: noteId, visitDate } });
        }
    }

    return (
        <>
            {measuresQuery.isError && (
                <RetryBanner
                    message={t('note.loadFailed')}
                    onRetry={() => void measuresQuery.refetch()}
                />
            )}
            {measuresQuery.data?.map((measure) => (
                <Card
                    key={measure.id}
                    onPress={() =>
                        navigation.navigate('Measure', {
                            measureId: measure.id,
                            isOpenedFromNote: true,
                        })
                    }
                >
                    <MeasureResults measure={measure} showsRows={measure.type !== 'LEFS'} />
                </Card>
            ))}
            <RowGroup>
                <ListRow
                    icon="analytics-outline"
                    title={t('note.add')}
                    trailingIcon="add"
                    onPress={() => setIsSheetOpen(true)}
                />
            </RowGroup>
            {isSheetOpen && (
                <MeasureTypeSheet
                    clientId={clientId}
                    onSelect={(type) => void openForm(type)}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

function SignedMeasureCard({ measure }: { measure: MeasureSnapshot }): ReactNode {
    const { t } = useTranslation('measures');
    const [showsRows, setShowsRows] = useState(measure.type !== 'LEFS');
    return (
        <Card>
            <MeasureResults measure={measure} showsRows={showsRows} />
            {!showsRows && (
                <Button
                    variant="subtle"
                    isCompact
                    label={t('note.showAnswers')}
                    onPress={() => setShowsRows(true)}
                />
            )}
        </Card>
    );
}

/** The measures in a signed note's snapshot, as sibling cards. */
export function SignedMeasures({ measures }: { measures: readonly MeasureSnapshot[] }): ReactNode {
    return measures.map((measure) => <SignedMeasureCard key={measure.id} measure={measure} />);
}
