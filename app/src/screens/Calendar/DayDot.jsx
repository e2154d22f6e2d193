import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout.js';
import { useColors } from '../../hooks/useTheme.js';

export const DAY_DOT_SIZE = 7;

const DOT_COLORS = { meeting: 'primary', task: 'warning' };

/** `type` is 'meeting' (a filled dot) or 'task' (a ring), so that shape as well as colour tells them apart. */
export function DayDot({ type, isInverted = false }) {
    const color = useColors()[isInverted ? 'onPrimary' : DOT_COLORS[type]];
    const shapeStyle = type === 'meeting' ? { backgroundColor: color } : { borderWidth: 2, borderColor: color };
    return <View testID={`${type}-dot`} style={[styles.dot, shapeStyle]} />;
}

const styles = StyleSheet.create({
    dot: { width: DAY_DOT_SIZE, height: DAY_DOT_SIZE, borderRadius: RADII.pill },
});
