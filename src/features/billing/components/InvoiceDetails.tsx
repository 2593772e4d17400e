import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { DetailRow } from '../../../components/ui/DetailRow';
import { Row } from '../../../components/ui/Flex';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Separator } from '../../../components/ui/Separator';
import { Typography } from '../../../components/ui/Typography';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import {
    calculateBalanceCents,
    formatPlaceOfService,
    getInvoiceStatus,
    groupLinesByVisit,
    type Invoice,
} from '../invoice';
import { formatTaxLabel } from '../invoiceTotals';
import { formatMoney } from '../money';
import { DiagnosisRow } from './DiagnosisRow';
import { InvoiceStatusLabel } from './InvoiceStatusLabel';
import { LineRow } from './LineRow';

function TotalCard({ invoice }: { invoice: Invoice }): ReactNode {
    const { t } = useTranslation('billing');
    const formatter = useDateFormatter();
    const { currencyCode, payment } = invoice;
    const { tax } = invoice.snapshot;
    const balanceCents = calculateBalanceCents(invoice);
    const amounts = [
        tax && { label: t('includesTax', { tax: formatTaxLabel(tax) }), cents: invoice.taxCents },
        payment && {
            label: t('invoice.payment', {
                date: formatter.formatDate(payment.date),
                method: t(`paymentMethods.${payment.method}`),
            }),
            cents: payment.amountCents,
        },
        balanceCents > 0 ? { label: t('invoice.balance'), cents: balanceCents } : null,
    ].filter((amount) => amount !== null);

    return (
        <Card
            label={t('total')}
            accessory={<InvoiceStatusLabel status={getInvoiceStatus(invoice)} />}
        >
            <Typography variant="number">
                {formatMoney(invoice.totalCents, currencyCode)}
            </Typography>
            {amounts.length > 0 && <Separator />}
            {amounts.map(({ label, cents }) => (
                <Row key={label} justify="space-between" gap="sm" wraps>
                    <Typography variant="caption" color="textSecondary">
                        {label}
                    </Typography>
                    <Typography variant="captionStrong">
                        {formatMoney(cents, currencyCode)}
                    </Typography>
                </Row>
            ))}
        </Card>
    );
}

/** An issued invoice, read-only. */
export function InvoiceDetails({ invoice }: { invoice: Invoice }): ReactNode {
    const { t } = useTranslation('billing');
    const formatter = useDateFormatter();
    const today = useToday();
    const { currencyCode, icd10, memo, placeOfService } = invoice;
    return (
        <>
            <TotalCard invoice={invoice} />
            {groupLinesByVisit(invoice.lines).map(({ date, lines }) => (
                <Card key={date} label={formatter.formatWeekdayDate(date, today)}>
                    {lines.map((line, index) => (
                        <Fragment key={index}>
                            {index > 0 && <Separator />}
                            <LineRow line={line} icd10={icd10} currencyCode={currencyCode} />
                        </Fragment>
                    ))}
                </Card>
            ))}
            {icd10.length > 0 && (
                <Card label={t('diagnoses.title')}>
                    {icd10.map((code, index) => (
                        <DiagnosisRow key={code} code={code} index={index} />
                    ))}
                </Card>
            )}
            <RowGroup>
                <DetailRow
                    label={t('invoice.issueDate')}
                    value={formatter.formatDate(invoice.issueDate)}
                />
                {placeOfService !== null && (
                    <DetailRow
                        label={t('placeOfService')}
                        value={formatPlaceOfService(placeOfService)}
                    />
                )}
                {memo !== '' && <DetailRow label={t('memo')} value={memo} />}
            </RowGroup>
        </>
    );
}
