/** Suggestions, autofill and the clipboard could reveal text that another user typed. */
export const KIOSK_INPUT_PROPS = {
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    contextMenuHidden: true,
    importantForAutofill: 'no',
    textContentType: 'none',
} as const;
