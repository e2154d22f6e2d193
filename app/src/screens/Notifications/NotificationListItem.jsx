import { View } from 'react-native';
import { IconDisc } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { RADII, SPACING } from '../../constants/layout.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { formatAge } from '../../utils/dateFormats.js';

const ICONS_BY_KIND = {
    task_assigned: { name: 'user-plus', tone: 'info' },
    task_changed: { name: 'edit-3', tone: 'info' },
    task_commented: { name: 'message-circle', tone: 'info' },
    task_completed: { name: 'check', tone: 'success' },
    task_reminder: { name: 'clock', tone: 'warning' },
    task_overdue: { name: 'alert-circle', tone: 'error' },
    meeting_invite: { name: 'calendar', tone: 'info' },
    meeting_changed: { name: 'calendar', tone: 'warning' },
    meeting_reminder: { name: 'clock', tone: 'warning' },
};

export function NotificationListItem({ notification, now, onPress }) {
    const styles = useStyles();
    const { kind, title, body, read, created_at } = notification;
    const age = formatAge(created_at, now);
    return (
        <Touchable
            aria-label={`${read ? '' : 'Unread: '}${title}, ${body}, ${age}`}
            onPress={() => onPress(notification)}
        >
            <Card style={styles.card}>
                {!read && <View style={styles.stripe} />}
                {/* A newer server may send a kind that this version has no icon for. */}
                <IconDisc name="bell" {...ICONS_BY_KIND[kind]} />
                <View style={styles.textBlock}>
                    <AppText variant={read ? 'body' : 'bodyStrong'} numberOfLines={2}>
                        {title}
                    </AppText>
                    <AppText color="textSecondary" numberOfLines={kind === 'task_commented' ? 3 : undefined}>
                        {body}
                    </AppText>
                    <View style={styles.footer}>
                        <AppText variant="caption" color="textSecondary">
                            {age}
                        </AppText>
                        {!read && <View style={styles.dot} />}
                    </View>
                </View>
            </Card>
        </Touchable>
    );
}

const useStyles = createStylesHook((colors) => ({
    card: { flexDirection: 'row', paddingVertical: SPACING.md, overflow: 'hidden' },
    stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4, backgroundColor: colors.primary },
    textBlock: { flex: 1, gap: 2 },
    footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
