import assert from 'node:assert/strict';

export function assertError(response, expectedStatus, expectedCode) {
    assert.deepEqual([response.status, response.body?.code], [expectedStatus, expectedCode]);
}

export function assertFieldErrors(response, expectedFieldErrors) {
    assertError(response, 400, 'validation_failed');
    assert.deepEqual(response.body.field_errors, expectedFieldErrors);
}
