import { describeError } from './errorMessages.js';
import { shortenText } from './shortenText.js';
import { formatQuantity } from './textFormats.js';

const MAX_TOAST_TITLE_LENGTH = 40;

const ACTION_PHRASES = {
    edit: 'Edit to',
    changeState: 'State change of',
    comment: 'Comment on',
    respond: 'Reply to',
    delete: 'Deletion of',
};

export function formatChangeCount(changeCount) {
    return formatQuantity(changeCount, 'change');
}

/** Names a queued write, as in `Comment on “Order tiles”`. */
export function describeWrite({ targetType, action, title }) {
    return `${action === 'create' ? `New ${targetType}` : ACTION_PHRASES[action]} “${title}”`;
}

/** Returns the toast for a rejected write and the `dependentCount` later writes that were dropped with it. */
export function describeRejectedWrite(write, dependentCount) {
    const subject = describeWrite({ ...write, title: shortenText(write.title, MAX_TOAST_TITLE_LENGTH) });
    const predicate = dependentCount > 0 ? `and ${formatChangeCount(dependentCount)} to it were` : 'was';
    return `${subject} ${predicate} not saved. ${describeError(write.error)}`;
}
