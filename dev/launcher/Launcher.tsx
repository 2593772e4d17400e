import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { darkTheme } from '../../designs/darkTheme';
import { lightTheme } from '../../designs/lightTheme';
import { layout, spacing } from '../../designs/tokens';
import { Button } from '../../src/components/ui/Button';
import { DesignProvider } from '../../src/components/ui/DesignProvider';
import { Row } from '../../src/components/ui/Flex';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { OptionList } from '../../src/components/ui/OptionList';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { DATASET_NAMES, type DatasetName } from '../previewOptions';
import { SAMPLE_PASSCODE } from '../sample-practice/sampleCredentials';
import { clearBrowserStorage } from '../services/browserStorage';
import { DeviceFrame, type DeviceName } from './DeviceFrame';

const SIDEBAR_WIDTH = 360;

const DATASET_OPTIONS = [
    {
        value: 'sample',
        icon: 'people-outline',
        label: 'Sample practice',
        description: `Twelve clients with months of visits. Passcode ${SAMPLE_PASSCODE}.`,
    },
    {
        value: 'empty',
        icon: 'sparkles-outline',
        label: 'Fresh install',
        description: 'Starts at first run.',
    },
    {
        value: 'large',
        icon: 'library-outline',
        label: 'Ten years of records',
        description: `20,000 notes; slow to create the first time. Passcode ${SAMPLE_PASSCODE}.`,
    },
] as const;

const DEVICE_OPTIONS = [
    { value: 'phone', label: 'Phone' },
    { value: 'tablet', label: 'Tablet' },
] as const;

export function Launcher(): ReactNode {
    const colorScheme = useColorScheme();
    const { width, height } = useWindowDimensions();
    const [dataset, setDataset] = useState<DatasetName>();
    const [device, setDevice] = useState<DeviceName>('phone');
    const isWide = width >= layout.tabletBreakpoint;

    function openDataset(name: DatasetName): void {
        if (isWide) {
            setDataset(name);
        } else {
            window.location.assign(`?data=${name}`);
        }
    }

    async function resetDatasets(): Promise<void> {
        setDataset(undefined);
        await Promise.all(DATASET_NAMES.map(clearBrowserStorage));
    }

    return (
        <DesignProvider theme={colorScheme === 'dark' ? darkTheme : lightTheme}>
            <Row flex={1} justify="center" align="stretch">
                <ScrollView style={styles.sidebar} contentContainerStyle={styles.controls}>
                    <LargeHeader
                        label="Browser preview"
                        title="Thenar"
                        emphasis="notes"
                        description="Data stays in this browser, unencrypted. Enter no real records."
                    />
                    <OptionList
                        accessibilityLabel="Data"
                        options={DATASET_OPTIONS}
                        value={dataset}
                        onChange={openDataset}
                    />
                    {isWide && (
                        <SegmentedControl
                            accessibilityLabel="Device"
                            options={DEVICE_OPTIONS}
                            value={device}
                            onChange={setDevice}
                        />
                    )}
                    <Button
                        variant="link"
                        label="Reset preview data"
                        onPress={() => void resetDatasets()}
                    />
                </ScrollView>
                {dataset && (
                    <DeviceFrame
                        url={`?data=${dataset}`}
                        device={device}
                        maxWidth={width - SIDEBAR_WIDTH - spacing.xxl}
                        maxHeight={height - spacing.xxl}
                    />
                )}
            </Row>
        </DesignProvider>
    );
}

const styles = StyleSheet.create({
    sidebar: { maxWidth: SIDEBAR_WIDTH },
    controls: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
});
