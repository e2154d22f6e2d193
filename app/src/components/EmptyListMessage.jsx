import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { AppButton } from './AppButton.jsx';
import { IconDisc } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';

export function EmptyListMessage({ icon, tone, title, message, actionLabel, onAction }) {
    return (
        <Card style={styles.card}>
            <IconDisc name={icon} tone={tone} size={56} />
            <View style={styles.textBlock}>
                <AppText variant="heading" style={styles.text}>
                    {title}
                </AppText>
                {message && (
                    <AppText color="textSecondary" style={styles.text}>
                        {message}
                    </AppText>
                )}
            </View>
            {actionLabel && <AppButton variant="secondary" label={actionLabel} onPress={() => onAction()} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingVertical: SPACING.xl },
    textBlock: { alignSelf: 'stretch', gap: SPACING.xs },
    text: { textAlign: 'center' },
});
