import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { AppText } from '../../components/AppText.jsx';
import { FONT_FAMILIES } from '../../constants/typography.js';
import { useColors } from '../../hooks/useTheme.js';
import { BASELINE_Y, CHART_FONT_SIZE, CHART_HEIGHT, CHART_INSET, computeChartLayout } from './chartLayout.js';
import { WeekLink } from './WeekList.jsx';

const TEXT_PROPS = { fontFamily: FONT_FAMILIES.medium, fontSize: CHART_FONT_SIZE, textAnchor: 'middle' };
const DIGIT_HEIGHT = 8;
const AXIS_LINE_HEIGHT = 15;

function BarValue({ column: { centreX, valueY, valueText, valueWidth, isValueRotated } }) {
    const colors = useColors();
    const centreY = valueY - (isValueRotated ? valueWidth : DIGIT_HEIGHT) / 2;
    return (
        <G transform={`translate(${centreX} ${centreY}) rotate(${isValueRotated ? -90 : 0})`}>
            {/* Masks the average line behind the text. */}
            <Rect
                x={-valueWidth / 2}
                y={-DIGIT_HEIGHT / 2 - 1}
                width={valueWidth}
                height={DIGIT_HEIGHT + 2}
                fill={colors.surface}
            />
            <SvgText {...TEXT_PROPS} y={DIGIT_HEIGHT / 2} fill={colors.text}>
                {valueText}
            </SvgText>
        </G>
    );
}

function WeekColumn({ week, column, barWidth }) {
    const colors = useColors();
    const barColor = week.done_count > 0 ? colors.taskStates.done : colors.inputBorder;
    const unfinishedProps = week.isCurrent && {
        fillOpacity: 0.18,
        stroke: barColor,
        strokeWidth: 1.5,
        strokeDasharray: [3, 3],
    };
    return (
        <>
            <Rect
                x={column.centreX - barWidth / 2}
                y={BASELINE_Y - column.barHeight}
                width={barWidth}
                height={column.barHeight}
                rx={Math.min(barWidth / 4, column.barHeight / 2)}
                fill={barColor}
                {...unfinishedProps}
            />
            <BarValue column={column} />
            {column.hasAxisLabel &&
                week.axisLabels.map((text, index) => (
                    <SvgText
                        key={text}
                        {...TEXT_PROPS}
                        testID="week-axis-label"
                        x={column.centreX}
                        y={BASELINE_Y + 3 + (index + 1) * AXIS_LINE_HEIGHT}
                        fill={week.isCurrent ? colors.text : colors.textSecondary}
                    >
                        {text}
                    </SvgText>
                ))}
        </>
    );
}

/** Draws labelled `weeks`. A transparent button over each column opens its tasks, and is what a screen reader reads. */
export function WeeklyChart({ weeks, averageCount, filter }) {
    const colors = useColors();
    const [width, setWidth] = useState(0);
    const doneCounts = weeks.map((week) => week.done_count);
    const layout = width > 0 && computeChartLayout(doneCounts, averageCount, width);
    return (
        <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                {layout && (
                    <Svg width={width} height={CHART_HEIGHT}>
                        {averageCount > 0 && (
                            <Line
                                x1={CHART_INSET}
                                x2={width - CHART_INSET}
                                y1={layout.averageY}
                                y2={layout.averageY}
                                stroke={colors.inputBorder}
                                strokeDasharray={[4, 4]}
                            />
                        )}
                        {weeks.map((week, index) => (
                            <WeekColumn
                                key={week.start_at}
                                week={week}
                                column={layout.columns[index]}
                                barWidth={layout.barWidth}
                            />
                        ))}
                    </Svg>
                )}
            </View>
            {doneCounts.every((count) => count === 0) && (
                <AppText color="textSecondary" style={styles.emptyText}>
                    No tasks done in these weeks
                </AppText>
            )}
            {weeks.map((week) => (
                <WeekLink key={week.start_at} week={week} filter={filter} style={styles.column} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {
        flexDirection: 'row',
        height: CHART_HEIGHT,
        marginHorizontal: -CHART_INSET,
        paddingHorizontal: CHART_INSET,
    },
    emptyText: { position: 'absolute', top: BASELINE_Y / 3, right: 0, left: 0, textAlign: 'center' },
    column: { flex: 1, minWidth: 0 },
});
