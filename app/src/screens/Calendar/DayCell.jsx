import { format } from 'date-fns/format';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { RADII } from '../../constants/layout.js';
import { COMPACT_FONT_SCALE_LIMIT } from '../../constants/typography.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { formatQuantity } from '../../utils/textFormats.js';
import { DAY_DOT_SIZE, DayDot } from './DayDot.jsx';

function getNumberColor({ isSelected, isToday, isInMonth }) {
    if (isSelected || isToday) {
        return isSelected ? 'onPrimary' : 'primary';
    }
    return isInMonth ? 'text' : 'textSecondary';
}

export const DayCell = memo(function DayCell({ day, meetingCount, taskCount, onSelect, ...state }) {
    const styles = useStyles();
    const labelParts = [
        format(day, 'EEEE d MMMM'),
        state.isToday && 'today',
        meetingCount > 0 && formatQuantity(meetingCount, 'meeting'),
        taskCount > 0 && formatQuantity(taskCount, 'task'),
    ];
    return (
        <Touchable
            role="radio"
            aria-checked={state.isSelected}
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onSelect(day)}
            style={styles.cell}
        >
            <View style={[styles.tile, state.isToday && styles.todayTile, state.isSelected && styles.selectedTile]}>
                <AppText
                    variant={state.isInMonth ? 'bodyStrong' : 'body'}
                    color={getNumberColor(state)}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                >
                    {day.getDate()}
                </AppText>
                <View style={styles.dots}>
                    {meetingCount > 0 && <DayDot type="meeting" isInverted={state.isSelected} />}
                    {taskCount > 0 && <DayDot type="task" isInverted={state.isSelected} />}
                </View>
            </View>
        </Touchable>
    );
});

const useStyles = createStylesHook((colors) => ({
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    tile: {
        alignItems: 'center',
        justifyContent: 'center',
        width: 40,
        height: 42,
        borderRadius: RADII.md,
        backgroundColor: colors.surface,
    },
    todayTile: { backgroundColor: colors.primaryMuted },
    selectedTile: { backgroundColor: colors.primary },
    dots: { flexDirection: 'row', gap: 3, height: DAY_DOT_SIZE },
}));
