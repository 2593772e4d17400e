import { expect, test } from '../support/test';

test('settings and lock', async ({ app }) => {
    await app.openSamplePractice();
    await app.pressControl('tab', 'Settings');
    await app.captureScreenshots('settings-populated');
    await app.pressButton('Profile');
    await app.pressButton(/^Profession,/);
    await app.captureScreenshots('settings-profile-choice');
    await app.pressButton('Close');
    for (const title of ['Profile', 'Theme', 'Privacy', 'Disclaimer', 'Licences', 'Lock']) {
        await app.returnToMainTabs();
        await app.pressButton(title);
        await app.captureScreenshots(`settings-${title.toLowerCase()}-populated`);
    }

    await app.pressButton('Lock now');
    await app.enterPasscode('11');
    await app.captureScreenshots('lock-entry');
    await app.enterPasscode('11');
    for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
        await expect(app.getText('Wrong passcode')).toBeVisible();
        await app.enterPasscode('1111');
    }
    await expect(app.getText('Too many tries')).toBeVisible();
    await app.captureScreenshots('lock-lockout');
});
