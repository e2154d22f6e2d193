// Behaviour that the browser tests cannot reach: Android's back button, pull to refresh, screen readers,
// haptics and render errors.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, Modal, RefreshControl } from 'react-native';
import { App } from './App.jsx';
import { pressButton, setUpAppTests } from '@crewdue/test/support/jestFixtures.js';
import { SettingsScreen } from './src/screens/Settings/SettingsScreen.jsx';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('./src/screens/Settings/SettingsScreen.jsx');

const context = setUpAppTests();

/** Renders the whole app and signs in. Returns `setOnline(isOnline)`, which drives the network monitor. */
async function renderSignedInApp() {
    const { fakeServer, member } = context;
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

function createTask(title) {
    const body = { title, assignee_ids: [context.member.id], due_at: '2099-01-01T00:00:00Z' };
    return context.fakeServer.callApi(context.member, 'POST', '/tasks', { body }).body;
}

function readTaskState(task) {
    return context.fakeServer.callApi(context.member, 'GET', `/tasks/${task.id}`).body.state;
}

/** Android sends the back button to the open Modal instead of to BackHandler. Throws unless exactly one is open. */
function pressSystemBackButton() {
    return act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

test('the system back button closes a sheet and stays on the screen', async () => {
    createTask('Check the boiler');
    await renderSignedInApp();
    await pressButton(/Check the boiler/);
    await screen.findByRole('button', { name: 'Mark done' });
    await pressButton('To do, change state');
    expect(screen.getByRole('button', { name: 'Cancelled' })).toBeOnTheScreen();

    await pressSystemBackButton();

    expect(screen.queryByRole('button', { name: 'Cancelled' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

test("a filter's picker shares the sheet's Modal, and the system back button returns to the sheet", async () => {
    await renderSignedInApp();
    await pressButton('Filters');
    await pressButton('Assignee: Anyone');
    expect(screen.getByLabelText('Search members')).toBeOnTheScreen();

    await pressSystemBackButton();

    expect(screen.queryByLabelText('Search members')).toBeNull();
    expect(screen.getByRole('button', { name: 'Show tasks' })).toBeOnTheScreen();
});

test('the editor announces its errors, and its multiline input leaves scrolling to the screen', async () => {
    await renderSignedInApp();
    await pressButton('New task');
    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title');
    expect(screen.getByLabelText('Description')).toHaveProp('scrollEnabled', false);
});

test('pull to refresh loads a task that was created elsewhere', async () => {
    await renderSignedInApp();
    await screen.findByText('No tasks yet — tap + to create one');
    createTask('Check the boiler');

    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
    await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
    expect(await screen.findByText('Check the boiler', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('a render error shows the recovery screen, and a queued state change is still sent', async () => {
    const task = createTask('Check the boiler');
    const { setOnline } = await renderSignedInApp();
    await pressButton('To do, change state');
    await setOnline(false);
    await pressButton('In progress');
    await waitFor(() => expect(impactAsync).toHaveBeenCalledWith('light'));

    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    SettingsScreen.mockImplementation(() => {
        throw new Error('Injected render error');
    });
    await pressButton('Settings');
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();

    await pressButton('Back to tasks');
    expect(await screen.findByText('Not synced')).toBeOnTheScreen();
    expect(readTaskState(task)).toBe('todo');
    await setOnline(true);
    await waitFor(() => expect(readTaskState(task)).toBe('in_progress'));
});
