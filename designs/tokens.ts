export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { sm: 12, md: 18, lg: 24, full: 999 } as const;

export const layout = {
    gutter: spacing.lg,
    touchTarget: 48,
    buttonHeight: 54,
    compactControlHeight: 40,
    compactBreakpoint: 360,
    tabletBreakpoint: 768,
    formMaxWidth: 640,
    contentMaxWidth: 820,
    dateFieldMinWidth: 150,
    dialogMaxWidth: 400,
    listPaneWidth: 340,
    railWidth: 88,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const opacities = { disabled: 0.45, pressed: 0.8 } as const;
