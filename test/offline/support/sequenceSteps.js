import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { listNextTaskStates } from '@crewdue/domain/tasks/rules';
import { buildMeetingBody } from '../../support/meetingFixtures.js';
import { buildTaskBody, requestStateChange } from '../../support/taskFixtures.js';
import { buildRefusal } from './scenario.js';

// The steps of a random sequence. A step takes the `run` and a random integer, `choice`, that selects its variant.
// The member edits only titles and the colleague only the field below, each time to a unique text, so that the
// checks can tell whose version was replaced without reading `updated_at`.
export const COLLEAGUE_FIELDS = { task: 'description', meeting: 'notes' };

const FAULTS = [
    { isUnreachable: true },
    { dropsWriteResponses: true },
    { dropsWriteResponses: true },
    { refusal: buildRefusal(503, 'database_unavailable') },
    { refusal: { status: 403, body: '<html>Captive portal</html>' } },
];

function pickElement(elements, choice) {
    return elements[choice % elements.length];
}

export async function skipEventLoopTurns(turnCount) {
    for (let turn = 0; turn < turnCount; turn++) {
        await yieldToEventLoop();
    }
}

/** Returns `{ targetType, item }` for an item on screen. Ids are random, so the choice goes by order of creation. */
function pickTarget({ device, targets }, choice, isEligible = () => true) {
    const displayedTargets = targets
        .filter(isEligible)
        .map(({ targetType, targetId }) => ({ targetType, item: device.readDetail(targetType, targetId).item }));
    return pickElement(
        displayedTargets.filter(({ item }) => item),
        choice,
    );
}

function pickTask(run, choice) {
    return pickTarget(run, choice, ({ targetType }) => targetType === 'task')?.item;
}

function pickOwnTarget(run, choice) {
    return pickTarget(run, choice, ({ targetId }) => targetId !== run.invitation.id);
}

async function createItem(run, choice) {
    const { actions } = run.device;
    const fields = { title: run.generateText() };
    const targetType = choice % 4 === 0 ? 'meeting' : 'task';
    const targetId = await (targetType === 'meeting'
        ? actions.enqueueMeetingCreate(buildMeetingBody(fields))
        : actions.enqueueTaskCreate(buildTaskBody(choice % 4 === 1 ? run.inactiveMember : run.member, fields)));
    run.targets.push({ targetType, targetId });
}

function openEditor(run, choice) {
    run.editor = pickOwnTarget(run, choice);
}

async function saveEditor(run, choice) {
    const { targetType, item } = run.editor ?? pickOwnTarget(run, choice) ?? {};
    run.editor = null;
    if (item) {
        const title = run.generateText();
        const { enqueueTaskEdit, enqueueMeetingEdit } = run.device.actions;
        run.seenTextsByTitle.set(title, item[COLLEAGUE_FIELDS[targetType]]);
        await (targetType === 'task' ? enqueueTaskEdit : enqueueMeetingEdit)(item, { title });
    }
}

async function changeState(run, choice) {
    const task = pickTask(run, choice);
    await (task &&
        run.device.actions.enqueueTaskStateChange(task, pickElement(listNextTaskStates(task.state), choice >> 2)));
}

async function addComment(run, choice) {
    const task = pickTask(run, choice);
    await (task && run.device.actions.enqueueTaskComment(task, run.generateText()));
}

async function respondToInvitation({ device, invitation }, choice) {
    await device.actions.enqueueMeetingResponse(invitation, pickElement(['accepted', 'declined'], choice));
}

async function deleteItem(run, choice) {
    const { targetType, item } = pickOwnTarget(run, choice) ?? {};
    const { enqueueTaskDelete, enqueueMeetingDelete } = run.device.actions;
    await (item && (targetType === 'task' ? enqueueTaskDelete : enqueueMeetingDelete)(item));
}

/** Only an organiser edits a meeting, so its "colleague" is the member's other phone. */
function writeAsColleague(run, choice) {
    const { server, invitation } = run;
    const { targetType, targetId } = pickElement(run.targets, choice);
    const actor = targetType === 'task' || targetId === invitation.id ? run.colleague : run.member;
    const path = `/${targetType}s/${targetId}`;
    const { status, body: item } = server.callApi(actor, 'GET', path);
    if (status !== 200) {
        return;
    }
    run.contestedIds.add(targetId);
    const variant = (choice >> 2) % 8;
    if (variant === 0) {
        server.callApi(actor, 'DELETE', path);
    } else if (variant < 3 && targetType === 'task') {
        requestStateChange(server, actor, item, pickElement(listNextTaskStates(item.state), choice));
    } else {
        const body = { updated_at: item.updated_at, [COLLEAGUE_FIELDS[targetType]]: run.generateText() };
        server.callApi(actor, 'PATCH', path, { body });
    }
}

/** Does not wait, so that the responses race with the following steps. */
function startRefresh({ device, targets }, choice) {
    const { targetType, targetId } = pickElement(targets, choice);
    const isCreatePending = device.queue.writes.some(
        (write) => write.targetId === targetId && write.action === 'create',
    );
    const loadsDetail = choice % 3 === 0 && !isCreatePending;
    Promise.allSettled([loadsDetail ? device.loadDetail(targetType, targetId) : device.loadList(targetType)]);
}

/** Maps a step's name to `[weight, runStep]`. */
export const SEQUENCE_STEPS = {
    createItem: [3, createItem],
    openEditor: [2, openEditor],
    saveEditor: [5, saveEditor],
    changeState: [4, changeState],
    addComment: [2, addComment],
    respondToInvitation: [1, respondToInvitation],
    deleteItem: [1, deleteItem],
    writeAsColleague: [3, writeAsColleague],
    startRefresh: [3, startRefresh],
    restartApp: [2, ({ device }) => device.restartApp()],
    setNetwork: [2, ({ device }, choice) => device.setNetwork(choice % 3 > 0)],
    startFault: [2, ({ server }, choice) => server.setSwitches(pickElement(FAULTS, choice))],
    endFault: [
        3,
        ({ server, device }) => {
            server.setSwitches({});
            device.scope.replayer.retryNow();
        },
    ],
};
