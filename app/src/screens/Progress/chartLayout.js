export const CHART_HEIGHT = 176;
export const CHART_FONT_SIZE = 11;
export const BASELINE_Y = 140;
/** Room on both sides of the columns for axis labels that are wider than their column. */
export const CHART_INSET = 12;

// Upper bounds for Poppins at CHART_FONT_SIZE.
const CHARACTER_WIDTH = 7.2;
const AXIS_LABEL_WIDTH = 30;

const VALUE_GAP = 5;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 32;

/**
 * Positions one bar for each of `counts` in a chart of `width`. Nothing collides at any width: value
 * texts are rotated when a column is too narrow, and only every nth column, counted from the last, has an axis label.
 */
export function computeChartLayout(counts, averageCount, width) {
    const columnWidth = (width - 2 * CHART_INSET) / counts.length;
    const maxCount = Math.max(1, ...counts);
    const maxTextWidth = String(maxCount).length * CHARACTER_WIDTH;
    const isNarrow = maxTextWidth + VALUE_GAP > columnWidth;
    const maxBarHeight = BASELINE_Y - VALUE_GAP - Math.max(isNarrow ? maxTextWidth : 0, CHART_FONT_SIZE);
    const heightPerCount = maxBarHeight / maxCount;
    const labelStride = Math.ceil(AXIS_LABEL_WIDTH / columnWidth);
    return {
        barWidth: Math.min(MAX_BAR_WIDTH, 0.66 * columnWidth),
        averageY: BASELINE_Y - averageCount * heightPerCount,
        columns: counts.map((count, index) => {
            const barHeight = Math.max(MIN_BAR_HEIGHT, count * heightPerCount);
            return {
                centreX: CHART_INSET + (index + 0.5) * columnWidth,
                barHeight,
                valueText: String(count),
                valueWidth: String(count).length * CHARACTER_WIDTH,
                valueY: BASELINE_Y - barHeight - VALUE_GAP,
                isValueRotated: isNarrow && count >= 10,
                hasAxisLabel: (counts.length - 1 - index) % labelStride === 0,
            };
        }),
    };
}
