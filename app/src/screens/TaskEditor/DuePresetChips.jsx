import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useWatch } from 'react-hook-form';
import { ChoiceChips } from '../../components/ChoiceChips.jsx';
import { useNow } from '../../hooks/useNow.js';
import { DUE_PRESETS, applyDuePreset } from './duePresets.js';

const PRESET_OPTIONS = DUE_PRESETS.map(({ label, dayOffset }) => ({ label, value: dayOffset }));

export function DuePresetChips({ form }) {
    const dueDate = new Date(useWatch({ control: form.control, name: 'due_at' }));
    const now = useNow();
    return (
        <ChoiceChips
            label="Due day"
            options={PRESET_OPTIONS}
            value={differenceInCalendarDays(dueDate, now)}
            onChange={(dayOffset) =>
                form.setValue('due_at', applyDuePreset(dueDate, dayOffset, new Date()).toISOString())
            }
        />
    );
}
