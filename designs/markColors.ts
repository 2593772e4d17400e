/** Stored with each mark, so the same in both themes. Each has 3:1 contrast on both chart fills. */
export const markColors = {
    orange: '#DE5410',
    red: '#E5484D',
    pink: '#D6479B',
    purple: '#9D5CE6',
    blue: '#3F78E8',
    cyan: '#0F8FB3',
    teal: '#12957F',
    green: '#479628',
    ochre: '#AD7C00',
    grey: '#737D86',
} as const;

export type MarkColorName = keyof typeof markColors;
