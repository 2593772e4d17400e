import type { CDPSession } from '@playwright/test';

import { layout } from '../../designs/tokens';
import type { BodyView } from '../../src/database/tables/chart';
import { getArtwork } from '../../src/features/chart/artwork';
import type { Point } from '../../src/utils/geometry';
import type { AppPage } from './AppPage';
import { chooseFiles, type ChosenFiles } from './fileTransfer';
import { getCenter } from './geometry';

const GESTURE_STEP_COUNT = 10;

/** Drives the chart editor's canvas. Points are in page coordinates. */
export class ChartPage {
    private session?: CDPSession;

    constructor(private readonly app: AppPage) {}

    private async getSession() {
        this.session ??= await this.app.page.context().newCDPSession(this.app.page);
        return this.session;
    }

    /** On a tablet the chart is always beside the note. */
    private isFullScreen() {
        return this.app.page.viewportSize()!.width < layout.tabletBreakpoint;
    }

    /** The client must have a signed note with marks. */
    async openOnNewNote(clientName: string) {
        await this.app.openClientFile(clientName);
        await this.app.pressButton('New note');
        await this.openFromNote();
        await this.app.getControl('switch', 'Last visit').waitFor();
    }

    async openFromNote() {
        if (this.isFullScreen()) {
            await this.app.pressButton(/^Body chart/);
        }
    }

    async returnToNote() {
        if (this.isFullScreen()) {
            await this.app.pressButton('Back');
        }
    }

    async addMarkByName(regionName: string) {
        await this.app.pressButton('Mark by name');
        await this.app.fillField('Search muscles and joints', regionName);
        await this.app.pressButton(new RegExp(`^${regionName},`, 'i'));
    }

    async pickImage(file: ChosenFiles) {
        await this.app.pressButton('Add image');
        await chooseFiles(this.app, 'Choose from library', file);
    }

    getMarks(layer: 'current' | 'previous' = 'current') {
        return this.app.page.getByTestId(`${layer}-marks`).locator('path');
    }

    /** The transform from surface units to page coordinates. */
    getTransform() {
        return this.app.page.getByTestId('current-marks').evaluate((group: SVGGElement) => {
            const { a: scale, e: x, f: y } = group.getScreenCTM()!;
            return { scale, x, y };
        });
    }

    getCanvasCenter() {
        return getCenter(this.app.page.getByTestId('chart-canvas'));
    }

    /** `view` must be displayed. `regionId` is the side and the name: "left-upper-trapezius". */
    async getRegionPoint(view: BodyView, regionId: string) {
        const [anchorX, anchorY] = getArtwork(view).regions.find(
            ({ id }) => id === regionId,
        )!.anchor;
        const { scale, x, y } = await this.getTransform();
        return { x: x + anchorX * scale, y: y + anchorY * scale };
    }

    async tapRegion(view: BodyView, regionId: string) {
        const { x, y } = await this.getRegionPoint(view, regionId);
        await this.app.page.touchscreen.tap(x, y);
    }

    async dispatchTouchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
        const touchPoints = points.map((point, id) => ({ ...point, id }));
        await (await this.getSession()).send('Input.dispatchTouchEvent', { type, touchPoints });
    }

    async dispatchStylusEvent(type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', point: Point) {
        const stylus = { pointerType: 'pen', button: 'left', clickCount: 1 } as const;
        await (
            await this.getSession()
        ).send('Input.dispatchMouseEvent', { type, ...point, ...stylus });
    }

    /** Moves one finger along each of `paths` at the same time. */
    async dragFingers(...paths: [start: Point, end: Point][]) {
        for (let stepIndex = 0; stepIndex <= GESTURE_STEP_COUNT; stepIndex += 1) {
            const fraction = stepIndex / GESTURE_STEP_COUNT;
            await this.dispatchTouchEvent(
                stepIndex === 0 ? 'touchStart' : 'touchMove',
                paths.map(([start, end]) => ({
                    x: start.x + (end.x - start.x) * fraction,
                    y: start.y + (end.y - start.y) * fraction,
                })),
            );
        }
        await this.dispatchTouchEvent('touchEnd', []);
    }

    /** Zooms about 1.8 times: the recogniser ignores the first 45 px of the change in span. */
    async pinchOutward({ x, y }: Point) {
        await this.dragFingers(
            [
                { x: x - 25, y },
                { x: x - 90, y },
            ],
            [
                { x: x + 25, y },
                { x: x + 90, y },
            ],
        );
    }
}
