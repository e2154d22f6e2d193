import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ChipRow } from '../../components/Chip.jsx';
import { HeaderPill } from '../../components/HeaderPill.jsx';
import { useNow } from '../../hooks/useNow.js';
import { useTaskCounts } from '../../hooks/useTaskCounts.js';
import { formatCalendarDay } from '../../utils/dateFormats.js';

const UNFILTERED = {};

/** The header's links to Calendar and Progress. */
export const HomeShortcuts = memo(function HomeShortcuts() {
    const navigation = useNavigation();
    const now = useNow();
    const percentDone = useTaskCounts(UNFILTERED)?.percent_done;
    const dayLabel = formatCalendarDay(now, now);
    const progressLabel = percentDone == null ? 'Progress' : `${percentDone} % done`;
    return (
        <ChipRow>
            <HeaderPill
                icon="calendar"
                label={dayLabel}
                aria-label={`${dayLabel}, open Calendar`}
                onPress={() => navigation.navigate('Calendar')}
            />
            <HeaderPill
                icon="trending-up"
                label={progressLabel}
                aria-label={`${progressLabel}, open Progress`}
                onPress={() => navigation.navigate('Progress')}
            />
        </ChipRow>
    );
});
