import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DoubleBookingNotice } from '../../components/meetings/DoubleBookingNotice.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { useDoubleBooking } from '../../hooks/useDoubleBooking.js';

const STATUS_NOTICES = {
    free: { icon: 'check', message: 'No other meeting here then' },
    offline: { icon: 'wifi-off', message: 'Could not check for double booking while offline' },
    error: { icon: 'alert-circle', message: 'Could not check for double booking' },
};

function useFormDoubleBooking(control, meetingId) {
    const [location, startAt, endAt] = useWatch({ control, name: ['location', 'start_at', 'end_at'] });
    return useDoubleBooking({ id: meetingId, location, start_at: startAt, end_at: endAt });
}

export function BookingStatus({ control, meetingId, isTyping, onResolve }) {
    const { status, doubleBooking } = useFormDoubleBooking(control, meetingId);
    if (doubleBooking) {
        return <DoubleBookingNotice doubleBooking={doubleBooking} onResolve={onResolve} />;
    }
    // A half-typed name is always free.
    const noticeProps = isTyping && status === 'free' ? null : STATUS_NOTICES[status];
    return noticeProps && <Notice tone="muted" {...noticeProps} />;
}

/** Repeats the warning above Save, because the location field can be scrolled out of view when a time changes. */
export function BookingFooterWarning({ control, meetingId, onPress }) {
    const { doubleBooking } = useFormDoubleBooking(control, meetingId);
    return (
        doubleBooking && (
            <Touchable onPress={onPress} style={styles.target}>
                <Notice tone="warning" message="Location taken. You can still save." />
            </Touchable>
        )
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center' },
});
