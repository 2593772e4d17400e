export interface Biometrics {
    /** True if a strong biometric is enrolled. */
    isAvailable(): Promise<boolean>;
    /** Resolves to false on mismatch, cancellation and error. */
    authenticateUser(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}

export interface ScreenPrivacy {
    /** Hides the app's content from the app switcher. Call it on every activation. */
    enableProtection(): Promise<void>;
}
