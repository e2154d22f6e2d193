// Bounds the plan memory of each connection. Further statement texts still run, but unprepared.
const MAX_PREPARED_STATEMENT_COUNT = 400;

const statementNamesByText = new Map();

/** SQL text split at its parameters. It is also a pg query config: `name`, `text` and `values`. */
class SqlFragment {
    constructor(segments, values) {
        this.segments = segments;
        this.values = values;
    }

    get text() {
        return this.segments.reduce((text, segment, index) => `${text}$${index}${segment}`);
    }

    get name() {
        const { text } = this;
        if (!statementNamesByText.has(text) && statementNamesByText.size < MAX_PREPARED_STATEMENT_COUNT) {
            statementNamesByText.set(text, `statement_${statementNamesByText.size}`);
        }
        return statementNamesByText.get(text);
    }
}

/**
 * Template tag for a statement that `query()` runs as a named prepared statement. An interpolated fragment is
 * inlined, and any other value becomes a parameter.
 */
export function sql(literals, ...expressions) {
    const segments = [literals[0]];
    const values = [];
    expressions.forEach((expression, index) => {
        if (expression instanceof SqlFragment) {
            segments[segments.length - 1] += expression.segments[0];
            segments.push(...expression.segments.slice(1));
            values.push(...expression.values);
            segments[segments.length - 1] += literals[index + 1];
        } else {
            values.push(expression);
            segments.push(literals[index + 1]);
        }
    });
    return new SqlFragment(segments, values);
}

export function joinSql(fragments, separator) {
    return sql([...fragments.map((_, index) => (index === 0 ? '' : separator)), ''], ...fragments);
}

/** Returns `statement` unnamed, so that PostgreSQL plans it for its parameter values on every execution. */
export function withCustomPlan(statement) {
    return { text: statement.text, values: statement.values };
}
