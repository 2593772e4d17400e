/** Suggestions, autofill and the clipboard could reveal what the practitioner or another client typed. */
export const KIOSK_INPUT_PROPS = {
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    contextMenuHidden: true,
    importantForAutofill: 'no',
    textContentType: 'none',
} as const;
