import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { AppIcon } from '../components/AppIcon.jsx';
import { AppText } from '../components/AppText.jsx';
import { GradientFill } from '../components/GradientFill.jsx';
import { Touchable } from '../components/Touchable.jsx';
import { RADII, SHADOWS, SPACING, TAB_BAR } from '../constants/layout.js';
import { COMPACT_FONT_SCALE_LIMIT } from '../constants/typography.js';
import { useTabBarOffset } from '../hooks/useBottomInset.js';
import { createStylesHook, useColors } from '../hooks/useTheme.js';

const RAISED_TAB_INDEX = 1;
const DISC_SIZE = 56;

function TabButton({ title, iconName, isSelected, isRaised, onPress }) {
    const styles = useStyles();
    const color = isSelected ? 'primary' : 'textSecondary';
    return (
        <Touchable role="tab" aria-label={title} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
            {isRaised ? (
                <View style={styles.disc}>
                    <GradientFill style={styles.discFill} />
                    <AppIcon name={iconName} size={22} color="onGradient" />
                </View>
            ) : (
                <AppIcon name={iconName} size={22} color={color} />
            )}
            <AppText variant="captionMedium" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {title}
            </AppText>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
        </Touchable>
    );
}

export function FloatingTabBar({ state, descriptors, navigation }) {
    const styles = useStyles();
    const { page } = useColors();
    const bottom = useTabBarOffset();

    function selectTab(route) {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
    }

    return (
        <>
            <LinearGradient
                colors={[`${page}00`, page, page]}
                style={[styles.scrim, { height: bottom + TAB_BAR.height }]}
            />
            <View role="tablist" style={[styles.bar, { bottom }]}>
                {state.routes.map((route, index) => {
                    const { title, iconName } = descriptors[route.key].options;
                    return (
                        <TabButton
                            key={route.key}
                            title={title}
                            iconName={iconName}
                            isSelected={index === state.index}
                            isRaised={index === RAISED_TAB_INDEX}
                            onPress={() => selectTab(route)}
                        />
                    );
                })}
            </View>
        </>
    );
}

const useStyles = createStylesHook((colors) => ({
    scrim: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
    bar: {
        position: 'absolute',
        right: TAB_BAR.margin,
        left: TAB_BAR.margin,
        flexDirection: 'row',
        height: TAB_BAR.height,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: TAB_BAR.radius,
        backgroundColor: colors.surface,
        boxShadow: SHADOWS.floating,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingBottom: SPACING.xs },
    disc: {
        alignItems: 'center',
        justifyContent: 'center',
        width: DISC_SIZE,
        height: DISC_SIZE,
        marginBottom: -SPACING.xs,
        borderWidth: 4,
        borderColor: colors.surface,
        borderRadius: RADII.pill,
        backgroundColor: colors.surface,
    },
    discFill: { borderRadius: DISC_SIZE / 2 - 4 },
    indicator: { width: 16, height: 3, borderRadius: RADII.pill, backgroundColor: colors.primary, opacity: 0 },
    selectedIndicator: { opacity: 1 },
}));
