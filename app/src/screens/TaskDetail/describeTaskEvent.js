import { diffIdLists } from '@crewdue/domain/idLists';
import { EDITABLE_TASK_FIELDS } from '@crewdue/domain/tasks/writes';
import { TASK_PRIORITY_CHIPS, TASK_STATE_CHIPS, TASK_STATE_ICONS } from '../../constants/taskLabels.js';
import { formatCalendarDay, formatClockTime } from '../../utils/dateFormats.js';
import { formatMemberName } from '../../utils/textFormats.js';

function createChangeFormatter(label, formatValue) {
    return ({ from, to }, context) => {
        const [fromText, toText] = [from, to].map((value) => (value === null ? 'None' : formatValue(value, context)));
        return `${label}: ${fromText} → ${toText}`;
    };
}

function formatTimestamp(timestamp, { now }) {
    return `${formatCalendarDay(timestamp, now)} ${formatClockTime(timestamp)}`;
}

function formatAssigneeChange({ from, to }, { membersById }) {
    const { addedIds, removedIds } = diffIdLists(from, to);
    return Object.entries({ Assigned: addedIds, Unassigned: removedIds })
        .filter(([, memberIds]) => memberIds.length > 0)
        .map(
            ([label, memberIds]) =>
                `${label}: ${memberIds.map((id) => formatMemberName(membersById.get(id))).join(', ')}`,
        );
}

const CHANGE_FORMATTERS = {
    title: createChangeFormatter('Title', (title) => `“${title}”`),
    description: ({ from, to }) => `Description ${to === null ? 'removed' : from === null ? 'added' : 'changed'}`,
    assignee_ids: formatAssigneeChange,
    start_at: createChangeFormatter('Start', formatTimestamp),
    due_at: createChangeFormatter('Due', formatTimestamp),
    priority: createChangeFormatter('Priority', (priority) => TASK_PRIORITY_CHIPS[priority].label),
    project_id: createChangeFormatter(
        'Project',
        (id, { projectsById }) => projectsById.get(id)?.name ?? 'A new project',
    ),
};

const STATE_CHANGE_VERBS = {
    todo: 'moved it back',
    in_progress: 'started it',
    done: 'completed it',
    cancelled: 'cancelled it',
};
const REOPENING_VERBS = { done: 'reopened it', cancelled: 'restored it' };

function describeStateChange({ from_state: fromState, to_state: toState }) {
    const [fromChip, toChip] = [TASK_STATE_CHIPS[fromState], TASK_STATE_CHIPS[toState]];
    // In an event imported by SQL, either state can be null or any text.
    if (!fromChip || !toChip) {
        return { icon: 'edit-2', tone: 'info', action: 'changed the state', lines: toChip ? [toChip.label] : [] };
    }
    return {
        icon: TASK_STATE_ICONS[toState],
        tone: toChip.tone,
        action: REOPENING_VERBS[fromState] ?? STATE_CHANGE_VERBS[toState],
        lines: [`${fromChip.label} → ${toChip.label}`],
    };
}

const EVENT_DESCRIBERS = {
    created: () => ({ icon: 'plus', tone: 'info', action: 'created the task', lines: [] }),
    comment: ({ text }) => ({ icon: 'message-circle', tone: 'info', action: 'commented', lines: [text] }),
    state_changed: describeStateChange,
    // An event imported by SQL has no `changes`.
    edited: ({ changes }, context) => ({
        icon: 'edit-2',
        tone: 'warning',
        action: 'edited it',
        lines: EDITABLE_TASK_FIELDS.filter((field) => changes?.[field]).flatMap((field) =>
            CHANGE_FORMATTERS[field](changes[field], context),
        ),
    }),
};

/** Returns { icon, tone, action, lines } for the timeline. `context` is { membersById, projectsById, now }. */
export function describeTaskEvent(event, context) {
    return EVENT_DESCRIBERS[event.kind](event, context);
}
