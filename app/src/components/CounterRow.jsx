import { SPACING } from '../constants/layout.js';
import { COMPACT_FONT_SCALE_LIMIT } from '../constants/typography.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { formatCount } from '../utils/textFormats.js';
import { AppText } from './AppText.jsx';
import { Card } from './Card.jsx';
import { Touchable } from './Touchable.jsx';

/** `counters` is [{ label, count, color, onPress }]; an undefined `count` has not loaded. */
export function CounterRow({ counters }) {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            {counters.map(({ label, count, color, onPress }, index) => (
                <Touchable
                    key={label}
                    aria-label={`${label}: ${count ?? 'not loaded'}`}
                    onPress={onPress}
                    style={[styles.counter, index > 0 && styles.dividedCounter]}
                >
                    <AppText
                        variant="counter"
                        color={count ? color : 'textSecondary'}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    >
                        {count === undefined ? '–' : formatCount(count)}
                    </AppText>
                    <AppText
                        variant="captionMedium"
                        color="textSecondary"
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                    >
                        {label}
                    </AppText>
                </Touchable>
            ))}
        </Card>
    );
}

const useStyles = createStylesHook((colors) => ({
    card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.md },
    counter: { flex: 1, alignItems: 'center' },
    dividedCounter: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
