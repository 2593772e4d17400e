import { screen } from '@testing-library/react-native';

import { createClientContext } from '../../../test/factories/clients';
import { createSignedNote } from '../../../test/factories/notes';
import { renderUnlockedApp } from '../../../test/renderApp';
import { fillField, openClientFile, pressButton } from '../../../test/userActions';

async function openFileWithSignedNote() {
    const { context, client } = await createClientContext();
    await createSignedNote(context, client.id, {
        visitDate: '2027-01-05',
        sections: { subjective: 'Neck ache.', plan: 'Recheck rotation.' },
        painBefore: 7,
        painAfter: 4,
    });
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    return context;
}

it('acceptance 2: Copy last note gives a draft with the same sections and blank pain', async () => {
    await openFileWithSignedNote();

    await pressButton('New note');
    await pressButton('Copy last note');

    expect(screen.getByLabelText('Subjective')).toHaveDisplayValue('Neck ache.');
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Recheck rotation.');
    expect(screen.getByLabelText('Pain before')).toHaveAccessibilityValue({ text: 'Not set' });
    expect(screen.getByLabelText('Pain after')).toHaveAccessibilityValue({ text: 'Not set' });
});

it('acceptance 3: a signed note is read-only and an addendum shows the current date and time', async () => {
    const { services } = await openFileWithSignedNote();
    await pressButton(/^Tuesday, Jan 5, Signed/);
    await screen.findByText('Recheck rotation.');
    expect(screen.queryByDisplayValue('Recheck rotation.')).toBeNull();
    services.clock.setCurrentDate(new Date(2027, 0, 12, 16, 45));

    await pressButton('Add addendum');
    await fillField('Addendum', 'Client phoned.');
    await pressButton('Save addendum');

    expect(await screen.findByText('Client phoned.')).toBeOnTheScreen();
    expect(screen.getByText(/Jan 12, 2027, 16:45/)).toBeOnTheScreen();
});
