import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSession } from '../hooks/useSession.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { useUnreadCount } from '../hooks/useUnreadCount.js';
import { IconButton } from './IconButton.jsx';
import { MemberAvatar } from './MemberAvatar.jsx';
import { Touchable } from './Touchable.jsx';

/** The bell and the avatar in the header of every tab. */
export const AccountActions = memo(function AccountActions() {
    const styles = useStyles();
    const navigation = useNavigation();
    const { member } = useSession();
    const unreadCount = useUnreadCount();
    return (
        <>
            <IconButton
                icon="bell"
                color="onGradient"
                label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
                badgeCount={unreadCount}
                onPress={() => navigation.navigate('Notifications')}
            />
            <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')} style={styles.target}>
                <MemberAvatar member={member} size={38} style={styles.avatar} />
            </Touchable>
        </>
    );
});

const useStyles = createStylesHook((colors) => ({
    target: { alignItems: 'center', justifyContent: 'center' },
    avatar: { borderWidth: 2, borderColor: colors.onGradient },
}));
