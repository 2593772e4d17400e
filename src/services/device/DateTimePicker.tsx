import NativeDateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useTheme } from '../../components/ui/useTheme';
import type { DateTimePickerProps } from '../scheduleServices';
import { useServices } from '../ServicesContext';

const MINUTE_INTERVAL = 5;

function IosTimeSpinner({ title, value, onConfirm }: DateTimePickerProps): ReactNode {
    const { t } = useTranslation();
    const { mode } = useTheme();
    const [selectedValue, setSelectedValue] = useState(value);
    return (
        <>
            <NativeDateTimePicker
                accessibilityLabel={title}
                mode="time"
                display="spinner"
                minuteInterval={MINUTE_INTERVAL}
                themeVariant={mode}
                value={selectedValue}
                onValueChange={(_event, date) => setSelectedValue(date)}
                style={styles.spinner}
            />
            <Button label={t('done')} onPress={() => onConfirm(selectedValue)} />
        </>
    );
}

function IosTimeSheet(pickerProps: DateTimePickerProps): ReactNode {
    return (
        <Sheet title={pickerProps.title} onClose={pickerProps.onCancel} isContentDraggable={false}>
            <IosTimeSpinner {...pickerProps} />
        </Sheet>
    );
}

function AndroidTimeDialog({ value, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
    const { uses24HourClock } = useServices().locale;
    // The library's component would reopen the dialog on every render with new callbacks.
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: 'time',
            value,
            is24Hour: uses24HourClock,
            onValueChange: (_event, date) => onConfirm(date),
            onDismiss: onCancel,
        }),
    );
    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss('time');
    }, []);
    return null;
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidTimeDialog : IosTimeSheet;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
