import { ChartPage } from './support/ChartPage';
import { createDentalChartFile } from './support/dentalChartFile';
import { expect, test as appTest } from './support/test';

const test = appTest.extend<{ chart: ChartPage }>({
    async chart({ app }, runTest) {
        const chart = new ChartPage(app);
        await app.openSamplePractice('deniedPermissions=camera');
        await chart.openOnNewNote('Maya Okafor');
        await app.pressButton('Reset zoom');
        await runTest(chart);
    },
});

test('acceptance 5: previous marks are faint, and are neither erased nor saved', async ({
    app,
    chart,
}) => {
    await expect(app.page.getByTestId('previous-marks')).toHaveCSS('opacity', '0.3');
    await chart.tapRegion('back', 'left-soleus');
    await app.pressControl('radio', 'Eraser');
    await chart.tapRegion('back', 'right-upper-trapezius');
    await expect(chart.getMarks('previous')).toHaveCount(4);
    await app.pressControl('switch', 'Last visit');
    await expect(chart.getMarks('previous')).toHaveCount(0);

    await app.pressButton('Back');
    await app.pressButton('Save draft');
    await app.pressButton(/, Draft,/);

    await expect(app.getControl('button', 'Body chart, 1 mark on the back')).toBeVisible();
});

test('zooming, panning and tapping a muscle composes its finding', async ({ app, chart }) => {
    const { x, y } = await chart.getCanvasCenter();
    const fittedTransform = await chart.getTransform();

    await chart.pinchOutward({ x, y: y - 100 });
    await expect(app.getControl('button', 'Reset zoom')).toBeEnabled();
    const zoomedTransform = await chart.getTransform();
    await chart.dragFingers(
        [
            { x: x - 30, y },
            { x: x + 10, y: y + 150 },
        ],
        [
            { x: x + 30, y },
            { x: x + 70, y: y + 150 },
        ],
    );

    expect(zoomedTransform.scale).toBeGreaterThan(1.5 * fittedTransform.scale);
    expect((await chart.getTransform()).y).toBeGreaterThan(zoomedTransform.y + 100);
    await expect(chart.getMarks()).toHaveCount(0);

    await chart.tapRegion('back', 'left-upper-trapezius');
    await app.pressButton('Back');
    await app.pressButton('Compose');

    await expect(app.getControl('textbox', 'Objective')).toHaveValue(
        'Trigger point: left upper trapezius.',
    );
});

test('the viewer’s right on the front view is the client’s left', async ({ app, chart }) => {
    await app.pressControl('radio', 'Front');
    const center = await chart.getCanvasCenter();
    const { y } = await chart.getRegionPoint('front', 'sternum');

    await app.page.touchscreen.tap(center.x + 14, y + 10);

    await expect(app.getText('Left pectoralis major')).toBeVisible();
    expect((await app.getText(/^Left$/).boundingBox())!.x).toBeGreaterThan(center.x);
});

test('a mark is renamed by dragging and by Change, and undo and redo revert each step', async ({
    app,
    chart,
}) => {
    await chart.tapRegion('back', 'left-soleus');

    await chart.dragFingers([
        await chart.getRegionPoint('back', 'left-soleus'),
        await chart.getRegionPoint('back', 'right-piriformis'),
    ]);
    await expect(app.getText('Right piriformis')).toBeVisible();
    await app.pressButton('Change region');
    await app.pressButton(/^Right gluteus maximus,/);

    await app.pressButton('Undo');
    await app.pressButton('Undo');
    await expect(app.getText('Left soleus')).toBeVisible();
    await app.pressButton('Redo');
    await app.pressButton('Redo');
    await expect(app.getText('Right gluteus maximus')).toBeVisible();
    await expect(chart.getMarks()).toHaveCount(1);
});

test('the pen draws with one finger, a pinch draws nothing, and the eraser removes a stroke', async ({
    app,
    chart,
}) => {
    const { x, y } = await chart.getCanvasCenter();
    await app.pressControl('radio', 'Pen');

    await chart.pinchOutward({ x, y });
    await chart.dragFingers([
        { x: x - 60, y },
        { x: x + 60, y },
    ]);
    await expect(chart.getMarks()).toHaveCount(1);

    await app.pressControl('radio', 'Eraser');
    await chart.dragFingers([
        { x, y: y - 50 },
        { x, y: y + 50 },
    ]);
    await expect(chart.getMarks()).toHaveCount(0);
});

test('a palm neither interrupts a stylus stroke nor zooms', async ({ app, chart }) => {
    const { x, y } = await chart.getCanvasCenter();
    await app.pressControl('radio', 'Pen');

    await chart.dispatchStylusEvent('mousePressed', { x, y });
    await chart.dispatchStylusEvent('mouseMoved', { x, y: y - 30 });
    await chart.dispatchTouchEvent('touchStart', [{ x: x + 60, y: y + 60 }]);
    await chart.dispatchTouchEvent('touchMove', [{ x: x + 90, y: y + 120 }]);
    await chart.dispatchStylusEvent('mouseMoved', { x, y: y - 100 });
    await chart.dispatchStylusEvent('mouseReleased', { x, y: y - 100 });
    await chart.dispatchTouchEvent('touchEnd', []);

    await expect(chart.getMarks()).toHaveCount(1);
    const { width, height } = (await chart.getMarks().boundingBox())!;
    expect(width).toBeLessThan(10);
    expect(height).toBeGreaterThan(95);
    await expect(app.getControl('button', 'Reset zoom')).toBeDisabled();
});

test('the region list and a typed label add findings without a canvas tap', async ({
    app,
    chart,
}) => {
    await chart.addMarkByName('left masseter');
    await chart.addMarkByName('right masseter');
    await app.pressControl('radio', 'Text label');
    await chart.addMarkByName('left patellar tendon');
    await app.fillField('Label', 'old graft');
    await app.pressControl('switch', 'Save for next time');
    await app.pressButton('Add label');
    await expect(app.getControl('radio', 'old graft')).toBeAttached();

    await app.pressButton('Back');
    await app.pressButton('Compose');

    await expect(app.getControl('textbox', 'Objective')).toHaveValue(
        'Trigger point: bilateral masseter.\nOld graft: left patellar tendon.',
    );
});

test('a custom image is marked, protected from deletion and named by Compose', async ({
    app,
    chart,
}) => {
    await app.pressControl('radio', 'Custom');
    await chart.pickImage(await createDentalChartFile(app.page));
    await app.fillField('Image name', 'Upper teeth');
    await app.pressButton('Save');
    await app.getControl('img', 'Upper teeth chart').tap();

    await app.pressButton('All images');
    await app.pressButton('Actions for Upper teeth');
    await app.pressButton('Delete');
    await expect(app.getText('A note has marks on this image')).toBeVisible();

    await app.pressButton('Back');
    await app.pressButton('Compose');
    await expect(app.getControl('textbox', 'Objective')).toHaveValue(
        'Trigger point: 1 site on “Upper teeth”.',
    );
});

test('an unreadable image and a denied camera are explained', async ({ app, chart }) => {
    await app.pressControl('radio', 'Custom');

    await chart.pickImage({
        name: 'chart.png',
        mimeType: 'image/png',
        buffer: Buffer.from('text'),
    });
    await expect(app.getText('couldn’t be read as a picture')).toBeVisible();

    await app.pressButton('Add image');
    await app.pressButton('Take a photo');
    await expect(app.getControl('button', 'Open Settings')).toBeVisible();
});
