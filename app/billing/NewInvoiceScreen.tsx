import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { FieldError } from '../../src/components/ui/FieldFrame';
import { Row } from '../../src/components/ui/Flex';
import { HelpText } from '../../src/components/ui/HelpText';
import { InputField } from '../../src/components/ui/InputField';
import { Screen } from '../../src/components/ui/Screen';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { SelectField } from '../../src/components/ui/SelectField';
import { INVOICE_KINDS, PLACES_OF_SERVICE } from '../../src/database/tables/billing';
import { PaymentFields } from '../../src/features/billing/components/PaymentFields';
import { DiagnosesEditor } from '../../src/features/billing/editor/components/DiagnosesEditor';
import { EditorTotal } from '../../src/features/billing/editor/components/EditorTotal';
import { VisitChips } from '../../src/features/billing/editor/components/VisitChips';
import { VisitEditor } from '../../src/features/billing/editor/components/VisitEditor';
import { setDiagnoses } from '../../src/features/billing/editor/invoiceForm';
import {
    loadInvoiceEditor,
    type InvoiceEditorData,
} from '../../src/features/billing/editor/loadInvoiceEditor';
import { useInvoiceEditor } from '../../src/features/billing/editor/useInvoiceEditor';
import { formatInvoiceTitle, formatPlaceOfService } from '../../src/features/billing/invoice';
import { formatClientName } from '../../src/features/clients/client';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';
import { MissingDetailBanners } from './MissingDetailBanners';

const PLACE_OF_SERVICE_OPTIONS = PLACES_OF_SERVICE.map((code) => ({
    value: code,
    label: formatPlaceOfService(code),
}));

function InvoiceEditor({ data }: { data: InvoiceEditorData }): ReactNode {
    const { t } = useTranslation('billing');
    const navigation = useStackNavigation();
    const { form, setForm, ...editor } = useInvoiceEditor(data, (invoiceId) =>
        navigation.replace('Invoice', { invoiceId }),
    );
    const name = formatClientName(data.client);
    const subtitle = data.sourceInvoice
        ? t('editor.subtitle', { name, title: formatInvoiceTitle(data.sourceInvoice) })
        : name;

    return (
        <Screen
            width="form"
            header={<StackHeader title={t('editor.title')} subtitle={subtitle} />}
            footer={
                <>
                    {editor.formError !== undefined && <FieldError message={editor.formError} />}
                    <Row gap="lg">
                        <EditorTotal totalCents={editor.totalCents} settings={data.settings} />
                        <Button
                            grows
                            label={t(`editor.issue.${form.kind}`)}
                            isLoading={editor.isIssuing}
                            onPress={editor.submitForm}
                        />
                    </Row>
                </>
            }
        >
            <SegmentedControl
                accessibilityLabel={t('editor.kind')}
                options={INVOICE_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
                value={form.kind}
                onChange={(kind) => setForm({ ...form, kind })}
            />
            <MissingDetailBanners client={data.client} kind={form.kind} />
            <VisitChips visitDates={data.visitDates} form={form} onChange={setForm} />
            {form.visits.map((visit) => (
                <VisitEditor
                    key={visit.date}
                    data={data}
                    form={form}
                    visit={visit}
                    onChange={setForm}
                />
            ))}
            <DiagnosesEditor
                kind={form.kind}
                icd10={form.icd10}
                onChange={(icd10) => setForm(setDiagnoses(form, icd10))}
            />
            <Card label={t('payment.title')} gap="md">
                <PaymentFields
                    value={form.payment}
                    defaultDate={editor.defaultPaymentDate}
                    amountError={editor.paymentError}
                    onChange={(payment) => setForm({ ...form, payment })}
                />
            </Card>
            <Card gap="md">
                {form.kind === 'superbill' && (
                    <SelectField
                        label={t('placeOfService')}
                        options={PLACE_OF_SERVICE_OPTIONS}
                        value={form.placeOfService}
                        onChange={(placeOfService) => setForm({ ...form, placeOfService })}
                    />
                )}
                <InputField
                    label={t('memo')}
                    hint={t('editor.memoHint')}
                    multiline
                    value={form.memo}
                    onChangeText={(memo) => setForm({ ...form, memo })}
                />
            </Card>
            <HelpText text={t('editor.help')} />
        </Screen>
    );
}

export function NewInvoiceScreen({ route }: StackScreenProps<'NewInvoice'>): ReactNode {
    const query = useDataQuery(['invoiceEditor', route.params], (context) =>
        loadInvoiceEditor(context, route.params),
    );
    return <QueryScreen query={query}>{(data) => <InvoiceEditor data={data} />}</QueryScreen>;
}
