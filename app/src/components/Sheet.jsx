import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, MOTION_DURATION_MS, RADII, SPACING } from '../constants/layout.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';
import { ModalBackdrop, ModalLayer } from './ModalLayer.jsx';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }) {
    const styles = useStyles();
    return <View style={[style, styles.background]} />;
}

function SheetHandle() {
    const styles = useStyles();
    return <View style={styles.handle} />;
}

/** A bottom sheet as tall as its content, open while mounted. It must not contain a text input. */
export function Sheet({ title, subtitle, onClose, children }) {
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const sheetRef = useRef(null);

    function closeSheet() {
        sheetRef.current.close();
    }

    return (
        <ModalLayer label={title} animationType="none" onClose={onClose}>
            <GestureHandlerRootView style={styles.root}>
                <ModalBackdrop onPress={closeSheet} />
                <BottomSheet
                    ref={sheetRef}
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    enablePanDownToClose
                    topInset={top + SPACING.xl}
                    animationConfigs={ANIMATION_CONFIG}
                    backgroundComponent={SheetBackground}
                    handleComponent={SheetHandle}
                    onClose={onClose}
                >
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                        <View style={[styles.content, { paddingBottom: bottom + SPACING.lg }]}>
                            <View style={styles.titleRow}>
                                <View style={styles.titleBlock}>
                                    <AppText role="heading" variant="subtitle">
                                        {title}
                                    </AppText>
                                    {subtitle && (
                                        <AppText color="textSecondary" numberOfLines={2}>
                                            {subtitle}
                                        </AppText>
                                    )}
                                </View>
                                <IconButton icon="x" label="Close" color="textSecondary" onPress={onClose} />
                            </View>
                            {children}
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </GestureHandlerRootView>
        </ModalLayer>
    );
}

const useStyles = createStylesHook((colors) => ({
    root: { flex: 1 },
    background: {
        borderTopLeftRadius: RADII.xxl,
        borderTopRightRadius: RADII.xxl,
        backgroundColor: colors.surface,
        pointerEvents: 'none',
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        margin: SPACING.sm,
        borderRadius: RADII.pill,
        backgroundColor: colors.inputBorder,
    },
    content: { gap: SPACING.md, paddingHorizontal: GUTTER, backgroundColor: colors.surface },
    titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
    titleBlock: { flex: 1 },
}));
