export const MEETING_STATE_CHIPS = {
    scheduled: { label: 'Scheduled', tone: 'active' },
    held: { label: 'Held', tone: 'success' },
    postponed: { label: 'Postponed', tone: 'warning' },
    cancelled: { label: 'Cancelled', tone: 'muted' },
};

export const ATTENDEE_RESPONSE_CHIPS = {
    accepted: { label: 'Accepted', tone: 'success' },
    pending: { label: 'Pending', tone: 'neutral' },
    declined: { label: 'Declined', tone: 'critical' },
};

export const LOCATION_KIND_ICONS = {
    physical: 'map-pin',
    hybrid: 'map-pin',
    link: 'video',
    phone: 'phone',
    online: 'globe',
    unspecified: 'map-pin',
};

export const LOCATION_ACTIONS = { join: { verb: 'Join', icon: 'video' }, call: { verb: 'Call', icon: 'phone' } };
