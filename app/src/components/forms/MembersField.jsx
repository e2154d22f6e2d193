import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useMembers } from '../../hooks/useMembers.js';
import { summariseMemberNames } from '../../utils/textFormats.js';
import { toggleValue } from '../../utils/toggleValue.js';
import { AvatarStack } from '../MemberAvatar.jsx';
import { FieldFrame } from './FieldFrame.jsx';
import { MemberPicker } from './MemberPicker.jsx';
import { SelectButton } from './SelectButton.jsx';

/** A member multi-select bound to the id list `name` of a react-hook-form `control`. */
export function MembersField({ control, name, label, placeholder, isOptional, excludedId }) {
    const {
        field: { value: memberIds, onChange },
        fieldState: { error, invalid },
    } = useController({ control, name });
    const { membersById } = useMembers();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const hasMembers = memberIds.length > 0;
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
                <MemberPicker
                    isMultiple
                    title={label}
                    selectedIds={memberIds}
                    excludedId={excludedId}
                    onSelect={(memberId) => onChange(toggleValue(memberIds, memberId))}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </FieldFrame>
    );
}
