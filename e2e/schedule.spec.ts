import type { AppPage } from './support/AppPage';
import { completeFirstRun } from './support/firstRun';
import { expect, test } from './support/test';

async function openSchedule(app: AppPage, extraQuery = '') {
    await app.openSamplePractice(extraQuery);
    await app.pressControl('tab', 'Schedule');
}

async function selectTime(app: AppPage, time: string) {
    await app.pressButton(/^Time,/);
    await app.page.locator('input[type=time]').fill(time);
    await app.pressButton('Done');
}

test('acceptance 11: a client 15 days past a visit, with an interval of 14, is due', async ({
    app,
}) => {
    await completeFirstRun(app);
    await app.pressButton(/^Add a client/);
    await app.fillField('First name', 'Elena');
    await app.fillField('Rebook interval in days', '14');
    await app.pressButton('Save client');
    await app.pressControl('tab', 'Appointments');
    await app.pressButton('Add appointment');
    await app.pressButton(/^Date,/);
    await app.pressButton('Previous month');
    await app.pressControl('radio', 'Monday, December 28');
    await app.pressButton('Save appointment');
    await app.pressButton(/^Monday, Dec 28, 2026,/);
    await app.pressControl('radio', 'Done');
    await app.returnToMainTabs();

    await expect(app.getControl('group', 'Due for visit · 1')).toBeVisible();
    await expect(app.getControl('button', 'Elena, Due yesterday')).toBeVisible();

    await app.pressButton('Book Elena');
    await app.pressButton('Save appointment');

    await expect(app.getText(/^Next · in/)).toBeVisible();
    await expect(app.getControl('group', /^Due for visit/)).toBeHidden();
});

test('acceptance 12: with notifications denied, an appointment saves and a banner shows', async ({
    app,
}) => {
    await openSchedule(app, 'deniedPermissions=notifications');

    await app.pressButton('Add appointment');
    await app.pressButton('Client, Choose');
    await app.pressButton(/^Elena Castro,/);
    await selectTime(app, '16:00');
    await app.pressButton('Save appointment');

    await expect(app.getControl('button', 'Elena Castro, 4:00 PM, Booked')).toBeVisible();
    await expect(app.getText('Reminders are turned off.').last()).toBeVisible();
    await expect(app.getControl('button', 'Open Settings')).toBeVisible();
});

test('rebooks in one tap and undoes it', async ({ app }) => {
    await openSchedule(app);
    const rebookButton = app.getControl('button', 'Rebook Jan 26 for Tom Lindqvist');

    await rebookButton.click();
    await expect(app.getText('Booked for Tuesday, Jan 26 at 9:00 AM')).toBeVisible();
    await expect(rebookButton).toBeHidden();

    await app.pressButton('Undo');
    await expect(rebookButton).toBeVisible();
});

test('books a weekly series despite an overlap', async ({ app }) => {
    await app.openSamplePractice();
    await app.pressButton('Book Jonas Beck');
    await selectTime(app, '13:45');
    await app.pressControl('switch', 'Repeat weekly');
    await expect(app.getText(/^Overlaps Priya Raman/)).toBeVisible();
    await app.pressButton('Save appointment');

    await app.pressControl('tab', 'Schedule');
    await app.pressButton('Go to a date');
    await app.pressButton('Next month');
    await app.pressControl('radio', 'Tuesday, February 2');

    await expect(app.getControl('button', 'Jonas Beck, 1:45 PM, Booked')).toBeVisible();
    await app.pressButton('Next week');
    await expect(app.getText('Nothing booked this day')).toBeVisible();
});

test('exports, moves, cancels and deletes an appointment', async ({ app }) => {
    await openSchedule(app);
    await app.pressButton(/^Priya Raman,/);
    await app.pressButton('Add to calendar');
    await expect(app.getText('Added to your calendar')).toBeVisible();

    await app.pressButton(/^Priya Raman,/);
    await app.pressButton('Edit or move');
    await app.pressButton(/^Date,/);
    await app.pressControl('radio', 'Saturday, January 16');
    await app.pressButton('Save appointment');

    await app.pressControl('radio', 'Saturday, January 16, 1 visit');
    await app.pressButton('Priya Raman, 1:15 PM, Booked');
    await expect(app.getControl('button', 'Update in calendar')).toBeVisible();
    await app.pressControl('radio', 'Cancelled');

    await app.pressButton('Priya Raman, 1:15 PM, Cancelled');
    await app.pressButton('Delete appointment');
    await app.pressButton('Delete');
    await expect(app.getText('Nothing booked this day')).toBeVisible();
});

test('changes the week with a swipe on the week strip', async ({ app }) => {
    await openSchedule(app);
    const { y, height } = (await app.getControl('radiogroup', 'Days of the week').boundingBox())!;

    await app.page.mouse.move(300, y + height / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(100, y + height / 2, { steps: 10 });
    await app.page.mouse.up();

    await expect(app.getControl('radio', 'Tuesday, January 19, no visits')).toBeChecked();
});

test('composes the rebooking text from the edited template', async ({ app }) => {
    await app.openSamplePractice();
    await app.openSettingsPage('Schedule and reminders');
    await app.fillField('Message', 'Time for a visit, {name}? {practice}');
    await app.pressButton('Save message');
    await expect(app.getText('Rebooking text saved')).toBeVisible();
    await app.returnToMainTabs();
    await app.pressControl('tab', 'Today');
    const composerMessage = app.page.waitForEvent('dialog').then(async (dialog) => {
        await dialog.accept();
        return dialog.message();
    });

    await app.pressButton('Text Jonas Beck');

    expect(await composerMessage).toContain('Time for a visit, Jonas? Harbour Massage Studio');
});

test('explains that the device cannot send a text', async ({ app }) => {
    await app.openSamplePractice('unavailableServices=sms');

    await app.pressButton('Text Jonas Beck');

    await expect(app.getText('Messaging is not available on this device')).toBeVisible();
});
