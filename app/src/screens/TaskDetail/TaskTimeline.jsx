import { memo, useState } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { IconDisc } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { PendingMark } from '../../components/Chip.jsx';
import { SkeletonBlock } from '../../components/Skeleton.jsx';
import { RADII, SPACING } from '../../constants/layout.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { formatDayAndTime } from '../../utils/dateFormats.js';
import { formatMemberName } from '../../utils/textFormats.js';
import { describeTaskEvent } from './describeTaskEvent.js';

const INITIAL_EVENT_COUNT = 20;
const EVENT_PAGE_SIZE = 50;

const TimelineEntry = memo(function TimelineEntry({ event, context, isLast }) {
    const styles = useStyles();
    const { icon, tone, action, lines } = describeTaskEvent(event, context);
    const isComment = event.kind === 'comment';
    return (
        <View role="listitem" style={styles.entry}>
            <View style={styles.markerColumn}>
                <IconDisc name={icon} tone={tone} size={28} />
                {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.content, !isLast && styles.spacedContent]}>
                <AppText>
                    <AppText variant="bodyStrong">{formatMemberName(context.membersById.get(event.actor_id))}</AppText>{' '}
                    {action}
                </AppText>
                {lines.map((line) => (
                    <AppText
                        key={line}
                        selectable
                        variant={isComment ? 'body' : 'caption'}
                        style={isComment && styles.comment}
                    >
                        {line}
                    </AppText>
                ))}
                <AppText variant="caption" color="textSecondary">
                    {formatDayAndTime(event.at, context.now)}
                </AppText>
                {event.is_pending && <PendingMark />}
            </View>
        </View>
    );
});

function HistoryFallback({ hasLoadFailed }) {
    const isOnline = useIsOnline();
    if (isOnline && !hasLoadFailed) {
        return <SkeletonBlock height={40} />;
    }
    return (
        <AppText color="textSecondary">
            {isOnline
                ? 'Earlier activity couldn’t be loaded. Pull down to try again.'
                : 'Earlier activity needs a connection.'}
        </AppText>
    );
}

/** State changes, edits and comments, oldest first. Until `isHistoryLoaded`, `events` holds only pending ones. */
export function TaskTimeline({ events, isHistoryLoaded, hasLoadFailed, context }) {
    const [visibleCount, setVisibleCount] = useState(INITIAL_EVENT_COUNT);
    const visibleEvents = events.slice(-visibleCount);
    return (
        <Card title="Activity">
            {!isHistoryLoaded && <HistoryFallback hasLoadFailed={hasLoadFailed} />}
            {events.length > visibleCount && (
                <AppButton
                    variant="secondary"
                    label={`Show earlier (${events.length - visibleCount})`}
                    onPress={() => setVisibleCount(visibleCount + EVENT_PAGE_SIZE)}
                />
            )}
            {visibleEvents.length > 0 && (
                <View role="list">
                    {visibleEvents.map((event, index) => (
                        <TimelineEntry
                            key={event.id}
                            event={event}
                            context={context}
                            isLast={index === visibleEvents.length - 1}
                        />
                    ))}
                </View>
            )}
        </Card>
    );
}

const useStyles = createStylesHook((colors) => ({
    entry: { flexDirection: 'row', gap: SPACING.md },
    markerColumn: { alignItems: 'center' },
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    content: { flex: 1, paddingTop: 3 },
    spacedContent: { paddingBottom: SPACING.lg },
    comment: {
        marginVertical: SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.md,
        backgroundColor: colors.surfaceMuted,
        overflow: 'hidden',
    },
}));
