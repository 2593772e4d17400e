import { completeFirstRun } from '../support/firstRun';
import { expect, test } from '../support/test';

test('today', async ({ app }) => {
    await app.openSamplePractice('unavailableServices=sms');
    await expect(app.getText('Next · in')).toBeVisible();
    await app.captureScreenshots('today-populated');
    await app.getText('Finish note').first().scrollIntoViewIfNeeded();
    await app.captureScreenshots('today-visits');
    await app.pressButton('Text Jonas Beck');
    await app.getControl('group', 'Recent clients').scrollIntoViewIfNeeded();
    await app.captureScreenshots('today-messaging-unavailable', { showsToast: true });
    await app.openSettingsPage('Schedule and reminders');
    await app.captureScreenshots('schedule-settings-populated');
    await app.returnToMainTabs();
    await app.openClientFile('Maya Okafor', 'Appointments');
    await app.captureScreenshots('client-appointments-populated');
});

test('today without the schedule', async ({ app }) => {
    await completeFirstRun(app);
    await expect(app.getText('Ready for your first note')).toBeVisible();
    await app.captureScreenshots('today-first-use');
    await app.pressControl('tab', 'Schedule');
    await app.captureScreenshots('schedule-empty');
    await app.pressButton('Add appointment');
    await app.fillField('Length in minutes', '0');
    await app.pressButton('Save appointment');
    await app.captureScreenshots('appointment-form-field-error');
    await app.pressButton('Client, Choose');
    await app.fillField('Search, or type a new name', 'Ruth Abara');
    await app.captureScreenshots('appointment-form-new-client');
});

test('schedule', async ({ app }) => {
    await app.openSamplePractice('deniedPermissions=notifications,calendar');
    await app.pressControl('tab', 'Schedule');
    await app.captureScreenshots('schedule-day');
    await app.pressButton(/^Priya Raman,/);
    await app.captureScreenshots('schedule-visit-sheet');
    await app.pressButton('Rebook');
    await app.captureScreenshots('schedule-rebook-interval');
    await app.pressButton('2 weeks');
    await app.captureScreenshots('schedule-rebooked', { showsToast: true });
    await app.pressButton('Undo');
    await app.pressButton(/^Maya Okafor,/);
    await app.pressButton('Add to calendar');
    await app.captureScreenshots('schedule-calendar-denied');
    await app.pressButton('Cancel');
    await app.pressControl('radio', 'Week');
    await app.captureScreenshots('schedule-week');
    await app.pressButton('Add appointment');
    await app.pressControl('switch', 'Repeat weekly');
    await app.fillField('Length in minutes', '120');
    await app.getText(/^Overlaps Priya Raman/).scrollIntoViewIfNeeded();
    await app.captureScreenshots('appointment-form-overlap');
    await app.pressButton(/^Date,/);
    await app.captureScreenshots('appointment-form-date');
    await app.pressButton('Close');
    await app.pressButton(/^Time,/);
    await app.captureScreenshots('appointment-form-time');
});
