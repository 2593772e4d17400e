export const SAMPLE_PASSCODE = '2580';
