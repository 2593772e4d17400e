import type { AppPage } from './support/AppPage';
import { ChartPage } from './support/ChartPage';
import { completeFirstRun } from './support/firstRun';
import { scorePainAndSign } from './support/notes';
import { expect, test } from './support/test';

/** Counts the pointer presses that the page receives while `performSteps` runs. */
async function countTaps({ page }: AppPage, performSteps: () => Promise<void>) {
    const counter = await page.evaluateHandle(() => {
        const state = { tapCount: 0 };
        window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
        return state;
    });
    await performSteps();
    return counter.evaluate((state) => state.tapCount);
}

for (const [description, buttonName] of [
    ['the next visit', 'Copy last note'],
    ['a client without an appointment', 'Copy the last note of Amara Diallo'],
] as const) {
    test(`signs a note with both pain scores in 5 taps for ${description}`, async ({ app }) => {
        await app.openSamplePractice();

        const tapCount = await countTaps(app, async () => {
            await app.pressButton(buttonName);
            await scorePainAndSign(app, 5, 2);
        });

        expect(tapCount).toBe(5);
    });
}

test('signs a note with a new chart mark and Compose in 10 taps', async ({ app }) => {
    await app.openSamplePractice();

    const tapCount = await countTaps(app, async () => {
        await app.pressButton('Copy last note');
        await app.pressButton(/^Body chart/);
        await app.getControl('switch', 'Last visit').waitFor();
        await new ChartPage(app).tapRegion('back', 'left-infraspinatus');
        await app.pressButton('Back');
        await app.pressButton('Compose');
        await app.pressButton('Replace');
        await expect(app.getControl('textbox', 'Objective')).toHaveValue(/left infraspinatus/);
        await scorePainAndSign(app, 5, 2);
    });

    expect(tapCount).toBe(10);
});

test('signing marks the appointment done, offers to rebook and advances Today', async ({ app }) => {
    await app.openSamplePractice();
    await app.pressButton('Copy last note');
    await scorePainAndSign(app, 5, 2);

    await app.pressButton('Rebook Jan 26 for Maya Okafor');
    await expect(app.getControl('button', 'Next visit Jan 26')).toBeVisible();
    await app.pressButton('Done');

    await expect(app.getControl('button', /^Priya Raman, .* In 2 h/)).toBeVisible();
    await app.pressControl('tab', 'Schedule');
    await expect(app.getControl('button', 'Maya Okafor, 10:30 AM, Done')).toBeVisible();
});

test('a first note starts from a typed name and stays on Today as a draft', async ({ app }) => {
    await completeFirstRun(app);

    await app.pressButton('New note');
    await app.fillField('Search, or type a new name', 'Ana Ruiz');
    await app.pressButton(/as a new client$/);
    await app.fillField('Subjective', 'Stiff neck.');
    await app.pressButton('Back');
    await app.pressButton(/^Ana Ruiz, Draft saved/);

    await expect(app.getControl('textbox', 'Subjective')).toHaveValue('Stiff neck.');
});
