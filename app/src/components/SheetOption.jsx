import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { IconDisc } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

/** One action in a sheet. */
export function SheetOption({ label, description, icon, tone, onPress }) {
    return (
        <Touchable aria-label={label} accessibilityHint={description} onPress={onPress} style={styles.option}>
            <IconDisc name={icon} tone={tone} />
            <View style={styles.textBlock}>
                <AppText variant="bodyStrong">{label}</AppText>
                {description && (
                    <AppText variant="caption" color="textSecondary">
                        {description}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48 },
    textBlock: { flex: 1 },
});
