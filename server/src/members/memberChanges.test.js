import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeMemberChanges } from './memberChanges.js';

const ACCOUNT = { crm_id: '1', username: 'Ana', display_name: null, email: null, phone: null, is_admin: false };

const CASES = [
    ['username', ' Ana.Ruiz ', 'ana.ruiz'],
    ['display_name', '  Ana \n Ruiz', 'Ana Ruiz'],
    ['display_name', null, 'ana'],
    ['display_name', 'Ana\u0000', 'ana'],
    ['email', " o'neil+work@example.co.uk ", "o'neil+work@example.co.uk"],
    ['email', '', null],
    ['email', 'not an address', null],
    ['email', 'ana@example.com, ben@example.com', null],
    ['email', 'ana@example.com\r\nBcc: ben@example.com', null],
    ['phone', '+44 (0)7911 123456', '+447911123456'],
    ['phone', '07911 123456', '+447911123456', 'GB'],
    ['phone', '0049 151 23456789', '+4915123456789', 'GB'],
    ['phone', '07911 123456', null],
    ['phone', '+44 20 7946 0000 ext. 12', null],
    ['phone', '+49 30 1234567890123', null],
    ['phone', '123', null, 'GB'],
    ['phone', '4321', null, 'DE'],
    ['phone', 'ask reception', null, 'GB'],
];

for (const [field, text, expectedValue, phoneRegion = null] of CASES) {
    test(`${field} ${JSON.stringify(text)} in region ${phoneRegion} is mirrored as ${expectedValue}`, () => {
        const { createdMembers } = computeMemberChanges([], [{ ...ACCOUNT, [field]: text }], { phoneRegion });
        assert.equal(createdMembers[0][field], expectedValue);
    });
}
