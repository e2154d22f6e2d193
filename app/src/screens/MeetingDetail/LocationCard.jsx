import { isMeetingUpcoming } from '@crewdue/domain/calendar/agenda';
import { removeLinks } from '@crewdue/domain/locations/linkRemoval';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { IconDisc } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { DoubleBookingNotice } from '../../components/meetings/DoubleBookingNotice.jsx';
import { LocationActionButtons } from '../../components/meetings/LocationActionButtons.jsx';
import { shareLocation } from '../../components/meetings/locationCommands.js';
import { MovedNotice } from '../../components/meetings/MovedNotice.jsx';
import { SPACING } from '../../constants/layout.js';
import { LOCATION_KIND_ICONS } from '../../constants/meetingLabels.js';
import { useDoubleBooking } from '../../hooks/useDoubleBooking.js';
import { useMeetingLocation } from '../../hooks/useLocations.js';
import { copyText } from '../../utils/clipboard.js';

function DoubleBookingCheck({ meeting, onResolve }) {
    const { doubleBooking } = useDoubleBooking(meeting);
    return doubleBooking && <DoubleBookingNotice doubleBooking={doubleBooking} onResolve={onResolve} />;
}

export function LocationCard({ meeting, isOrganiser, now, onEdit }) {
    const { kind, fullText, actions } = useMeetingLocation(meeting);
    const isUpcoming = isMeetingUpcoming(meeting, now);
    if (fullText === '') {
        return <MovedNotice meeting={meeting} now={now} />;
    }
    return (
        <Card role="region" aria-label="Where">
            <View style={styles.summary}>
                <IconDisc name={LOCATION_KIND_ICONS[kind]} />
                <View style={styles.column}>
                    <AppText variant="caption" color="textSecondary">
                        Where
                    </AppText>
                    <AppText selectable variant="heading">
                        {removeLinks(fullText) || 'Online'}
                    </AppText>
                </View>
            </View>
            <MovedNotice meeting={meeting} now={now} />
            {isOrganiser && isUpcoming && <DoubleBookingCheck meeting={meeting} onResolve={onEdit} />}
            <LocationActionButtons actions={actions} isPrimary={isUpcoming} />
            <View style={styles.commands}>
                <AppButton
                    variant="text"
                    icon="copy"
                    label="Copy"
                    aria-label="Copy location"
                    onPress={() => copyText(fullText, 'Location')}
                    style={styles.column}
                />
                <AppButton
                    variant="text"
                    icon="share-2"
                    label="Share"
                    aria-label="Share location"
                    onPress={() => shareLocation(fullText)}
                    style={styles.column}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', gap: SPACING.md },
    column: { flex: 1 },
    commands: { flexDirection: 'row', marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
