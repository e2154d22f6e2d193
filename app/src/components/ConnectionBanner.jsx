import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADII, SPACING } from '../constants/layout.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useIsOnline } from '../hooks/useConnection.js';
import { usePendingWrites } from '../hooks/usePendingWrites.js';
import { useColors } from '../hooks/useTheme.js';
import { formatChangeCount } from '../utils/writeDescriptions.js';
import { AppIcon } from './AppIcon.jsx';
import { AppText } from './AppText.jsx';
import { Touchable } from './Touchable.jsx';

// A write that is answered sooner shows no banner, which would otherwise move the screen after every tap.
const SLOW_SYNC_THRESHOLD_MS = 3000;

function useIsSyncSlow(hasWrites) {
    const [isSlow, setIsSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsSlow(hasWrites), hasWrites ? SLOW_SYNC_THRESHOLD_MS : 0);
        return () => clearTimeout(timer);
    }, [hasWrites]);
    return isSlow;
}

/** Shows that the app is offline or has unsent changes, and opens the list of those changes. */
export function ConnectionBanner() {
    const navigation = useNavigation();
    const isListOpen = useRoute().name === 'PendingWrites';
    const isOnline = useIsOnline();
    const { writes, rejectedWrites, lastFailure } = usePendingWrites();
    const rejectedCount = rejectedWrites.length;
    const { text, fill } = useColors().tones[rejectedCount > 0 ? 'error' : 'warning'];
    const hasWrites = writes.length > 0;
    const isSyncSlow = useIsSyncSlow(hasWrites);

    const hasDelayedWrites = hasWrites && (!isOnline || isSyncSlow || lastFailure?.writeId === writes[0].id);
    const statements = [
        !isOnline && 'Offline',
        hasDelayedWrites && `${formatChangeCount(writes.length)} waiting`,
        rejectedCount > 0 && `${hasDelayedWrites ? rejectedCount : formatChangeCount(rejectedCount)} not saved`,
        !isOnline && !hasWrites && rejectedCount === 0 && 'showing saved data',
    ];
    const message = statements.filter(Boolean).join(' · ');
    useAnnouncement(useIsFocused() && message);
    if (!message) {
        return null;
    }

    const style = [styles.banner, { backgroundColor: fill }];
    const content = (
        <>
            <AppIcon name={isOnline ? 'upload-cloud' : 'wifi-off'} size={16} style={{ color: text }} />
            <AppText aria-live="polite" variant="captionMedium" style={[styles.message, { color: text }]}>
                {message}
            </AppText>
        </>
    );
    if (isListOpen || (!hasWrites && rejectedCount === 0)) {
        return <View style={style}>{content}</View>;
    }
    return (
        <Touchable onPress={() => navigation.navigate('PendingWrites')} style={style}>
            {content}
            <AppIcon name="chevron-right" size={16} style={{ color: text }} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        marginHorizontal: GUTTER,
        marginBottom: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.md,
    },
    message: { flex: 1 },
});
