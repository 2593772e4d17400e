export const LINE_PROPS = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
} as const;
