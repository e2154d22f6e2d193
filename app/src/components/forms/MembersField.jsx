import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { useMembers } from '../../hooks/useMembers.js';
import { summariseMemberNames } from '../../utils/textFormats.js';
import { toggleValue } from '../../utils/toggleValue.js';
import { AvatarStack } from '../MemberAvatar.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { MemberPicker } from './MemberPicker.jsx';
import { SelectButton } from './SelectButton.jsx';

/** Holds the selection until it closes, so that a tap does not revalidate and re-render the editor below. */
function MultipleMemberPicker({ initialIds, onClose, ...pickerProps }) {
    const [selectedIds, setSelectedIds] = useState(initialIds);
    const toggleMember = useCallback((memberId) => setSelectedIds((ids) => toggleValue(ids, memberId)), []);
    return (
        <MemberPicker
            {...pickerProps}
            isMultiple
            selectedIds={selectedIds}
            onSelect={toggleMember}
            onClose={() => onClose(selectedIds)}
        />
    );
}

/** A member multi-select bound to the id list `name` of a react-hook-form `control`. */
export function MembersField({ control, name, label, placeholder, isOptional, excludedId }) {
    const {
        field: { value: memberIds, onChange },
        fieldState: { error, invalid },
    } = useController({ control, name });
    const { membersById } = useMembers();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const hasMembers = memberIds.length > 0;

    function closePicker(selectedIds) {
        setIsPickerOpen(false);
        onChange(selectedIds);
    }

    return (
        <FieldFrame label={label} isOptional={isOptional} error={error?.message}>
            <SelectButton
                label={label}
                icon="users"
                leading={hasMembers ? <AvatarStack memberIds={memberIds} membersById={membersById} /> : null}
                value={hasMembers ? summariseMemberNames(memberIds, membersById) : null}
                placeholder={placeholder}
                isInvalid={invalid}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <MultipleMemberPicker
                    title={label}
                    initialIds={memberIds}
                    excludedId={excludedId}
                    onClose={closePicker}
                />
            )}
        </FieldFrame>
    );
}
