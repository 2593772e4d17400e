import { fillField, pressButton, pressControl } from './userActions';

/** Completes first run up to the passcode step. */
export async function completeProfileSteps() {
    await pressButton('Set up my practice');
    await fillField('Practice name', 'Harbour Massage Studio');
    await fillField('Your name', 'Dana Whitfield');
    await pressButton('Continue');
    await pressControl('radio', 'Chiropractor');
    await pressButton('Continue');
    await pressControl('radio', 'DAP');
    await pressButton('Continue');
}
