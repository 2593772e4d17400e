import type { AppPage } from './AppPage';

export const HISTORY_TITLE = 'Massage health history';
export const CONSENT_TITLE = 'Informed consent to massage';
export const ALLERGY_QUESTION = 'Any allergy to oils, nuts or latex?';

/** From the Send intake screen, hands over exactly `titles` and opens the first form. */
export async function startForms(app: AppPage, titles: string[]) {
    const options = app.getControl('group', 'Forms to fill in').getByRole('checkbox');
    await options.first().waitFor();
    for (const option of await options.all()) {
        await option.setChecked(titles.includes((await option.getAttribute('aria-label'))!));
    }
    await app.pressButton(/^Hand over/);
    await app.pressButton('Start');
}

export async function selectAnswer(app: AppPage, question: string, answer: string) {
    await app.getControl('radiogroup', question).getByRole('radio', { name: answer }).click();
}

/** Answers "Yes" to `question` and "No" to every other question. */
export async function fillHealthHistory(
    app: AppPage,
    { question = ALLERGY_QUESTION, details = 'Almonds and walnuts' } = {},
) {
    await app.getControl('radiogroup', question).waitFor();
    for (const option of await app.getControl('radio', 'No').all()) {
        await option.click();
    }
    await selectAnswer(app, question, 'Yes');
    await app.fillField(`Tell us a little more: ${question}`, details);
}

export async function acceptStatements(app: AppPage) {
    const checkboxes = app.getControl('checkbox', 'I understand and agree');
    await checkboxes.first().waitFor();
    for (const checkbox of await checkboxes.all()) {
        await checkbox.click();
    }
}

/** Uses touch events, which would scroll the page if the pad did not consume them. */
export async function drawSignature(app: AppPage) {
    const pad = app.getControl('img', 'Signature pad');
    await pad.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await pad.boundingBox())!;
    const session = await app.page.context().newCDPSession(app.page);
    for (let index = 0; index < 24; index += 1) {
        const point = {
            x: x + width * (0.15 + index * 0.028 + 0.04 * Math.cos(index)),
            y: y + height * (0.5 - (0.3 - index * 0.01) * Math.sin(index)),
        };
        const type = index === 0 ? 'touchStart' : 'touchMove';
        await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function exitKiosk(app: AppPage) {
    await app.pressButton('Practitioner unlock');
    await app.enterPasscode();
}
