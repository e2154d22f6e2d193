import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getCountries } from 'libphonenumber-js/max';
import { parseLocation } from './parse.js';

const ALL_REGIONS = [null, ...getCountries()];

const ROOMS_AND_ADDRESSES = [
    'Room 4',
    'Room 4.01 (2nd floor)',
    'Rooms 1201-1202',
    'Conf.Room B',
    'Conf.Room/B',
    'Main.Office',
    'Booking.com HQ',
    'Zoom Room',
    'Phone Booth 2',
    'Pin Oak Room',
    'ID Lab',
    'Barnes & Noble',
    'Sala Teams',
    '12 Slack Lane, Derby DE22 3DS',
    'Via Roma, 12 - 00184 Roma',
    '1200-1250 Market St',
    '51.507351, -0.127758',
    'Hall 2, 08.01.2027, 10.00-11.00',
    '100-0005 東京都千代田区丸の内1-9-1',
    'Café Müller',
    '10115 Berlin',
    'Invalidenstraße 117 10115 Berlin',
    'Hauptstr. 12, 01067 Dresden',
    '221B Baker Street, London NW1 6XE',
    '1600 Amphitheatre Pkwy, Mountain View, CA 94043-1351',
    '55 rue du Faubourg Saint-Honoré, 75008 Paris',
    'Av. Paulista, 1578, 01310-200 São Paulo',
    'Level 3, 12/480 George St, Sydney NSW 2000',
    '14 MG Road, Bengaluru 560001',
    '〒100-0005 東京都千代田区丸の内1-9-1',
    '서울특별시 중구 세종대로 110',
    'Переговорная 3',
    'قاعة الاجتماعات ٢',
    '🚀',
];

