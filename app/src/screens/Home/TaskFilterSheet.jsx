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
import { ModalLayer } from '../../components/ModalLayer.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { TASK_PRIORITY_OPTIONS, TASK_STATE_OPTIONS } from '../../constants/taskLabels.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useProjects } from '../../hooks/useProjects.js';
import { useSession } from '../../hooks/useSession.js';
import { formatProjectFilter } from '../../utils/taskFilterLabels.js';
import { formatMemberName } from '../../utils/textFormats.js';

const SHEET_TITLE = 'Filter tasks';
const SELECT_LABELS = { project_id: 'Project', assignee_id: 'Assignee', creator_id: 'Creator' };

/** A clearable select for the project or member id `filter[parameter]`. */
function FilterSelect({ parameter, filter, onChange, onOpenPicker }) {
    const { membersById } = useMembers();
    const { projectsById } = useProjects();
    const label = SELECT_LABELS[parameter];
    const id = filter[parameter];
    const buttonProps =
        parameter === 'project_id'
            ? { icon: 'folder', placeholder: 'Any project', value: id && formatProjectFilter(id, projectsById) }
            : { icon: 'user', placeholder: 'Anyone', value: id && formatMemberName(membersById.get(id)) };
    return (
        <FieldFrame label={label}>
            <View style={styles.row}>
                <SelectButton
                    {...buttonProps}
                    label={label}
                    onPress={() => onOpenPicker(parameter)}
                    style={styles.select}
                />
                {id && (
                    <IconButton
                        icon="x"
                        label={`Clear ${label.toLowerCase()}`}
                        color="textSecondary"
                        onPress={() => onChange({ ...filter, [parameter]: undefined })}
                    />
                )}
            </View>
        </FieldFrame>
    );
}

function FilterValuePicker({ parameter, filter, onChange, onClose }) {
    function selectId(id) {
        onChange({ ...filter, [parameter]: id });
        onClose();
    }

    return parameter === 'project_id' ? (
        <ProjectPicker selectedId={filter.project_id} onSelect={selectId} onClose={onClose} />
    ) : (
        <MemberPicker
            includesInactive
            title={SELECT_LABELS[parameter]}
            selectedIds={[filter[parameter]]}
            onSelect={selectId}
            onClose={onClose}
        />
    );
}

function FilterFieldsSheet({ filter, onChange, onOpenPicker, onClose }) {
    const { member } = useSession();
    const selectProps = { filter, onChange, onOpenPicker };
    const needsReassignment = Boolean(filter.needs_reassignment);

    function createSetter(parameter) {
        return (value) => onChange({ ...filter, [parameter]: value });
    }

    return (
        <Sheet title={SHEET_TITLE} onClose={onClose}>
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
            <FilterSelect {...selectProps} parameter="project_id" />
            <FilterSelect {...selectProps} parameter="assignee_id" />
            {member.is_admin && (
                <>
                    <FilterSelect {...selectProps} parameter="creator_id" />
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

/** The filter sheet. A project or member picker replaces it, in the same layer, until the picker closes. */
export function TaskFilterSheet({ onClose, ...filterProps }) {
    const [pickerParameter, setPickerParameter] = useState(null);
    const closeContent = pickerParameter ? () => setPickerParameter(null) : onClose;
    return (
        <ModalLayer label={SELECT_LABELS[pickerParameter] ?? SHEET_TITLE} animationType="none" onClose={closeContent}>
            {pickerParameter ? (
                <FilterValuePicker {...filterProps} parameter={pickerParameter} onClose={closeContent} />
            ) : (
                <FilterFieldsSheet {...filterProps} onOpenPicker={setPickerParameter} onClose={closeContent} />
            )}
        </ModalLayer>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    select: { flex: 1 },
    button: { flexGrow: 1, alignSelf: 'stretch' },
});
