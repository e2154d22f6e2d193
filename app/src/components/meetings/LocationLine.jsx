import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { LOCATION_ACTIONS, LOCATION_KIND_ICONS } from '../../constants/meetingLabels.js';
import { AppIcon } from '../AppIcon.jsx';
import { AppText } from '../AppText.jsx';

function listParts({ kind, physicalText, displayText, actions }) {
    if (actions.length === 0) {
        return [{ icon: LOCATION_KIND_ICONS[kind], text: displayText }];
    }
    const [{ type, label }] = actions;
    return [
        { icon: LOCATION_KIND_ICONS.physical, text: physicalText },
        { icon: LOCATION_ACTIONS[type].icon, text: label, isAction: true },
    ];
}

/** Summarises a parsed location: its room or text, then its first host or number, each after the icon of its kind. */
export function LocationLine({ parsedLocation, hidesAction = false }) {
    const parts = listParts(parsedLocation).filter((part) => part.text && !(hidesAction && part.isAction));
    return (
        <View style={styles.line}>
            {parts.map(({ icon, text }) => (
                <View key={icon} style={styles.part}>
                    <AppIcon name={icon} size={14} color="accent" style={styles.icon} />
                    <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
                        {text}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
    part: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
    icon: { marginTop: 2 },
    text: { flexShrink: 1 },
});