// [text, kind, physicalText, ...action URLs]
const REGION_INDEPENDENT_CASES = [
    ['Video (https://meet.example.com/abc).', 'link', null, 'https://meet.example.com/abc'],
    ['meet.example.com/abc-def', 'link', null, 'https://meet.example.com/abc-def'],
    ['www.example.com', 'link', null, 'https://www.example.com'],
    ['HTTP://Intranet.Example.com:8080/Room', 'link', null, 'http://intranet.example.com:8080/Room'],
    ['https://zoom.example.com/j/2025550100', 'link', null, 'https://zoom.example.com/j/2025550100'],
    ['https://meet.example.com/a s3cr3t', 'link', null, 'https://meet.example.com/a'],
    ['https://meet.example.com/a / tulip', 'link', null, 'https://meet.example.com/a'],
    ['https://meet.example.com/a, Salasana: kukka', 'link', null, 'https://meet.example.com/a'],
    ['“https://meet.example.com/a”', 'link', null, 'https://meet.example.com/a'],
    ['\u202ahttps://meet.example.com/a\u202c', 'link', null, 'https://meet.example.com/a'],
    ['https://meet.example.com/aから参加', 'link', null, 'https://meet.example.com/a'],
    ['https://meet.example.com/会議', 'link', null, 'https://meet.example.com/会議'],
    ['https://meet.example.com/a please be on time', 'link', null, 'https://meet.example.com/a'],
    ['Anna is inviting you to a Zoom meeting. Topic: Pay example.com/j', 'link', null, 'https://example.com/j'],
    ['Join the meeting now<https://teams.example.com/l>', 'link', null, 'https://teams.example.com/l'],
    ['Join from the meeting link webex.example.com/j', 'link', null, 'https://webex.example.com/j'],
    ['Google Meet joining info Video call link: example.com/a', 'link', null, 'https://example.com/a'],
    ['Or dial: \u202a(GB) +44 20 7946 0958\u202c PIN: \u202a123 456\u202c#', 'phone', null, 'tel:+442079460958'],
    ['One tap mobile +12025550100,,845123# US (Chicago)', 'phone', null, 'tel:+12025550100,,845123%23'],
    ['Conference line +1 202 555 0100, participant code 4321', 'phone', null, 'tel:+12025550100'],
    ['Anna’s mobile +1 202 555 0100', 'phone', null, 'tel:+12025550100'],
    ['+1 202-555-0100,,4321#', 'phone', null, 'tel:+12025550100,,4321%23'],
    ['+12025550100,,845123#,,,,*99# US (New York)', 'phone', null, 'tel:+12025550100,,845123%23,,,,*99%23'],
    ['+1 202-555-0100,,202 555 0199#', 'phone', null, 'tel:+12025550100,,2025550199%23'],
    ['+1 202-555-0100 ext. 12', 'phone', null, 'tel:+12025550100,12'],
    ['+1 202-555-0100 PIN 202 555 0199', 'phone', null, 'tel:+12025550100'],
    ['+49 30 901820 4321#', 'phone', null, 'tel:+4930901820'],
    ['tel:+12025550100', 'phone', null, 'tel:+12025550100'],
    ['Call Anna on +44 (0)20 7946 0958', 'phone', null, 'tel:+442079460958'],
    ['+1 202 555 0100 / +44 20 7946 0958', 'phone', null, 'tel:+12025550100', 'tel:+442079460958'],
    ['Room 4 / https://meet.example.com/a?pwd=x', 'hybrid', 'Room 4', 'https://meet.example.com/a?pwd=x'],
    ['Room 4 (Zoom: https://meet.example.com/a)', 'hybrid', 'Room 4', 'https://meet.example.com/a'],
    ['https://meet.example.com/a or Room 1204', 'hybrid', 'Room 1204', 'https://meet.example.com/a'],
    ['会議室A（https://meet.example.com/a）', 'hybrid', '会議室A', 'https://meet.example.com/a'],
    ['12 Call Lane +44 20 7946 0958', 'hybrid', '12 Call Lane', 'tel:+442079460958'],
    ['Tel Aviv office example.com/a', 'hybrid', 'Tel Aviv office', 'https://example.com/a'],
    ['+1 202-555-0100, 4th floor', 'hybrid', '4th floor', 'tel:+12025550100'],
    ['https://meet.example.com/a;Room 4', 'hybrid', 'Room 4', 'https://meet.example.com/a'],
    ['https://meet.example.com/a (Boardroom)', 'hybrid', 'Boardroom', 'https://meet.example.com/a'],
    ['Main Conference / example.com/a', 'hybrid', 'Main Conference', 'https://example.com/a'],
    ['Room 4 on Teams', 'physical', 'Room 4'],
    ['In person - Room 4 (also online)', 'physical', 'Room 4'],
    ['Room 4, josé@example.com', 'physical', 'Room 4'],
    ['Room 4 192.0.2.10##4321', 'physical', 'Room 4'],
    ['Room 4 tel 123456', 'physical', 'Room 4'],
    ['12 High St, lockbox 4821', 'physical', '12 High St'],
    ['Microsoft Teams Meeting; Room 4', 'physical', 'Room 4'],
    ['Room 4 or Zoom', 'physical', 'Room 4'],
    ['Room 4 Zoom ID 845 123 4567 Passcode blue horse', 'physical', 'Room 4'],
    ['Passcode: blue horse, Room 4', 'physical', 'Room 4'],
    ['Meeting ID: 202 555 0100 Room 4', 'physical', 'Room 4'],
    ['Room 4 / Teams: 1234', 'physical', 'Room 4'],
    ['Room 4 4321#', 'physical', 'Room 4'],
    ['Room 4 meet.corp.internal/abc', 'physical', 'Room 4'],
    ['Room 4, anna@example.com', 'physical', 'Room 4'],
    ['Raum 2, Kenncode: aB3x', 'physical', 'Raum 2'],
    ['会議室A パスコード：abc', 'physical', '会議室A'],
    ['Room 4, ext. 4321', 'physical', 'Room 4'],
    ['Room 4 / 845 123', 'physical', 'Room 4'],
    ['Room 4 / 1-800-EXAMPLE', 'physical', 'Room 4'],
    ['Room 4 / MEET.CORP.INTERNAL/ABC', 'physical', 'Room 4'],
    ['Zoom ID 845 123 4567', 'online', null],
    ['Zoom meeting 202 555 0100', 'online', null],
    ['ID de réunion : 020 7946 0958', 'online', null],
    ['腾讯会议：202-555-0100', 'online', null],
    ['Microsoft Teams meeting Join on your computer, mobile app or room device', 'online', null],
    ['1:1 Zoom Call', 'online', null],
    ['オンライン会議', 'online', null],
    ['온라인', 'online', null],
    ['Reunión de Microsoft Teams', 'online', null],
    ['Webex Personal Room', 'online', null],
    ['Google Meet abc-defg-hij', 'online', null],
    ['Microsoft Teams Meeting', 'online', null],
    ['Online', 'online', null],
    ['Онлайн', 'online', null],
    ['javascript:alert(1)', 'online', null],
    ['zoommtg://zoom.example.com/join?confno=123', 'online', null],
    ['ftp://files.example.com/agenda', 'online', null],
    ['https://meet.example.com\\@other.example.com', 'online', null],
    ['TBD', 'unspecified', null],
    ['À définir', 'unspecified', null],
    ['N/A', 'unspecified', null],
    ['My office', 'unspecified', null],
    [null, 'unspecified', null],
];

