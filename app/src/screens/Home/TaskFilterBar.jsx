import { MAX_TASK_TITLE_LENGTH } from '@crewdue/domain/tasks/rules';
import { memo, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ChipRow } from '../../components/Chip.jsx';
import { ActionChip } from '../../components/ChoiceChips.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { SearchInput } from '../../components/SearchInput.jsx';
import { RADII, SPACING } from '../../constants/layout.js';
import { useTaskFilterLabels } from '../../hooks/useTaskFilterLabels.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { TaskFilterSheet } from './TaskFilterSheet.jsx';

const SEARCH_DEBOUNCE_MS = 200;
// maxLength counts UTF-16 code units, of which a code point has up to two.
const MAX_SEARCH_INPUT_LENGTH = 2 * MAX_TASK_TITLE_LENGTH;

/** The search field, the filter button and a removable chip for each filter. `setFilter` is a state setter. */
export const TaskFilterBar = memo(function TaskFilterBar({ filter, setFilter }) {
    const styles = useStyles();
    const [searchText, setSearchText] = useState('');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const filterLabels = useTaskFilterLabels(filter);
    const search = searchText.trim() || undefined;

    useEffect(() => {
        const timeoutId = setTimeout(
            () => setFilter((current) => (current.search === search ? current : { ...current, search })),
            SEARCH_DEBOUNCE_MS,
        );
        return () => clearTimeout(timeoutId);
    }, [search, setFilter]);

    function openSheet() {
        Keyboard.dismiss();
        setIsSheetOpen(true);
    }

    return (
        <View>
            <View style={styles.row}>
                <SearchInput
                    label="Search tasks"
                    value={searchText}
                    onChangeText={setSearchText}
                    maxLength={MAX_SEARCH_INPUT_LENGTH}
                    style={styles.search}
                />
                <IconButton
                    icon="sliders"
                    label={filterLabels.length > 0 ? `Filters, ${filterLabels.length} on` : 'Filters'}
                    badgeCount={filterLabels.length}
                    onPress={openSheet}
                    style={styles.filterButton}
                />
            </View>
            {filterLabels.length > 0 && (
                <ChipRow style={styles.chips}>
                    {filterLabels.map(({ parameter, label }) => (
                        <ActionChip
                            key={parameter}
                            icon="x"
                            label={label}
                            aria-label={`Remove filter ${label}`}
                            onPress={() => setFilter({ ...filter, [parameter]: undefined })}
                        />
                    ))}
                </ChipRow>
            )}
            {isSheetOpen && (
                <TaskFilterSheet filter={filter} onChange={setFilter} onClose={() => setIsSheetOpen(false)} />
            )}
        </View>
    );
});

const useStyles = createStylesHook((colors) => ({
    row: { flexDirection: 'row', gap: SPACING.sm },
    search: { flex: 1 },
    filterButton: { width: 46, borderRadius: RADII.md, backgroundColor: colors.primaryMuted },
    chips: { rowGap: 0, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
}));
