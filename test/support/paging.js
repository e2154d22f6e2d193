import assert from 'node:assert/strict';

/** Returns the items of every page of the list at `path`, and asserts that each page but the last has `query.limit`. */
export async function listAllPages(testServer, member, path, query) {
    const { status, body } = await testServer.callApi(member, 'GET', path, { query });
    assert.equal(status, 200);
    if (body.next_cursor === null) {
        return body.items;
    }
    assert.equal(body.items.length, query.limit);
    return [...body.items, ...(await listAllPages(testServer, member, path, { ...query, cursor: body.next_cursor }))];
}
