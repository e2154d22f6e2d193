import { API_MARKER_HEADER } from '@crewdue/domain/apiMarker';
import { dismissAllToasts, useToastStore } from '@crewdue/app/src/stores/toastStore.js';
import { createFakeServer } from '../../fakeServer/fakeServer.js';
import { createTask } from '../../support/taskFixtures.js';
import { createTestDevice } from './testDevice.js';

export function signInMember(device, { username, password }) {
    return device.dataLayer.signIn({ username, password });
}

export function listToasts() {
    return useToastStore.getState().toasts;
}

export function listToastMessages() {
    return listToasts().map(({ message }) => message);
}

/** Returns a value for the fake server's `refusal` switch, with the API's own marker header and error body. */
export function buildRefusal(status, code, headers) {
    return {
        status,
        headers: { [API_MARKER_HEADER]: '1', ...headers },
        body: { code, message: 'Refused by the test' },
    };
}

/**
 * Signs `member` in on a device that has loaded the list with their `task`. `colleague` is an admin.
 * With `overHttp` the device reaches the fake server through a socket.
 */
export async function createScenario({ overHttp = false } = {}) {
    dismissAllToasts();
    const server = createFakeServer();
    const member = server.addMember({ username: 'ana' });
    const colleague = server.addMember({ username: 'ben', is_admin: true });
    const task = await createTask(server, member, { title: 'Order tiles' });
    const transport = overHttp ? { baseURL: await server.listen() } : { adapter: server.axiosAdapter };
    const device = createTestDevice(transport);
    await device.restartApp();
    await signInMember(device, member);
    await device.loadList('task');
    await device.scope.flushCache();

    function readServerTask(taskId = task.id) {
        return server.callApi(colleague, 'GET', `/tasks/${taskId}`).body;
    }

    async function closeScenario() {
        await device.killApp();
        server.close();
    }

    return { server, member, colleague, task, device, readServerTask, close: closeScenario };
}

/** Like createScenario, and closes it when the test of `testContext` ends. */
export async function startScenario(testContext, options) {
    const scenario = await createScenario(options);
    testContext.after(scenario.close);
    return scenario;
}

/** Holds back the response to the device's next request. Resolves, once the server has answered, to its release. */
export function holdNextResponse(device) {
    const { interceptRequest } = device;
    return new Promise((resolveHeld) => {
        device.interceptRequest = (config, sendRequest) => {
            device.interceptRequest = interceptRequest;
            return sendRequest(config).finally(() => new Promise((releaseResponse) => resolveHeld(releaseResponse)));
        };
    });
}
