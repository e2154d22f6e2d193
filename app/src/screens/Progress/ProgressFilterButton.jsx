import { useState } from 'react';
import { AppButton } from '../../components/AppButton.jsx';
import { ChoiceChips } from '../../components/ChoiceChips.jsx';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { HeaderPill } from '../../components/HeaderPill.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { useProgressFilters } from './useProgressView.js';

const SCOPE_OPTIONS = [
    { value: null, label: 'Everything I can see' },
    { value: 'assigned', label: 'Assigned to me' },
    { value: 'created', label: 'Created by me' },
];

const DUE_PERIOD_OPTIONS = [
    { value: 'any', label: 'Any time' },
    { value: 'week', label: 'This week' },
    { value: 'month', label: 'This month' },
    { value: 'quarter', label: 'This quarter' },
];

export function ProgressFilterButton() {
    const { scope, setScope, duePeriod, setDuePeriod, activeFilterCount } = useProgressFilters();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function closeSheet() {
        setIsSheetOpen(false);
    }

    return (
        <>
            <HeaderPill
                icon="sliders"
                label={activeFilterCount > 0 ? `Filters · ${activeFilterCount}` : 'Filters'}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <Sheet title="Filter progress" onClose={closeSheet}>
                    <FieldFrame label="Tasks">
                        <ChoiceChips label="Tasks" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
                    </FieldFrame>
                    <FieldFrame label="Due">
                        <ChoiceChips
                            label="Due"
                            options={DUE_PERIOD_OPTIONS}
                            value={duePeriod}
                            onChange={setDuePeriod}
                        />
                    </FieldFrame>
                    <AppButton label="Show progress" onPress={closeSheet} />
                </Sheet>
            )}
        </>
    );
}
