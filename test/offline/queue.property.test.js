import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeWrite } from '@crewdue/app/src/utils/writeDescriptions.js';
import fc from 'fast-check';
import { createMeeting } from '../support/meetingFixtures.js';
import { createScenario, listToastMessages } from './support/scenario.js';
import { COLLEAGUE_FIELDS, SEQUENCE_STEPS, skipEventLoopTurns } from './support/sequenceSteps.js';

const SEED = 20270108;
const SEQUENCE_COUNT = 1000;

// Latencies are counted in turns of the event loop, so they do not depend on the speed of the machine.
const sequenceArbitrary = fc.record({
    latencies: fc.record({ read: fc.nat(12), write: fc.nat(4), storage: fc.nat(1) }),
    steps: fc.array(
        fc.record({
            name: fc.oneof(
                ...Object.entries(SEQUENCE_STEPS).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight })),
            ),
            choice: fc.noBias(fc.nat(959)),
            turnCount: fc.nat(5),
        }),
        { minLength: 1, maxLength: 30, size: 'max' },
    ),
});

/** Delays the device's requests, and records in `run.commits` each write that the server applies. */
function instrumentDevice(run, latencies) {
    const { device, server } = run;
    const { idempotencyRecords, tasks, meetings } = server.database;
    device.beforeStorageOperation = () => skipEventLoopTurns(latencies.storage);
    device.interceptRequest = (config, sendRequest) => {
        const targetId = config.url.split('/')[2];
        const replacedItem = tasks.get(targetId) ?? meetings.get(targetId);
        const recordCount = idempotencyRecords.size;
        const response = sendRequest(config);
        if (idempotencyRecords.size > recordCount) {
            run.commits.push({ writeId: config.headers.get('Idempotency-Key'), replacedItem });
        }
        return response.finally(() => skipEventLoopTurns(config.method === 'get' ? latencies.read : latencies.write));
    };
}

async function startRun(scenario, latencies) {
    const { server, member, colleague, task, device } = scenario;
    const inactiveMember = server.addMember({ username: 'cleo' });
    server.database.members.get(inactiveMember.id).active = false;
    const invitation = await createMeeting(server, colleague, { attendee_ids: [member.id] });
    await device.loadList('meeting');
    await device.scope.flushCache();
    let textCount = 0;
    const run = {
        ...scenario,
        inactiveMember,
        invitation,
        targets: [
            { targetType: 'task', targetId: task.id },
            { targetType: 'meeting', targetId: invitation.id },
        ],
        editor: null,
        writesById: new Map(),
        commits: [],
        contestedIds: new Set(),
        seenTextsByTitle: new Map(),
        generateText: () => `Text ${++textCount}`,
    };
    instrumentDevice(run, latencies);
    return run;
}

/** Returns whether anything but the member's own earlier edits can make the server reject `write`. */
function hasRejectionCause({ writesById, contestedIds, inactiveMember }, write) {
    const writes = [...writesById.values()].filter(({ targetId }) => targetId === write.targetId);
    const earlierWrites = writes.slice(0, writes.indexOf(write));
    return (
        contestedIds.has(write.targetId) ||
        Boolean(writes[0].body?.assignee_ids?.includes(inactiveMember.id)) ||
        earlierWrites.some(({ action }) => action === 'delete')
    );
}

/** A write that nothing can reject is on screen at every moment: pending, in flight, acknowledged or restored. */
function assertWritesAreDisplayed(run) {
    const displayedItems = [...run.device.readList('task'), ...run.device.readList('meeting')];
    for (const { targetType, targetId } of run.targets) {
        const writes = [...run.writesById.values()].filter(
            (write) => write.targetId === targetId && !hasRejectionCause(run, write),
        );
        const item = displayedItems.find(({ id }) => id === targetId);
        if (writes.some(({ action }) => action === 'delete')) {
            assert.equal(item, undefined);
        } else if (writes.length > 0) {
            assert.ok(item, `${targetType} ${targetId} is not in its list`);
            const body = Object.assign({}, ...writes.map((write) => write.body));
            const displayedValues = {
                title: item.title,
                to_state: item.state,
                response: item.attendees?.[0]?.response,
            };
            Object.entries(displayedValues).forEach(([field, value]) => assert.equal(value, body[field] ?? value));
        }
    }
}

function assertWritesAreAppliedOrReported(run) {
    const writes = [...run.writesById.values()];
    const committedIds = run.commits.map(({ writeId }) => writeId);
    assert.deepEqual(
        committedIds,
        writes.map(({ id }) => id).filter((id) => committedIds.includes(id)),
    );

    const isReported = (write) => listToastMessages().some((message) => message.startsWith(describeWrite(write)));
    for (const write of writes.filter(({ id }) => !committedIds.includes(id))) {
        // The toast of a rejected create stands for its dependants, and has the title of the last edit among them.
        const isCreateReported = writes.some(
            (other) => other.targetId === write.targetId && isReported({ ...other, action: 'create' }),
        );
        assert.ok(isReported(write) || isCreateReported, `${describeWrite(write)} was dropped without a toast`);
        assert.ok(hasRejectionCause(run, write), `${describeWrite(write)} was rejected without a cause`);
    }
}

function assertNoUnseenEditIsOverwritten({ commits, writesById, seenTextsByTitle }) {
    for (const { writeId, replacedItem } of commits) {
        const { targetType, action, body } = writesById.get(writeId);
        if (action === 'edit') {
            assert.equal(replacedItem[COLLEAGUE_FIELDS[targetType]], seenTextsByTitle.get(body.title));
        }
    }
}

async function assertScreensEqualServer({ server, member, device }) {
    await device.scope.queryClient.cancelQueries();
    for (const targetType of ['task', 'meeting']) {
        await device.loadList(targetType);
        assert.deepEqual(device.readList(targetType), server.callApi(member, 'GET', `/${targetType}s`).body.items);
    }
}

async function runSequence(run, steps) {
    const { server, device } = run;
    for (const { name, choice, turnCount } of steps) {
        const [, runStep] = SEQUENCE_STEPS[name];
        const unsubscribe = device.scope.queueStore.subscribe(({ writes }) =>
            writes.forEach((write) => run.writesById.set(write.id, write)),
        );
        await runStep(run, choice);
        unsubscribe();
        for (let turn = 0; turn < turnCount; turn++) {
            assertWritesAreDisplayed(run);
            await skipEventLoopTurns(1);
        }
    }
    server.setSwitches({});
    await device.replayQueue();

    assert.deepEqual(device.queue.writes, []);
    assertWritesAreDisplayed(run);
    assertWritesAreAppliedOrReported(run);
    assertNoUnseenEditIsOverwritten(run);
    await assertScreensEqualServer(run);
}

test('in 1,000 random sequences each write is applied once and in order, or reported as rejected', async (context) => {
    const totals = { writeCount: 0, commitCount: 0 };
    const property = fc.asyncProperty(sequenceArbitrary, async ({ latencies, steps }) => {
        const scenario = await createScenario();
        try {
            const run = await startRun(scenario, latencies);
            await runSequence(run, steps);
            totals.writeCount += run.writesById.size;
            totals.commitCount += run.commits.length;
        } finally {
            await scenario.close();
        }
    });
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });

    context.diagnostic(`${totals.writeCount} writes were queued and ${totals.commitCount} applied`);
    assert.ok(totals.commitCount > 3000 && totals.writeCount - totals.commitCount > 300);
});
