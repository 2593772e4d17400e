import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { DateSheet } from '../../../../components/ui/DateSheet';
import { FieldError } from '../../../../components/ui/FieldFrame';
import { Row } from '../../../../components/ui/Flex';
import { Separator } from '../../../../components/ui/Separator';
import { Sheet } from '../../../../components/ui/Sheet';
import { useToday } from '../../../../hooks/useCurrentTime';
import { useDataMutation } from '../../../../hooks/useDataMutation';
import { useDateFormatter } from '../../../../hooks/useDateFormatter';
import { saveBillingService, type BillingServiceDetails } from '../../billingServiceRepository';
import { LineRow } from '../../components/LineRow';
import type { InvoiceVisit, VisitLine } from '../../invoice';
import { findLineError } from '../../invoiceValidation';
import {
    addLine,
    getDefaultPointers,
    moveVisit,
    replaceLine,
    type InvoiceForm,
} from '../invoiceForm';
import type { InvoiceEditorData } from '../loadInvoiceEditor';
import { BilledVisitBanner } from './BilledVisitBanner';
import { LineForm } from './LineForm';
import { SavedServiceChips } from './SavedServiceChips';

interface VisitEditorProps {
    data: InvoiceEditorData;
    form: InvoiceForm;
    visit: InvoiceVisit;
    onChange: (form: InvoiceForm) => void;
}

/** The lines of one service date. */
export function VisitEditor({ data, form, visit, onChange }: VisitEditorProps): ReactNode {
    const { t } = useTranslation('billing');
    const { date, lines } = visit;
    const dateText = useDateFormatter().formatWeekdayDate(date, useToday());
    const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
    // The index of a new line is `lines.length`.
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const serviceMutation = useDataMutation(saveBillingService, {
        errorMessage: t('services.saveFailed'),
    });

    function applyLine(lineIndex: number, line: VisitLine | null): void {
        setEditedIndex(null);
        onChange(
            line !== null && lineIndex === lines.length
                ? addLine(form, date, line)
                : replaceLine(form, { date, lineIndex }, line),
        );
    }

    function addSavedService(service: BillingServiceDetails): void {
        const diagnosisCodes = getDefaultPointers(form.icd10);
        onChange(addLine(form, date, { ...service, units: 1, modifiers: [], diagnosisCodes }));
    }

    return (
        <Card label={dateText}>
            <BilledVisitBanner
                invoices={data.billedDates.filter((billed) => billed.date === date)}
                newKind={form.kind}
            />
            {lines.map((line, index) => {
                const errorMessage = findLineError(line, form);
                return (
                    <Fragment key={index}>
                        {index > 0 && <Separator />}
                        <LineRow
                            line={line}
                            icd10={form.icd10}
                            currencyCode={data.settings.currencyCode}
                            onPress={() => setEditedIndex(index)}
                        />
                        {errorMessage !== null && <FieldError message={errorMessage} />}
                    </Fragment>
                );
            })}
            {lines.length === 0 && (
                <SavedServiceChips services={data.savedServices} onSelect={addSavedService} />
            )}
            <Row gap="sm" justify="space-between" wraps>
                <Button
                    variant={lines.length + data.savedServices.length === 0 ? 'accent' : 'subtle'}
                    isCompact
                    icon="add"
                    label={t('editor.addService')}
                    accessibilityLabel={`${t('editor.addService')}, ${dateText}`}
                    onPress={() => setEditedIndex(lines.length)}
                />
                <Button
                    variant="link"
                    isCompact
                    label={t('editor.changeDate')}
                    accessibilityLabel={`${t('editor.changeDate')}, ${dateText}`}
                    onPress={() => setIsDateSheetOpen(true)}
                />
            </Row>
            {isDateSheetOpen && (
                <DateSheet
                    title={t('editor.serviceDate')}
                    value={date}
                    onChange={(newDate) => onChange(moveVisit(form, visit, newDate))}
                    onClose={() => setIsDateSheetOpen(false)}
                />
            )}
            {editedIndex !== null && (
                <Sheet title={dateText} onClose={() => setEditedIndex(null)}>
                    <LineForm
                        invoice={form}
                        currencyCode={data.settings.currencyCode}
                        line={lines[editedIndex]}
                        savedServices={data.savedServices}
                        onRemove={() => applyLine(editedIndex, null)}
                        onSubmit={(line, { savesService }) => {
                            applyLine(editedIndex, line);
                            if (savesService) {
                                serviceMutation.mutate(line);
                            }
                        }}
                    />
                </Sheet>
            )}
        </Card>
    );
}
