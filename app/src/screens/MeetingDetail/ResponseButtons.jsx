import { findMemberResponse } from '@crewdue/domain/calendar/agenda';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { AppText } from '../../components/AppText.jsx';
import { SPACING } from '../../constants/layout.js';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { reportWriteResult } from '../../utils/reportWriteResult.js';

const RESPONSE_BUTTONS = [
    { response: 'declined', label: 'Decline', icon: 'x', variant: 'secondary' },
    { response: 'accepted', label: 'Accept', icon: 'check', variant: 'primary' },
];

/** The current response replaces its own button, so a double tap cannot reach the opposite one. */
export function ResponseButtons({ meeting, member }) {
    const { enqueueMeetingResponse } = useWriteActions();
    const currentResponse = findMemberResponse(meeting, member);
    return (
        <View style={styles.row}>
            {RESPONSE_BUTTONS.map(({ response, variant, ...buttonProps }) => (
                <View key={response} aria-live="polite" style={styles.column}>
                    {response === currentResponse ? (
                        <AppText
                            variant="bodyStrong"
                            color={response === 'accepted' ? 'success' : 'danger'}
                            style={styles.status}
                        >
                            {`You ${response}`}
                        </AppText>
                    ) : (
                        <AppButton
                            {...buttonProps}
                            variant={currentResponse === 'pending' ? variant : 'secondary'}
                            onPress={() => reportWriteResult(enqueueMeetingResponse(meeting, response))}
                        />
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    column: { flex: 1 },
    status: { textAlign: 'center' },
});
