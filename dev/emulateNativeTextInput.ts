/** Gives react-native-web's TextInput, which is a DOM element, two behaviours of the native one. */
export function emulateNativeTextInput(): void {
    Object.assign(HTMLTextAreaElement.prototype, {
        setSelection: HTMLTextAreaElement.prototype.setSelectionRange,
    });

    // Pressing a control does not blur a multiline input.
    document.addEventListener('mousedown', (event) => {
        const control = (event.target as Element).closest('button, [role=checkbox], [role=slider]');
        if (control !== null && document.activeElement instanceof HTMLTextAreaElement) {
            event.preventDefault();
        }
    });
}
