import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ConfirmDialog } from '../components/ConfirmDialog.jsx';

/** Android's own dialog. It opens once per mount: opening it again would discard the user's selection. */
function AndroidPicker({ mode, value, onConfirm, onCancel }) {
    const handleValueChange = useEffectEvent((event, date) => onConfirm(date));
    const handleDismiss = useEffectEvent(() => onCancel());
    const [initialValue] = useState(value);

    useEffect(() => {
        DateTimePickerAndroid.open({
            mode,
            value: initialValue,
            onValueChange: handleValueChange,
            onDismiss: handleDismiss,
            onError: handleDismiss,
        });
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode, initialValue]);

    return null;
}

/** The iOS picker is a plain view that reports each change, so a dialog supplies Done and Cancel. */
function IosPicker({ mode, value, label, onConfirm, onCancel }) {
    const [selectedDate, setSelectedDate] = useState(value);
    return (
        <ConfirmDialog
            title={label}
            confirmLabel="Done"
            onConfirm={() => onConfirm(selectedDate)}
            onCancel={onCancel}
            style={styles.dialog}
        >
            <NativePicker
                accessibilityLabel={`Choose a ${mode}`}
                mode={mode}
                display={mode === 'date' ? 'inline' : 'spinner'}
                value={selectedDate}
                onValueChange={(event, date) => setSelectedDate(date)}
                style={styles.picker}
            />
        </ConfirmDialog>
    );
}

/** A modal picker for `mode` "date" or "time", open while mounted. */
export const DateTimePicker = Platform.select({ android: AndroidPicker, ios: IosPicker });

const styles = StyleSheet.create({
    // UIDatePicker does not shrink, so on the narrowest phones the dialog extends into the gutter.
    dialog: { minWidth: 320 },
    picker: { alignSelf: 'center' },
});
