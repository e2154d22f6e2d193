import { createFakeServer } from '@crewdue/test/fakeServer/fakeServer.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App.jsx';

configure({ asyncUtilTimeout: 60_000 });

/** Gives each test of the file a fake server with one member, as `context.fakeServer` and `context.member`. */
export function setUpAppTests() {
    const context = {};
    beforeEach(async () => {
        await AsyncStorage.clear();
        context.fakeServer = createFakeServer();
        context.member = context.fakeServer.addMember({ username: 'ana', display_name: 'Ana Ruiz' });
    });
    afterEach(() => context.fakeServer.close());
    return context;
}

export async function pressButton(name) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
}

/** Renders the whole app and signs in. Returns `setOnline(isOnline)`, which drives the network monitor. */
export async function renderSignedInApp({ fakeServer, member }) {
    const networkListeners = new Set();
    const platformModules = {
        apiBaseUrl: await fakeServer.listen(),
        tokenStorage: { readToken: async () => null, writeToken: async () => {}, deleteToken: async () => {} },
        pushGateway: { registerDevice: async () => 'denied', onReceive: () => () => {} },
        networkMonitor: {
            subscribe(listener) {
                networkListeners.add(listener);
                return () => networkListeners.delete(listener);
            },
        },
    };
    render(<App platformModules={platformModules} />);
    const usernameInput = await screen.findByLabelText('Username');
    await act(async () => {
        fireEvent.changeText(usernameInput, member.username);
        fireEvent.changeText(screen.getByLabelText('Password'), member.password);
    });
    await pressButton('Sign in');
    await screen.findByRole('button', { name: 'New task' });
    return { setOnline: (isOnline) => act(async () => networkListeners.forEach((listener) => listener(isOnline))) };
}
