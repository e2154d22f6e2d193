import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppIcon } from '../AppIcon.jsx';
import { AppText } from '../AppText.jsx';
import { HeaderBar } from '../HeaderBar.jsx';
import { HeaderPill } from '../HeaderPill.jsx';
import { IconButton } from '../IconButton.jsx';
import { ModalLayer } from '../ModalLayer.jsx';
import { QueryFallback } from '../QueryFallback.jsx';
import { ScreenContainer } from '../Screen.jsx';
import { DEFAULT_LIST_PROPS } from '../ScreenContent.jsx';
import { SearchInput } from '../SearchInput.jsx';
import { Touchable } from '../Touchable.jsx';

export function PickerOption({ label, description, leading, isMultiple = false, isSelected = false, onPress }) {
    const styles = useStyles();
    return (
        <Touchable
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.option}
        >
            {leading}
            <View style={styles.optionText}>
                <AppText variant="bodyMedium">{label}</AppText>
                {description && (
                    <AppText variant="caption" color="textSecondary">
                        {description}
                    </AppText>
                )}
            </View>
            {isMultiple && (
                <AppIcon
                    name={isSelected ? 'check-square' : 'square'}
                    size={22}
                    color={isSelected ? 'primary' : 'inputBorder'}
                />
            )}
            {!isMultiple && isSelected && <AppIcon name="check" size={22} color="primary" />}
        </Touchable>
    );
}

/** A full-screen searchable list, open while mounted. `searchProps` go to SearchInput, other props to FlashList. */
export function PickerModal({ title, doneLabel, status, onRetry, emptyMessage, searchProps, onClose, ...listProps }) {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    return (
        <ModalLayer label={title} onClose={onClose}>
            <ScreenContainer>
                <HeaderBar
                    title={title}
                    leading={<IconButton icon="arrow-left" label="Close" color="onGradient" onPress={onClose} />}
                    actions={doneLabel && <HeaderPill icon="check" label={doneLabel} onPress={onClose} />}
                >
                    <SearchInput {...searchProps} style={styles.search} />
                </HeaderBar>
                <FlashList
                    {...listProps}
                    keyboardShouldPersistTaps="handled"
                    {...DEFAULT_LIST_PROPS}
                    contentContainerStyle={{ paddingBottom: bottom + SPACING.lg }}
                    ListEmptyComponent={
                        <View style={styles.fallback}>
                            <QueryFallback status={status} onRetry={onRetry}>
                                <AppText color="textSecondary" style={styles.emptyMessage}>
                                    {emptyMessage}
                                </AppText>
                            </QueryFallback>
                        </View>
                    }
                />
            </ScreenContainer>
        </ModalLayer>
    );
}

const useStyles = createStylesHook((colors) => ({
    search: { marginHorizontal: GUTTER, marginBottom: SPACING.lg, borderColor: colors.surface },
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: 60,
        paddingHorizontal: GUTTER,
        paddingVertical: SPACING.sm,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
        backgroundColor: colors.surface,
    },
    optionText: { flex: 1 },
    fallback: { padding: GUTTER },
    emptyMessage: { textAlign: 'center' },
}));
