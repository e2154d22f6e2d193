import pg from 'pg';

// SQLSTATE classes: connection exception, invalid authorisation, unknown database, insufficient resources and operator
// intervention (shutdown, statement timeout). 25006 is a write on a standby, and 25P03 an idle transaction timeout.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|57|25006|25P03)/;

// pg and pg-pool give these errors no code.
const CONNECTION_ERROR_MESSAGE =
    /^(Connection terminated|Client has encountered a connection error|timeout (exceeded|expired)|Query read timeout)/;

/** Returns whether a query's `error` means that PostgreSQL is down or overloaded, as opposed to a faulty statement. */
export function isDatabaseUnavailable(error) {
    if (error instanceof pg.DatabaseError) {
        return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(error.code);
    }
    // A host name with several addresses fails with one socket error for each.
    if (error instanceof AggregateError) {
        return error.errors.some(isDatabaseUnavailable);
    }
    return error.syscall !== undefined || CONNECTION_ERROR_MESSAGE.test(error.message);
}

/** Returns the cause of a failed connection or migration as one line. */
export function describeDatabaseError(error) {
    if (error.message.includes('client password must be')) {
        return 'PostgreSQL requires a password and the URL has none';
    }
    // An AggregateError has no message, and node-pg-migrate puts stack traces into its messages.
    return error.message.split('\n')[0] || error.code;
}
