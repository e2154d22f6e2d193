import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSuggestions, narrowSuggestions } from './suggestions.js';

const LOCATIONS = ['Boardroom', 'Room 4', 'Café Müller', 'Αίθουσα Συσκέψεων', 'Переговорная', '会議室A', 'İzmir Ofisi'];

test('narrowSuggestions ignores case, accents and spacing in any script, and ranks prefixes first', () => {
    const items = LOCATIONS.map((location) => ({ location, is_shared: false }));
    const cases = [
        ['', LOCATIONS],
        ['cafe', ['Café Müller']],
        ['muller caf', ['Café Müller']],
        ['room', ['Room 4', 'Boardroom']],
        ['ROOM4', ['Room 4']],
        ['Room 4', []],
        ['ΑΙΘΟΥΣ', ['Αίθουσα Συσκέψεων']],
        ['перег', ['Переговорная']],
        ['会議', ['会議室A']],
        ['izmir', ['İzmir Ofisi']],
        ['.*', []],
    ];
    for (const [typedText, expectedLocations] of cases) {
        const locations = narrowSuggestions(buildSuggestions(items, null), typedText).map((item) => item.location);
        assert.deepEqual(locations, expectedLocations);
    }
});

test('buildSuggestions keeps the first spelling of a location, shared if any spelling is', () => {
    const items = [
        { location: 'Café Müller', is_shared: false },
        { location: 'Room 4', is_shared: false },
        { location: 'CAFE\u0301  MU\u0308LLER', is_shared: true },
    ];
    assert.deepEqual(
        buildSuggestions(items, null).map((suggestion) => [suggestion.location, suggestion.is_shared]),
        [
            ['Café Müller', true],
            ['Room 4', false],
        ],
    );
});
