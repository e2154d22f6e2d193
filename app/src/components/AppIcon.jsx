import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/layout.js';
import { useColors } from '../hooks/useTheme.js';

/** A decorative Feather icon; `color` is the name of a colour token. */
export const AppIcon = memo(function AppIcon({ name, size = 18, color = 'textSecondary', style }) {
    const colors = useColors();
    return <Feather aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});

export function IconDisc({ name, tone = 'info', size = 40 }) {
    const { text, fill } = useColors().tones[tone];
    return (
        <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
            <AppIcon name={name} size={Math.round(size * 0.46)} style={{ color: text }} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
