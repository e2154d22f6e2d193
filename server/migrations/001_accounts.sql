CREATE TABLE organisations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (name <> ''),
    timezone text NOT NULL,
    week_start_day text NOT NULL DEFAULT 'monday' CHECK (week_start_day IN ('monday', 'sunday', 'saturday')),
    phone_region text CHECK (phone_region ~ '^[A-Z]{2}$'),
    -- Marks the organisation that the configuration describes and the CRM's accounts belong to.
    is_primary boolean NOT NULL DEFAULT false,
    -- Null until an account sync has succeeded.
    accounts_synced_at timestamptz(3),
    created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX organisations_primary_key ON organisations (is_primary) WHERE is_primary;

CREATE TABLE members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organisations,
    -- Null for a member that was imported by SQL and has no CRM account.
    crm_id text,
    username text NOT NULL CHECK (username <> ''),
    display_name text NOT NULL CHECK (display_name <> ''),
    email text,
    phone text CHECK (phone ~ '^\+[1-9][0-9]{1,14}$'),
    is_admin boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true,
    UNIQUE (org_id, id),
    UNIQUE (org_id, crm_id)
);

CREATE UNIQUE INDEX members_active_username_key ON members (org_id, username) WHERE active;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- SHA-256 of the bearer token.
    token_hash bytea NOT NULL UNIQUE,
    member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    last_used_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX sessions_member_id_idx ON sessions (member_id);

CREATE FUNCTION delete_member_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM sessions WHERE member_id = NEW.id;
    RETURN NULL;
END;
$$;

-- Fires on reactivation too, which removes a session that a sign-in inserted concurrently with the deactivation.
CREATE TRIGGER members_delete_sessions AFTER UPDATE OF active ON members
FOR EACH ROW WHEN (OLD.active <> NEW.active) EXECUTE FUNCTION delete_member_sessions();

-- Sign-in attempts that hold throttle quota: those in flight, and recent failures. A success deletes its row.
CREATE TABLE sign_in_attempts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- Hashed because a password is sometimes typed into the username field.
    username_hash bytea NOT NULL,
    client_address text NOT NULL,
    status text NOT NULL CHECK (status IN ('in_flight', 'rejected_by_crm', 'rejected_locally', 'timed_out')),
    -- When the attempt started or, once it has failed, when it ended.
    updated_at timestamptz(3) NOT NULL
);

CREATE INDEX sign_in_attempts_updated_at_idx ON sign_in_attempts (updated_at);
