import type { ReactNode } from 'react';

import { radii } from '../../designs/tokens';
import { useTheme } from '../../src/components/ui/useTheme';

const DEVICE_SIZES = {
    phone: { width: 390, height: 844 },
    tablet: { width: 1180, height: 820 },
};

export type DeviceName = keyof typeof DEVICE_SIZES;

interface DeviceFrameProps {
    url: string;
    device: DeviceName;
    maxWidth: number;
    maxHeight: number;
}

/** An iframe, so that the app measures a window of the device's size. */
export function DeviceFrame({ url, device, maxWidth, maxHeight }: DeviceFrameProps): ReactNode {
    const { colors } = useTheme();
    const { width, height } = DEVICE_SIZES[device];
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return (
        <div style={{ width: width * scale, height: height * scale, alignSelf: 'center' }}>
            <iframe
                title="Thenar"
                src={url}
                style={{
                    width,
                    height,
                    border: 0,
                    borderRadius: radii.lg,
                    boxShadow: `0 0 0 6px ${colors.fieldBorder}`,
                    transform: `scale(${scale})`,
                    transformOrigin: 'top left',
                }}
            />
        </div>
    );
}
