import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/ui/Chip';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { DateSheet } from '../../../../components/ui/DateSheet';
import { Column } from '../../../../components/ui/Flex';
import { useToast } from '../../../../components/ui/overlayContexts';
import { SectionLabel } from '../../../../components/ui/SectionLabel';
import { useToday } from '../../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import type { CalendarDate } from '../../../../utils/dates';
import { addVisit, findVisit, removeVisit, restoreVisit, type InvoiceForm } from '../invoiceForm';

interface VisitChipsProps {
    visitDates: readonly CalendarDate[];
    form: InvoiceForm;
    onChange: Dispatch<SetStateAction<InvoiceForm>>;
}

/** Selects the visits that the invoice covers. */
export function VisitChips({ visitDates, form, onChange }: VisitChipsProps): ReactNode {
    const { t } = useTranslation(['billing', 'common']);
    const formatter = useDateFormatter();
    const today = useToday();
    const showToast = useToast();
    const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
    const dates = new Set([...visitDates, ...form.visits.map((visit) => visit.date)]);

    function toggleVisit(date: CalendarDate): void {
        const visit = findVisit(form, date);
        onChange(visit ? removeVisit(form, visit) : addVisit(form, date));
        if (visit && visit.lines.length > 0) {
            showToast({
                message: t('editor.visitRemoved'),
                action: {
                    label: t('common:undo'),
                    onPress: () => onChange((currentForm) => restoreVisit(currentForm, visit)),
                },
            });
        }
    }

    return (
        <Column gap="xs">
            <SectionLabel text={t('editor.visitCount', { count: form.visits.length })} />
            <ChipGroup accessibilityLabel={t('editor.visits')} isScrollable>
                <Chip
                    icon="calendar-clear-outline"
                    label={t('editor.otherDate')}
                    onPress={() => setIsDateSheetOpen(true)}
                />
                {[...dates]
                    .sort()
                    .reverse()
                    .map((date) => (
                        <Chip
                            key={date}
                            role="checkbox"
                            label={formatter.formatCompactDate(date, today)}
                            isSelected={findVisit(form, date) !== undefined}
                            onPress={() => toggleVisit(date)}
                        />
                    ))}
            </ChipGroup>
            {isDateSheetOpen && (
                <DateSheet
                    title={t('editor.serviceDate')}
                    value={null}
                    onChange={(date) => onChange(addVisit(form, date))}
                    onClose={() => setIsDateSheetOpen(false)}
                />
            )}
        </Column>
    );
}
