import { COLOR_SCHEMES } from './colors.js';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeLuminance(hexColor) {
    return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
        const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
        return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0);
}

function computeContrastRatio(colorPair) {
    const luminances = colorPair.map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(COLOR_SCHEMES))('every text colour of the %s scheme has a contrast of 4.5', (_, colors) => {
    const textColors = [
        colors.text,
        colors.textSecondary,
        colors.primary,
        colors.success,
        colors.warning,
        colors.danger,
    ];
    const colorPairs = [
        ...[colors.page, colors.surface, colors.surfaceMuted].flatMap((fill) => textColors.map((text) => [text, fill])),
        ...[...colors.headerGradient, ...colors.buttonGradient, ...colors.avatars, colors.badge].map((fill) => [
            colors.onGradient,
            fill,
        ]),
        ...Object.values(colors.tones).map(({ text, fill }) => [text, fill]),
        [colors.onPrimary, colors.primary],
        [colors.primary, colors.primaryMuted],
        [colors.inverseText, colors.inverseSurface],
        [colors.inversePrimary, colors.inverseSurface],
    ];
    expect(colorPairs.filter((colorPair) => !(computeContrastRatio(colorPair) >= 4.5))).toEqual([]);
});
