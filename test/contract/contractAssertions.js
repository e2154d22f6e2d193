import assert from 'node:assert/strict';
import { API_MARKER_HEADER } from '@crewdue/domain/apiMarker';

/** Asserts the status, the marker header and that the body has exactly the fields of `schema`, and returns the body. */
export function expectBody(response, expectedStatus, schema) {
    assert.equal(response.status, expectedStatus, JSON.stringify(response.body));
    assert.equal(response.headers[API_MARKER_HEADER], '1');
    assert.deepEqual(response.body, schema ? schema.parse(response.body) : null);
    return response.body;
}

export function expectError({ status, headers, body }, expectedStatus, expectedCode, expectedDetails = {}) {
    const { message, ...fields } = body;
    assert.equal(headers[API_MARKER_HEADER], '1');
    assert.equal(typeof message, 'string');
    assert.deepEqual({ status, ...fields }, { status: expectedStatus, code: expectedCode, ...expectedDetails });
}
