import { fireEvent, screen } from '@testing-library/react-native';

import { listInvoicesInRange } from '../../../src/features/billing/invoiceRepository';
import { createClientContext } from '../../../test/factories/clients';
import { renderUnlockedApp } from '../../../test/renderApp';
import { fillField, openClientFile, pressButton, pressControl } from '../../../test/userActions';

async function submitDiagnosis(text: string) {
    await fillField('ICD-10 code or words', text);
    fireEvent(screen.getByLabelText('ICD-10 code or words'), 'submitEditing');
}

it('acceptance 8: a superbill with 97140 × 2 at 60.00 totals 120.00 and rejects ICD-10 "ZZ"', async () => {
    const { context, client } = await createClientContext();
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor', 'Billing');
    await pressButton('New invoice');
    await pressControl('radio', 'Superbill');

    await pressButton(/^Add service/);
    await fillField('CPT code', '97140');
    await fillField('Units', '2');
    await fillField('Fee per unit', '60.00');
    await pressButton('Add to invoice');
    expect(await screen.findByLabelText('Total, $120.00')).toBeOnTheScreen();

    await pressButton('Add diagnosis');
    await submitDiagnosis('ZZ');
    expect(screen.getByText(/“ZZ” isn’t an ICD-10 code/)).toBeOnTheScreen();

    await submitDiagnosis('m542');
    await pressButton('Issue superbill');
    await screen.findByRole('heading', { name: 'Superbill 0001' });
    expect(await listInvoicesInRange(context, client.id)).toMatchObject([
        { totalCents: 12000, icd10: ['M54.2'], lines: [{ diagnosisCodes: ['M54.2'] }] },
    ]);
});
