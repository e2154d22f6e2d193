-- The time as of which progress_counters counts the task as overdue or not. Any value gives exact figures, because a
-- read corrects for the tasks that are due between this time and its own. A recent value keeps those tasks few.
ALTER TABLE tasks ADD COLUMN counted_at timestamptz(3) NOT NULL DEFAULT now();

CREATE INDEX tasks_counted_overdue_idx ON tasks (org_id, (due_at < counted_at), due_at)
    WHERE NOT deleted AND state IN ('todo', 'in_progress');

-- What one task adds to each count. It returns a table, of one row, so that the planner inlines it.
CREATE FUNCTION count_task(state text, due_at timestamptz, completed_at timestamptz, as_of timestamptz)
RETURNS TABLE (
    todo_count integer, in_progress_count integer, done_count integer, cancelled_count integer,
    overdue_count integer, on_time_count integer
) LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT
        (state = 'todo')::integer,
        (state = 'in_progress')::integer,
        (state = 'done')::integer,
        (state = 'cancelled')::integer,
        (state IN ('todo', 'in_progress') AND due_at < as_of)::integer,
        (completed_at <= due_at IS TRUE)::integer
$$;

-- The sums of count_task. Each statement on tasks appends its differences, and compactProgressCounters merges them.
-- Only the sum of a group's rows is meaningful: a single row can be negative.
CREATE TABLE progress_counters (
    org_id uuid NOT NULL,
    -- True when group_id is a project, or null for the tasks without one. False when it is an assignee.
    is_project boolean NOT NULL,
    group_id uuid,
    todo_count integer NOT NULL,
    in_progress_count integer NOT NULL,
    done_count integer NOT NULL,
    cancelled_count integer NOT NULL,
    overdue_count integer NOT NULL,
    on_time_count integer NOT NULL
);

-- Logical replication rejects a DELETE from a table that has neither a primary key nor this.
ALTER TABLE progress_counters REPLICA IDENTITY FULL;

-- Adds (argument 1) or subtracts (argument -1) changed_rows. It only inserts, so it never waits for a row lock, and
-- its cost does not depend on the earlier statements of the transaction.
CREATE FUNCTION adjust_progress_counters() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    factor integer := TG_ARGV[0];
BEGIN
    INSERT INTO progress_counters
    SELECT
        org_id, is_project IS TRUE, group_id, factor * sum(todo_count), factor * sum(in_progress_count),
        factor * sum(done_count), factor * sum(cancelled_count), factor * sum(overdue_count),
        factor * sum(on_time_count)
    FROM (
        -- One row for the project, then one for each assignee, in which the shorter array leaves is_project null.
        SELECT org_id, unnest(ARRAY[true]) AS is_project, unnest(project_id || assignee_ids) AS group_id, counts.*
        FROM changed_rows, count_task(state, due_at, completed_at, counted_at) AS counts
        WHERE NOT deleted
    ) AS changes
    GROUP BY org_id, is_project, group_id;
    RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted_tasks AFTER INSERT ON tasks
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION adjust_progress_counters('1');
CREATE TRIGGER count_deleted_tasks AFTER DELETE ON tasks
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION adjust_progress_counters('-1');
CREATE TRIGGER count_old_tasks AFTER UPDATE ON tasks
    REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION adjust_progress_counters('-1');
CREATE TRIGGER count_new_tasks AFTER UPDATE ON tasks
    REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION adjust_progress_counters('1');

CREATE FUNCTION clear_progress_counters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- A DELETE would miss the rows that a concurrent compaction inserts.
    TRUNCATE progress_counters;
    RETURN NULL;
END
$$;

CREATE TRIGGER count_truncated_tasks AFTER TRUNCATE ON tasks EXECUTE FUNCTION clear_progress_counters();
