import { View } from 'react-native';
import { RADII, SPACING } from '../constants/layout.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { Card } from './Card.jsx';

export function SkeletonBlock({ width = '100%', height = 14, style }) {
    const styles = useStyles();
    return <View style={[styles.block, { width, height }, style]} />;
}

export function ListSkeleton({ rowCount = 4 }) {
    const styles = useStyles();
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
            {Array.from({ length: rowCount }, (_, index) => (
                <Card key={index}>
                    <SkeletonBlock width="80%" />
                    <SkeletonBlock width="50%" height={10} />
                    <SkeletonBlock width="35%" height={22} />
                </Card>
            ))}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    block: { borderRadius: RADII.sm, backgroundColor: colors.border },
    list: { gap: SPACING.md },
}));
