-- A reminder has one 'in_app' row, and one more for each channel that was usable when the reminder came due.
CREATE TABLE reminder_logs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_type text NOT NULL CHECK (target_type IN ('task', 'meeting')),
    target_id uuid NOT NULL,
    -- The task's due_at or the meeting's start_at: a moved target is reminded of again.
    target_at timestamptz(3) NOT NULL,
    member_id uuid NOT NULL REFERENCES members,
    channel text NOT NULL CHECK (channel IN ('in_app', 'push', 'email', 'sms')),
    kind text NOT NULL CHECK (kind IN ('before_due', 'overdue', 'before_meeting')),
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'failed', 'skipped')),
    attempt_count integer NOT NULL DEFAULT 0,
    sent_at timestamptz(3),
    UNIQUE (target_id, member_id, kind, target_at, channel)
);
