import { deriveInitials, summariseMemberNames } from './textFormats.js';

test.each([
    ['Ana María Ruiz', 'AR'],
    ['  e\u0301mile  ', 'É'],
    ['Иван (продажи)', 'ИП'],
    ['𠮷田 太郎', '𠮷太'],
    ['🙂', '?'],
])('deriveInitials of "%s" is "%s"', (name, expectedInitials) => {
    expect(deriveInitials(name)).toBe(expectedInitials);
});

test('summariseMemberNames marks inactive members and counts the rest', () => {
    const membersById = new Map([
        ['a', { display_name: 'Ana', active: true }],
        ['b', { display_name: 'Ben', active: false }],
    ]);
    expect(summariseMemberNames(['a', 'b', 'c', 'd'], membersById)).toBe('Ana, Ben (inactive) and 2 more');
});
