import type { AppPage } from './support/AppPage';
import { expect, test } from './support/test';

async function startMeasure(app: AppPage, title: string) {
    await app.pressButton('Take a measure');
    await app.pressButton(new RegExp(`^${title},`));
}

async function saveAndRetest(app: AppPage, earlierValueText: string) {
    await app.pressButton('Save measure');
    await app.pressButton('Retest');
    await expect(app.getText(earlierValueText).first()).toBeVisible();
}

async function saveAndExpectTrend(app: AppPage, expected: { entry: string; plot: string }) {
    await app.pressButton('Save measure');
    await expect(app.getControl('button', `Jan 12, 2027, ${expected.entry}`)).toBeVisible();
    await expect(app.getControl('img', expected.plot)).toBeVisible();
    await app.pressButton('Back');
}

async function answerLefsItems(app: AppPage, answerCount: number, answer: number) {
    for (let itemNumber = 1; itemNumber <= answerCount; itemNumber += 1) {
        await app.pressControl('radio', new RegExp(`^${itemNumber}\\. .*, ${answer}$`));
    }
}

test('records and retests each of the five measures and shows its trend', async ({ app }) => {
    await app.openSamplePractice();
    await app.openClientFile('Priya Raman', 'Measures');

    await test.step('range of motion', async () => {
        await startMeasure(app, 'Range of motion');
        await app.pressControl('radio', 'Knee');
        await app.pressControl('checkbox', 'Extension');
        await app.pressControl('checkbox', 'Flexion');
        await app.pressButton('Add 2 movements');
        await app.fillField('Knee extension, active, left', '-10');
        await app.fillField('Knee flexion, active, left', '110');
        await saveAndRetest(app, 'Was −10°');
        await app.fillField('Knee extension, active, left', '-4');
        await saveAndExpectTrend(app, {
            entry: 'Left −4°, Vs previous +6°, Vs first +6°',
            plot: 'Degrees. Jan 12: Left −10°. Jan 12: Left −4°',
        });
    });

    await test.step('muscle test', async () => {
        await startMeasure(app, 'Muscle test');
        await app.fillField('Search or type a muscle', 'quads');
        await app.pressButton(/^Quadriceps/);
        await app.pressControl('radio', 'Quadriceps, left, 3');
        await app.pressControl('checkbox', 'Quadriceps, left, plus');
        await saveAndRetest(app, 'Was 3+');
        await app.pressControl('radio', 'Quadriceps, left, 4');
        await saveAndExpectTrend(app, {
            entry: 'Left 4, Vs previous up from 3+, Vs first up from 3+',
            plot: 'Grade, 0 to 5. Jan 12: Left 3+. Jan 12: Left 4',
        });
    });

    await test.step('PSFS', async () => {
        await startMeasure(app, 'PSFS');
        await app.fillField('Activity 1', 'Gardening');
        await app.tapSlider('Rating for activity 1', 0);
        await app.pressButton('Add activity');
        await app.fillField('Activity 2', 'Driving');
        await app.tapSlider('Rating for activity 2', 5);
        await saveAndRetest(app, 'Was 0');
        await app.tapSlider('Rating for activity 1', 4);
        await app.tapSlider('Rating for activity 2', 8);
        await saveAndExpectTrend(app, {
            entry: '6.0, Vs previous +3.5, Vs first +3.5',
            plot: 'Score, 0 to 10. Jan 12: 2.5. Jan 12: 6.0',
        });
    });

    await test.step('LEFS', async () => {
        await startMeasure(app, 'LEFS');
        await answerLefsItems(app, 20, 2);
        await saveAndRetest(app, 'Was 2');
        await answerLefsItems(app, 16, 3);
        await saveAndExpectTrend(app, {
            entry: '60, Vs previous +20, Vs first +20, Prorated from 16 of 20 items',
            plot: 'Score, 0 to 80. Jan 12: 40. Jan 12: 60',
        });
    });

    await test.step('PART grid', async () => {
        await startMeasure(app, 'PART grid');
        await app.pressControl('checkbox', 'Thoracic, Tissue or tone');
        await app.pressControl('checkbox', 'Thoracic, Pain');
        await app.pressControl('checkbox', 'T4');
        await app.fillField('Thoracic findings', 'Tender on the left');
        await saveAndRetest(app, 'Was P T · T4 · Tender on the left');
        await app.pressControl('checkbox', 'No findings in any region');
        await saveAndExpectTrend(app, {
            entry: '0, Vs previous −2, Vs first −2',
            plot: 'Boxes ticked. Jan 12: 2. Jan 12: 0',
        });
    });
});
