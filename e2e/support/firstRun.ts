import type { AppPage } from './AppPage';

/** Completes first run on a new installation, with the sample passcode. */
export async function completeFirstRun(
    app: AppPage,
    { profession = 'Massage therapist', format = 'SOAP' } = {},
) {
    await app.openPreview('data=empty');
    await app.pressButton('Set up my practice');
    await app.fillField('Practice name', 'Harbour Clinic');
    await app.fillField('Your name', 'Dana Whitfield');
    await app.pressButton('Continue');
    await app.pressControl('radio', profession);
    await app.pressButton('Continue');
    await app.pressControl('radio', format);
    await app.pressButton('Continue');
    await app.enterPasscode();
    await app.pressButton('Continue');
    await app.enterPasscode();
    await app.pressButton('Continue');
    await app.pressButton('Not now');
    await app.pressButton('Agree and start');
}
