import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.jsx';
import { SkeletonBlock } from '../../components/Skeleton.jsx';
import { RADII, SPACING } from '../../constants/layout.js';

export function ProgressSkeleton() {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.column}>
            <Card>
                <SkeletonBlock width="60%" />
                <View style={styles.overview}>
                    <SkeletonBlock width={104} height={104} style={styles.ring} />
                    <View style={styles.highlights}>
                        <SkeletonBlock width="90%" height={20} />
                        <SkeletonBlock width="70%" height={20} />
                        <SkeletonBlock width="80%" height={20} />
                    </View>
                </View>
                <SkeletonBlock height={48} />
            </Card>
            <Card>
                <SkeletonBlock width="40%" height={20} />
                <SkeletonBlock height={160} />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: SPACING.md },
    overview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl, padding: SPACING.lg },
    ring: { borderRadius: RADII.pill },
    highlights: { flex: 1, gap: SPACING.xl },
});
