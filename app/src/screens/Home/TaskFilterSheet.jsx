import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { ChipRow } from '../../components/Chip.jsx';
import { ActionChip, ChoiceChips } from '../../components/ChoiceChips.jsx';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { MemberPicker } from '../../components/forms/MemberPicker.jsx';
import { ProjectPicker } from '../../components/forms/ProjectPicker.jsx';
import { SelectButton } from '../../components/forms/SelectButton.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { TASK_PRIORITY_OPTIONS, TASK_STATE_OPTIONS } from '../../constants/taskLabels.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useProjects } from '../../hooks/useProjects.js';
import { useSession } from '../../hooks/useSession.js';
import { formatProjectFilter } from '../../utils/taskFilterLabels.js';
import { formatMemberName } from '../../utils/textFormats.js';

/** A clearable select; `renderPickerModal` receives { onSelect, onClose }. */
function FilterSelect({ label, onChange, renderPickerModal, ...buttonProps }) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function selectValue(value) {
        setIsPickerOpen(false);
        onChange(value);
    }

    return (
        <FieldFrame label={label}>
            <View style={styles.row}>
                <SelectButton
                    {...buttonProps}
                    label={label}
                    onPress={() => setIsPickerOpen(true)}
                    style={styles.select}
                />
                {buttonProps.value && (
                    <IconButton
                        icon="x"
                        label={`Clear ${label.toLowerCase()}`}
                        color="textSecondary"
                        onPress={() => onChange(undefined)}
                    />
                )}
            </View>
            {isPickerOpen && renderPickerModal({ onSelect: selectValue, onClose: () => setIsPickerOpen(false) })}
        </FieldFrame>
    );
}

function MemberFilterSelect({ label, memberId, onChange }) {
    const { membersById } = useMembers();
    return (
        <FilterSelect
            label={label}
            icon="user"
            placeholder="Anyone"
            value={memberId && formatMemberName(membersById.get(memberId))}
            onChange={onChange}
            renderPickerModal={(pickerProps) => (
                <MemberPicker {...pickerProps} includesInactive title={label} selectedIds={[memberId]} />
            )}
        />
    );
}

export function TaskFilterSheet({ filter, onChange, onClose }) {
    const { member } = useSession();
    const { projectsById } = useProjects();
    const needsReassignment = Boolean(filter.needs_reassignment);

    function createSetter(parameter) {
        return (value) => onChange({ ...filter, [parameter]: value });
    }

    return (
        <Sheet title="Filter tasks" onClose={onClose}>
            <FieldFrame label="State">
                <ChoiceChips
                    label="State"
                    options={TASK_STATE_OPTIONS}
                    value={filter.state ?? []}
                    onChange={createSetter('state')}
                />
            </FieldFrame>
            <FieldFrame label="Priority">
                <ChoiceChips
                    label="Priority"
                    options={TASK_PRIORITY_OPTIONS}
                    value={filter.priority ?? []}
                    onChange={createSetter('priority')}
                />
            </FieldFrame>
            <FilterSelect
                label="Project"
                icon="folder"
                placeholder="Any project"
                value={filter.project_id && formatProjectFilter(filter.project_id, projectsById)}
                onChange={createSetter('project_id')}
                renderPickerModal={(pickerProps) => <ProjectPicker {...pickerProps} selectedId={filter.project_id} />}
            />
            <MemberFilterSelect label="Assignee" memberId={filter.assignee_id} onChange={createSetter('assignee_id')} />
            {member.is_admin && (
                <>
                    <MemberFilterSelect
                        label="Creator"
                        memberId={filter.creator_id}
                        onChange={createSetter('creator_id')}
                    />
                    <ChipRow>
                        <ActionChip
                            role="checkbox"
                            aria-checked={needsReassignment}
                            label="Needs reassigning"
                            icon={needsReassignment ? 'check' : 'user-x'}
                            isSelected={needsReassignment}
                            onPress={() => onChange({ ...filter, needs_reassignment: !needsReassignment })}
                        />
                    </ChipRow>
                </>
            )}
            <ChipRow>
                <AppButton
                    variant="secondary"
                    label="Clear all"
                    onPress={() => onChange({ search: filter.search })}
                    style={styles.button}
                />
                <AppButton label="Show tasks" onPress={onClose} style={styles.button} />
            </ChipRow>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    select: { flex: 1 },
    button: { flexGrow: 1, alignSelf: 'stretch' },
});
