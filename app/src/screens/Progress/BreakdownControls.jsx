import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { ChoiceChips } from '../../components/ChoiceChips.jsx';
import { SearchInput } from '../../components/SearchInput.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { SPACING } from '../../constants/layout.js';

const DIMENSION_OPTIONS = [
    { value: 'project', label: 'By project' },
    { value: 'member', label: 'By member' },
];

const SORT_OPTIONS = [
    { value: 'overdue', label: 'Most overdue' },
    { value: 'name', label: 'Name' },
    { value: 'percent', label: 'Percent done' },
];

export function BreakdownControls({ breakdown, onLayout, onSearchFocus }) {
    const { dimension, setDimension, sortOrder, setSortOrder, searchText, setSearchText } = breakdown;
    return (
        <View onLayout={onLayout} style={styles.controls}>
            {breakdown.canChangeDimension ? (
                <SegmentedControl
                    label="Breakdown"
                    options={DIMENSION_OPTIONS}
                    value={dimension}
                    onChange={setDimension}
                />
            ) : (
                <AppText role="heading" aria-level={2} variant="heading">
                    {breakdown.label}
                </AppText>
            )}
            {breakdown.isSearchable && (
                <SearchInput
                    label={`Search ${dimension}s`}
                    value={searchText}
                    onChangeText={setSearchText}
                    onFocus={onSearchFocus}
                />
            )}
            {breakdown.allRows.length > 1 && (
                <ChoiceChips label="Sort by" options={SORT_OPTIONS} value={sortOrder} onChange={setSortOrder} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: SPACING.sm, paddingTop: SPACING.md, marginBottom: -SPACING.xs },
});
