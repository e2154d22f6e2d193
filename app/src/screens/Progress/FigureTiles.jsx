import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { RADII, SPACING } from '../../constants/layout.js';
import { useColors } from '../../hooks/useTheme.js';
import { formatCount } from '../../utils/textFormats.js';
import { TaskListLink } from './TaskListLink.jsx';

/** A row of tiles for `figures`: [{ label, count, tone, title, filter }]. */
export function FigureTiles({ figures }) {
    const { tones } = useColors();
    return (
        <View style={styles.row}>
            {figures.map(({ label, count, tone, ...linkProps }) => (
                <TaskListLink
                    key={label}
                    {...linkProps}
                    label={`${label}: ${formatCount(count)}`}
                    style={[styles.tile, { backgroundColor: tones[tone].fill }]}
                >
                    <AppText variant="subtitle" style={{ color: tones[tone].text }}>
                        {formatCount(count)}
                    </AppText>
                    <AppText variant="caption" style={{ color: tones[tone].text }}>
                        {label}
                    </AppText>
                </TaskListLink>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        minWidth: '27%',
        paddingHorizontal: 2,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.md,
    },
});
