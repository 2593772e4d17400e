import type { AppPage } from './AppPage';
import { expect } from './test';

async function setPainScore(app: AppPage, sliderName: string, score: number) {
    await app.tapSlider(sliderName, score);
    const slider = app.getControl('slider', sliderName);
    await expect(slider).toHaveAttribute('aria-valuenow', String(score));
}

export async function scorePainAndSign(app: AppPage, painBefore: number, painAfter: number) {
    await setPainScore(app, 'Pain before', painBefore);
    await setPainScore(app, 'Pain after', painAfter);
    await app.pressButton('Sign note');
    await app.pressButton('Sign and lock');
    await expect(app.getText('Signed and locked')).toBeVisible();
}
