export interface Clock {
    getCurrentDate(): Date;
    /** Unaffected by changes to the device clock. It may pause while the device sleeps. */
    getMonotonicMs(): number;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
    getState(): LifecycleState;
    /** Returns a function that removes `listener`. */
    addListener(listener: (state: LifecycleState) => void): () => void;
}

export interface AppWindow {
    hideSplashScreen(): void;
    /** The window's background is visible during a rotation. */
    setBackgroundColor(color: string): Promise<void>;
    /** Applies to native pickers, text menus and the share sheet. */
    setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
}

export interface DeviceLocale {
    languageTag: string;
    regionCode: string | null;
    currencyCode: string | null;
    uses24HourClock: boolean;
    /** 0 is Sunday. */
    firstWeekdayIndex: number;
}

export interface Haptics {
    playTick(): void;
    playSuccess(): void;
}

export interface SystemSettings {
    openAppSettings(): Promise<void>;
}

export interface AppInfo {
    version: string;
    buildNumber: string;
}

export interface CrashReporter {
    capture(error: unknown): void;
    /** Reporting is disabled until this is called with true. */
    setEnabled(isEnabled: boolean): void;
}
