/**
 * A browser follows a tap with a synthetic click, which would land on the scrim of a sheet that
 * the tap has just opened, and close it. Buttons need that click; the chart's gestures do not.
 */
export function emulateNativeTouch(): void {
    document.addEventListener('touchend', (event) => {
        const target = event.target as Element;
        const isChartGesture =
            target.closest('[data-testid=chart-canvas]') !== null &&
            target.closest('button') === null;
        if (isChartGesture && event.cancelable) {
            event.preventDefault();
        }
    });
}
