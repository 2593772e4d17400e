import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const WINDOW_SIZES = {
    phone: { width: 390, height: 844 },
    tablet: { width: 1180, height: 820 },
};

export function setWindowSize(size: { width: number; height: number }) {
    act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}
