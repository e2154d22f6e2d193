export const TASK_STATE_CHIPS = {
    todo: { label: 'To do', tone: 'neutral' },
    in_progress: { label: 'In progress', tone: 'active' },
    done: { label: 'Done', tone: 'success' },
    cancelled: { label: 'Cancelled', tone: 'muted' },
};

export const TASK_STATE_ICONS = { todo: 'circle', in_progress: 'play', done: 'check', cancelled: 'slash' };

export const TASK_PRIORITY_CHIPS = {
    low: { label: 'Low', tone: 'muted' },
    normal: { label: 'Normal', tone: 'info' },
    high: { label: 'High', tone: 'warning' },
    urgent: { label: 'Urgent', tone: 'critical' },
};

function listChipOptions(chips) {
    return Object.entries(chips).map(([value, { label }]) => ({ value, label }));
}

export const TASK_STATE_OPTIONS = listChipOptions(TASK_STATE_CHIPS);
export const TASK_PRIORITY_OPTIONS = listChipOptions(TASK_PRIORITY_CHIPS);