// [text, region, physicalText with and without the region, action URL with the region]
const NATIONAL_NUMBER_CASES = [
    ['(202) 555-0100', 'US', null, 'tel:+12025550100'],
    ['01.99.00.12.34', 'FR', null, 'tel:+33199001234'],
    ['030 901820', 'DE', null, 'tel:+4930901820'],
    ['0044 20 7946 0958', 'DE', null, 'tel:+442079460958'],
    ['Room 4 202-555-0100', 'US', 'Room 4', 'tel:+12025550100'],
    ['Room 4/202-555-0100', 'US', 'Room 4', 'tel:+12025550100'],
    ['Room 401 (202) 555-0100', 'US', 'Room 401', 'tel:+12025550100'],
    ['Studio 2 - 020 7946 0958', 'GB', 'Studio 2', 'tel:+442079460958'],
    ['Boardroom, dial 020 7946 0958 PIN 1234', 'GB', 'Boardroom', 'tel:+442079460958'],
    ['020 7946 0958 2nd floor', 'GB', '2nd floor', 'tel:+442079460958'],
    ['020 7946 0958 ext. 12, Kitchen', 'GB', 'Kitchen', 'tel:+442079460958,12'],
    ['020 7946 0958,,1234 Room 4', 'GB', 'Room 4', 'tel:+442079460958,,1234'],
    ['会議室A ０３－１２３４－５６７８', 'JP', '会議室A', 'tel:+81312345678'],
];

function summariseLocation(text, region) {
    const { kind, physicalText, actions } = parseLocation(text, region);
    return [kind, physicalText, ...actions.map((action) => action.url)];
}

describe('parseLocation in every region', () => {
    const cases = [...ROOMS_AND_ADDRESSES.map((text) => [text, 'physical', text]), ...REGION_INDEPENDENT_CASES];
    for (const [text, ...expected] of cases) {
        test(String(text), () => {
            for (const region of ALL_REGIONS) {
                assert.deepEqual([region, ...summariseLocation(text, region)], [region, ...expected]);
            }
        });
    }
});

describe('a number without + is callable only with a region, and never part of physicalText', () => {
    for (const [text, region, physicalText, url] of NATIONAL_NUMBER_CASES) {
        test(text, () => {
            assert.deepEqual(summariseLocation(text, region).slice(1), [physicalText, url]);
            assert.deepEqual(summariseLocation(text, null).slice(1), [physicalText]);
        });
    }
});

test('a date is not a national number', () => {
    assert.deepEqual(parseLocation('Hall 2, from 2027-01-08', 'DE').actions, []);
});

test('an action is labelled with the host or number that it opens', () => {
    const { actions, displayText } = parseLocation('https://meet.example.com@other.example/a / +12025550100', null);
    assert.deepEqual(
        actions.map(({ type, label }) => [type, label]),
        [
            ['join', 'other.example'],
            ['call', '+1 202 555 0100'],
        ],
    );
    assert.equal(displayText, 'other.example / +12025550100');
});

test('conflictKey ignores spelling, links and passcodes, but not the room number', () => {
    const texts = ['Room 4', 'room4', 'ＲＯＯＭ　４', 'Room #4.', 'Room 4 / meet.example.com/a', 'Room 4, PIN 1234'];
    assert.deepEqual(new Set(texts.map((text) => parseLocation(text, null).conflictKey)), new Set(['room4']));
    assert.deepEqual(
        ['Room 4.1', 'Room 41', 'Café', 'Online'].map((text) => parseLocation(text, null).conflictKey),
        ['room4 1', 'room41', 'cafe', null],
    );
});

test('suggestionKey merges case, spacing and Unicode form, except in the path of a link', () => {
    function countKeys(...texts) {
        return new Set(texts.map((text) => parseLocation(text, null).suggestionKey)).size;
    }
    assert.equal(countKeys('Café Straße', ' CAFE\u0301  STRASSE'), 1);
    assert.equal(countKeys('Microsoft Teams', 'microsoft\u00a0teams'), 1);
    assert.equal(countKeys('Room 4 / meet.example.com/a', 'ROOM 4/ MEET.example.com/a'), 1);
    assert.equal(countKeys('meet.example.com/abc', 'meet.example.com/ABC'), 2);
});
