import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { IconDisc } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { SPACING } from '../../constants/layout.js';
import { useColors } from '../../hooks/useTheme.js';

/** The whole row is the control, so the platform's switch inside it only displays `isOn`. */
export function ChannelSwitch({ label, description, icon, isOn, onChange }) {
    const colors = useColors();
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            accessibilityHint={description}
            onPress={() => onChange(!isOn)}
            style={styles.row}
        >
            <IconDisc name={icon} />
            <View style={styles.textBlock}>
                <AppText variant="bodyStrong">{label}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {description}
                </AppText>
            </View>
            <View aria-hidden inert style={styles.indicator}>
                <Switch value={isOn} color={colors.primary} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    textBlock: { flex: 1 },
    indicator: { pointerEvents: 'none' },
});
