import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { EmptyListMessage } from '../../components/EmptyListMessage.jsx';
import { HeaderPill } from '../../components/HeaderPill.jsx';
import { QueryFallback } from '../../components/QueryFallback.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenList } from '../../components/ScreenContent.jsx';
import { ListSkeleton } from '../../components/Skeleton.jsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout.js';
import { useNotificationList } from '../../hooks/useNotificationList.js';
import { useNow } from '../../hooks/useNow.js';
import { openNotificationTarget } from '../../navigation/openNotificationTarget.js';
import { formatCount } from '../../utils/textFormats.js';
import { NotificationListItem } from './NotificationListItem.jsx';

function UnreadSummary({ unreadCount, onMarkAllRead }) {
    return (
        <View style={styles.summary}>
            <AppText aria-live="polite" variant="bodyMedium" color="onGradient">
                {unreadCount > 0 ? `${formatCount(unreadCount)} unread` : 'All caught up'}
            </AppText>
            {unreadCount > 0 && <HeaderPill icon="check" label="Mark all read" onPress={onMarkAllRead} />}
        </View>
    );
}

export function NotificationsScreen({ navigation }) {
    const { status, error, items, unreadCount, hasMore, loadMore, refresh, markRead, markAllRead } =
        useNotificationList();
    const now = useNow();

    function openNotification(notification) {
        openNotificationTarget(navigation, notification);
        markRead(notification);
    }

    return (
        <Screen title="Notifications">
            <ScreenList
                header={items.length > 0 && <UnreadSummary unreadCount={unreadCount} onMarkAllRead={markAllRead} />}
                data={items}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <NotificationListItem notification={item} now={now} onPress={openNotification} />
                )}
                onRefresh={refresh}
                onEndReached={loadMore}
                onEndReachedThreshold={2}
                ListEmptyComponent={
                    <QueryFallback status={status} onRetry={refresh}>
                        <EmptyListMessage
                            icon="bell"
                            title="No notifications yet"
                            message="New tasks, invitations and reminders will appear here."
                        />
                    </QueryFallback>
                }
                ListFooterComponent={hasMore && !error ? <ListSkeleton rowCount={1} /> : null}
                ListFooterComponentStyle={styles.footer}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        alignContent: 'center',
        columnGap: SPACING.md,
        minHeight: MIN_TOUCH_SIZE,
    },
    footer: { paddingTop: SPACING.sm },
});
