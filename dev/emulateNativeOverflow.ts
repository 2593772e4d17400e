/**
 * A browser scrolls even an `overflow: hidden` view to reveal a focused field, which would displace
 * a sheet that is still opening. A native view never scrolls.
 */
export function emulateNativeOverflow(): void {
    document.addEventListener(
        'scroll',
        ({ target }) => {
            if (
                target instanceof HTMLDivElement &&
                getComputedStyle(target).overflow === 'hidden'
            ) {
                target.scrollTop = 0;
            }
        },
        { capture: true },
    );
}
