const COUNT_FORMAT = new Intl.NumberFormat('en');
const MAX_SUMMARISED_NAME_COUNT = 2;

/** "12,500" */
export function formatCount(count) {
    return COUNT_FORMAT.format(count);
}

/** "1 task" or "2 tasks". */
export function formatQuantity(count, singularNoun) {
    return `${formatCount(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns the first letter of the first and of the last word of `name`. */
export function deriveInitials(name) {
    const letters = name
        .normalize('NFC')
        .split(/\s+/)
        .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
    return (letters.length > 1 ? letters[0] + letters.at(-1) : (letters[0] ?? '?')).toUpperCase();
}

/** `member` is undefined while the member list has not loaded. */
export function formatMemberName(member) {
    if (!member) {
        return 'A colleague';
    }
    return member.active ? member.display_name : `${member.display_name} (inactive)`;
}

/** "Ana Ruiz, Ben Cole" or "Ana Ruiz, Ben Cole and 3 more". */
export function summariseMemberNames(memberIds, membersById) {
    const names = memberIds
        .slice(0, MAX_SUMMARISED_NAME_COUNT)
        .map((memberId) => formatMemberName(membersById.get(memberId)));
    const omittedCount = memberIds.length - names.length;
    return names.join(', ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
}
