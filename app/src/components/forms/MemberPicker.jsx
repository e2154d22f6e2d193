import { memo, useMemo, useState } from 'react';
import { useMembers } from '../../hooks/useMembers.js';
import { useSearchResults } from '../../hooks/useSearchResults.js';
import { useSession } from '../../hooks/useSession.js';
import { formatMemberName } from '../../utils/textFormats.js';
import { MemberAvatar } from '../MemberAvatar.jsx';
import { PickerModal, PickerOption } from './PickerModal.jsx';

function getMemberSearchText(member) {
    return `${member.display_name} ${member.username}`;
}

const MemberOption = memo(function MemberOption({ member, isCurrentMember, onSelect, ...optionProps }) {
    return (
        <PickerOption
            {...optionProps}
            label={formatMemberName(member)}
            description={isCurrentMember ? 'You' : member.username}
            leading={<MemberAvatar member={member} size={40} />}
            onPress={() => onSelect(member.id)}
        />
    );
});

/**
 * Lists the members that were selected when it opened, then the signed-in member, then the others. An inactive member
 * is listed only if selected, or with `includesInactive`.
 */
export function MemberPicker({
    title,
    selectedIds,
    excludedId,
    isMultiple = false,
    includesInactive = false,
    onSelect,
    onClose,
}) {
    const { members, status, refresh } = useMembers();
    const currentMemberId = useSession().member.id;
    const [searchText, setSearchText] = useState('');
    const [initialIds] = useState(() => new Set(selectedIds));

    const candidates = useMemo(() => {
        function getRank({ id }) {
            return 2 * Number(initialIds.has(id)) + Number(id === currentMemberId);
        }
        return members
            .filter(({ id, active }) => id !== excludedId && (active || includesInactive || initialIds.has(id)))
            .sort((left, right) => getRank(right) - getRank(left));
    }, [members, excludedId, includesInactive, initialIds, currentMemberId]);

    return (
        <PickerModal
            title={title}
            doneLabel={isMultiple && `Done (${selectedIds.length})`}
            searchProps={{ label: 'Search members', value: searchText, onChangeText: setSearchText }}
            status={status}
            onRetry={refresh}
            emptyMessage="Nobody matches that name."
            onClose={onClose}
            data={useSearchResults(candidates, getMemberSearchText, searchText)}
            renderItem={({ item: member }) => (
                <MemberOption
                    member={member}
                    isCurrentMember={member.id === currentMemberId}
                    isMultiple={isMultiple}
                    isSelected={selectedIds.includes(member.id)}
                    onSelect={onSelect}
                />
            )}
        />
    );
}
