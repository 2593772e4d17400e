/** Gives react-native-web's TextInput, which is a DOM element, the behaviour of the native one. */
export function emulateNativeTextInput(): void {
    Object.assign(HTMLTextAreaElement.prototype, {
        setSelection: HTMLTextAreaElement.prototype.setSelectionRange,
    });

    // Focusing an input in a sheet that is still sliding in must not scroll the sheet's container.
    for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
        prototype.focus = function focusInput(): void {
            const preventScroll = this.closest('[role=dialog]') !== null;
            HTMLElement.prototype.focus.call(this, { preventScroll });
        };
    }

    // Pressing a control does not blur a multiline input.
    document.addEventListener('mousedown', (event) => {
        const control = (event.target as Element).closest('button, [role=checkbox], [role=slider]');
        if (control !== null && document.activeElement instanceof HTMLTextAreaElement) {
            event.preventDefault();
        }
    });
}
