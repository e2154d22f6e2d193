import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText.jsx';
import { useColors } from '../../hooks/useTheme.js';
import { formatPercent } from './progressFormats.js';

const SIZE = 104;
const STROKE_WIDTH = 9;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** `percent` is null when there is nothing to complete. */
export function CompletionRing({ percent }) {
    const colors = useColors();
    return (
        <View style={styles.ring}>
            <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
                <Circle {...CIRCLE_PROPS} stroke={colors.border} />
                {percent > 0 && (
                    <Circle
                        {...CIRCLE_PROPS}
                        stroke={colors.taskStates.done}
                        strokeLinecap="round"
                        strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
                        transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
                    />
                )}
            </Svg>
            <AppText variant="counter" color={percent === null ? 'textSecondary' : 'text'} allowFontScaling={false}>
                {formatPercent(percent)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
});
