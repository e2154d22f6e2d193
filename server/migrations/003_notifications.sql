CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders notifications that share a created_at.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    member_id uuid NOT NULL REFERENCES members,
    kind text NOT NULL CHECK (
        kind IN (
            'task_assigned', 'task_changed', 'task_commented', 'task_completed', 'task_reminder', 'task_overdue',
            'meeting_invite', 'meeting_changed', 'meeting_reminder'
        )
    ),
    target_type text NOT NULL CHECK (target_type IN ('task', 'meeting')),
    target_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL DEFAULT '',
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX notifications_member_idx ON notifications (member_id, created_at, sequence_number);
CREATE INDEX notifications_unread_idx ON notifications (member_id) WHERE NOT read;

-- A member without a row has DEFAULT_PREFERENCES.
CREATE TABLE preferences (
    member_id uuid PRIMARY KEY REFERENCES members,
    push boolean NOT NULL,
    email boolean NOT NULL,
    sms boolean NOT NULL,
    lead_minutes integer NOT NULL CHECK (lead_minutes IN (15, 30, 60, 1440)),
    -- An IANA name. NULL means the organisation's timezone.
    timezone text
);

CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid NOT NULL REFERENCES members,
    -- The session that registered the device: sign-out, expiry and deactivation delete it, and so the device.
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    push_token text NOT NULL UNIQUE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX devices_member_idx ON devices (member_id);
CREATE INDEX devices_session_idx ON devices (session_id);
