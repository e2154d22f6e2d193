CREATE TABLE meetings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    organiser_id uuid NOT NULL,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    start_at timestamptz(3) NOT NULL,
    end_at timestamptz(3) NOT NULL,
    previous_start_at timestamptz(3),
    location text CHECK (char_length(location) <= 200),
    previous_location text,
    notes text CHECK (char_length(notes) <= 2000),
    state text NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'held', 'postponed', 'cancelled')),
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    deleted boolean NOT NULL DEFAULT false,
    -- Derived from location by deriveLocationColumns in src/locations/columns.js.
    physical_location text,
    conflict_hash text COLLATE "C",
    suggestion_hash text COLLATE "C",
    -- Referenced by meeting_attendees. Its index also serves the reminder scan.
    UNIQUE (start_at, id),
    FOREIGN KEY (org_id, organiser_id) REFERENCES members (org_id, id),
    CONSTRAINT meetings_duration_check CHECK (end_at > start_at AND end_at - start_at <= interval '24 hours')
);

CREATE INDEX meetings_organiser_idx ON meetings (organiser_id, start_at, id);
CREATE INDEX meetings_location_start_idx ON meetings (org_id, conflict_hash, start_at)
    WHERE NOT deleted AND conflict_hash IS NOT NULL;
CREATE INDEX meetings_location_organiser_idx ON meetings (org_id, conflict_hash, organiser_id)
    WHERE NOT deleted AND conflict_hash IS NOT NULL;
CREATE INDEX meetings_location_backfill_idx ON meetings (start_at)
    WHERE suggestion_hash IS NULL AND btrim(location) <> '';

CREATE TABLE meeting_attendees (
    meeting_id uuid NOT NULL,
    member_id uuid NOT NULL REFERENCES members,
    response text NOT NULL DEFAULT 'pending' CHECK (response IN ('pending', 'accepted', 'declined')),
    -- A copy of the meeting's, so that a member's meetings in any time range are one index range.
    start_at timestamptz(3) NOT NULL,
    PRIMARY KEY (meeting_id, member_id),
    FOREIGN KEY (start_at, meeting_id) REFERENCES meetings (start_at, id) ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE INDEX meeting_attendees_member_idx ON meeting_attendees (member_id, start_at, meeting_id);

-- Copies start_at, and skips an imported row for the organiser, whom visible_meetings would list twice.
CREATE FUNCTION prepare_meeting_attendee() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    is_organiser boolean;
BEGIN
    SELECT start_at, organiser_id = NEW.member_id INTO NEW.start_at, is_organiser
    FROM meetings WHERE id = NEW.meeting_id;
    IF is_organiser THEN
        RETURN NULL;
    END IF;
    RETURN NEW;
END
$$;

CREATE TRIGGER meeting_attendees_insert BEFORE INSERT ON meeting_attendees
FOR EACH ROW EXECUTE FUNCTION prepare_meeting_attendee();

-- Each meeting once for every member who can open it. Equivalent to canOpenMeeting in domain/src/meetings.
CREATE VIEW visible_meetings AS
SELECT viewers.viewer_id, viewers.start_at, viewers.id, org_id, organiser_id, title, end_at, previous_start_at,
    location, previous_location, notes, state, updated_at, suggestion_hash
FROM (
    SELECT organiser_id AS viewer_id, start_at, id FROM meetings
    UNION ALL
    SELECT member_id, start_at, meeting_id FROM meeting_attendees
) AS viewers
JOIN meetings USING (id)
WHERE NOT deleted;

-- One row per physical location, maintained by trigger, so that suggestions never aggregate all meetings.
CREATE TABLE physical_locations (
    org_id uuid NOT NULL REFERENCES organisations,
    conflict_hash text COLLATE "C" NOT NULL,
    -- True while undeleted meetings of at least three organisers have this location.
    is_shared boolean NOT NULL DEFAULT false,
    PRIMARY KEY (org_id, conflict_hash)
);

CREATE INDEX physical_locations_shared_idx ON physical_locations (org_id) WHERE is_shared;

CREATE FUNCTION refresh_physical_locations() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    affected record;
BEGIN
    -- The fixed order prevents a deadlock between two meetings that swap locations.
    FOR affected IN
        SELECT DISTINCT org_id, conflict_hash
        FROM (VALUES (OLD.org_id, OLD.conflict_hash), (NEW.org_id, NEW.conflict_hash)) AS keys (org_id, conflict_hash)
        WHERE conflict_hash IS NOT NULL
        ORDER BY conflict_hash
    LOOP
        -- Creates or locks the row. The next statement takes a new snapshot, so it counts concurrent writers.
        INSERT INTO physical_locations (org_id, conflict_hash) VALUES (affected.org_id, affected.conflict_hash)
        ON CONFLICT (org_id, conflict_hash) DO UPDATE SET is_shared = false WHERE false;

        -- A loose index scan: one probe per distinct organiser, and at most three.
        WITH RECURSIVE uses AS NOT MATERIALIZED (
            SELECT organiser_id FROM meetings
            WHERE org_id = affected.org_id AND conflict_hash = affected.conflict_hash AND NOT deleted
        ), organisers (id) AS (
            (SELECT organiser_id FROM uses ORDER BY 1 LIMIT 1)
            UNION ALL
            SELECT successor.organiser_id FROM organisers, LATERAL (
                SELECT organiser_id FROM uses WHERE organiser_id > organisers.id ORDER BY 1 LIMIT 1
            ) AS successor
        )
        UPDATE physical_locations SET is_shared = NOT is_shared
        WHERE org_id = affected.org_id AND conflict_hash = affected.conflict_hash
            AND is_shared <> EXISTS (SELECT FROM organisers OFFSET 2);
    END LOOP;
    RETURN NULL;
END
$$;

CREATE TRIGGER meetings_insert_or_delete AFTER INSERT OR DELETE ON meetings
FOR EACH ROW EXECUTE FUNCTION refresh_physical_locations();

CREATE TRIGGER meetings_location_update AFTER UPDATE ON meetings
FOR EACH ROW
WHEN (
    (OLD.conflict_hash, OLD.organiser_id, OLD.deleted)
    IS DISTINCT FROM (NEW.conflict_hash, NEW.organiser_id, NEW.deleted)
)
EXECUTE FUNCTION refresh_physical_locations();
