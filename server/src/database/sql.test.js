import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinSql, sql, withCustomPlan } from './sql.js';

test('sql numbers the parameters of nested fragments in order', () => {
    const conditions = joinSql([sql`a = ${"'; --"}`, sql`b = ANY(${[1, 2]})`, sql`${sql`c IS NULL`}`], ' AND ');
    const statement = sql`SELECT ${sql`id`}, ${0} FROM items WHERE ${conditions} LIMIT ${null}`;

    assert.equal(statement.text, 'SELECT id, $1 FROM items WHERE a = $2 AND b = ANY($3) AND c IS NULL LIMIT $4');
    assert.deepEqual(statement.values, [0, "'; --", [1, 2], null]);
});

test('an object that only resembles a fragment is a parameter', () => {
    assert.equal(sql`SELECT ${{ segments: ['1'], values: [] }}`.text, 'SELECT $1');
});

test('joinSql of no fragments is empty', () => {
    assert.equal(joinSql([], ', ').text, '');
});

test('statements share a name exactly when they share their text', () => {
    assert.equal(sql`SELECT ${1}`.name, sql`${sql`SELECT`} ${2}`.name);
    assert.notEqual(sql`SELECT ${1}`.name, sql`SELECT ${1} + 1`.name);
    assert.deepEqual(withCustomPlan(sql`SELECT ${1}`), { text: 'SELECT $1', values: [1] });
});

test('the number of prepared statements is bounded', () => {
    const names = Array.from({ length: 1_000 }, (_, index) => sql([`SELECT ${index}`]).name);

    assert.equal(typeof names[0], 'string');
    assert.equal(names.at(-1), undefined);
    assert.equal(sql`SELECT 0`.name, names[0]);
});
