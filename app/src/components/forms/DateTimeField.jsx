import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useNow } from '../../hooks/useNow.js';
import { usePlatformModules } from '../../hooks/usePlatformModules.js';
import { combineDayAndTime } from '../../utils/combineDayAndTime.js';
import { formatCalendarDay, formatClockTime } from '../../utils/dateFormats.js';
import { IconButton } from '../IconButton.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { SelectButton } from './SelectButton.jsx';

/**
 * A date button and a time button bound to the ISO timestamp `name` of a react-hook-form `control`.
 *
 * @param props.getSuggestedDate Makes the field optional; returns the Date at which an empty field's picker opens.
 * @param props.hasPastWarning Whether a value before now gets a warning.
 * @param props.onChanged `(value, previousValue)`, called after the member picks a value.
 */
export function DateTimeField({ control, name, label, getSuggestedDate, hasPastWarning = true, onChanged, children }) {
    const { DateTimePicker } = usePlatformModules();
    const {
        field: { value, onChange },
        fieldState: { error, invalid },
    } = useController({ control, name });
    const now = useNow();
    const [picker, setPicker] = useState(null);
    const isOptional = Boolean(getSuggestedDate);

    function openPicker(mode) {
        setPicker({ mode, date: value ? new Date(value) : getSuggestedDate() });
    }

    function confirmPicker(pickedDate) {
        const date =
            picker.mode === 'date'
                ? combineDayAndTime(pickedDate, picker.date)
                : combineDayAndTime(picker.date, pickedDate);
        setPicker(null);
        onChange(date.toISOString());
        onChanged?.(date.toISOString(), value);
    }

    return (
        <FieldFrame
            label={label}
            isOptional={isOptional}
            error={error?.message}
            warning={hasPastWarning && value && new Date(value) < now ? 'This time is in the past' : null}
        >
            <View style={styles.row}>
                <SelectButton
                    label={`${label} date`}
                    icon="calendar"
                    value={value && formatCalendarDay(value, now)}
                    placeholder="Not set"
                    hasChevron={false}
                    isInvalid={invalid}
                    onPress={() => openPicker('date')}
                    style={styles.dateButton}
                />
                {value && (
                    <SelectButton
                        label={`${label} time`}
                        value={formatClockTime(value)}
                        hasChevron={false}
                        isInvalid={invalid}
                        onPress={() => openPicker('time')}
                        style={styles.timeButton}
                    />
                )}
                {value && isOptional && (
                    <IconButton
                        icon="x"
                        label={`Clear ${label.toLowerCase()}`}
                        color="textSecondary"
                        onPress={() => onChange(null)}
                        style={styles.clearButton}
                    />
                )}
            </View>
            {children}
            {picker && (
                <DateTimePicker
                    mode={picker.mode}
                    value={picker.date}
                    label={`${label} ${picker.mode}`}
                    onConfirm={confirmPicker}
                    onCancel={() => setPicker(null)}
                />
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    dateButton: { flex: 1 },
    timeButton: { minWidth: 70 },
    clearButton: { marginHorizontal: -SPACING.sm },
});
