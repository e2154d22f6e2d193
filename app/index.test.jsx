import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as SecureStore from 'expo-secure-store';
import { AppRegistry } from 'react-native';

import { pressButton, setUpAppTests } from '@crewdue/test/support/jestFixtures.js';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiBaseUrl: 'https://crewdue.example.com' } } }));
jest.mock('expo-secure-store');
// As in Expo Go on Android, where the app must work although no push token can be obtained.
jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    setNotificationChannelAsync: async () => null,
    requestPermissionsAsync: async () => ({ status: 'granted' }),
    getPermissionsAsync: async () => ({ status: 'granted' }),
    getDevicePushTokenAsync: () => Promise.reject(new Error('Remote notifications are unavailable')),
    getLastNotificationResponse: () => null,
    addNotificationReceivedListener: () => ({ remove() {} }),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const context = setUpAppTests();

function mockSecureStore() {
    const items = new Map();
    SecureStore.getItemAsync.mockImplementation(async (key) => items.get(key) ?? null);
    SecureStore.setItemAsync.mockImplementation(async (key, value) => items.set(key, value));
    SecureStore.deleteItemAsync.mockImplementation(async (key) => items.delete(key));
    return items;
}

/** Runs index.js, and returns the component that it registers. */
function loadRootComponent() {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('./index.js');
    const [, getComponent] = registerComponent.mock.lastCall;
    return getComponent();
}

test('the phone entry point signs in, restarts from secure storage, starts a task and signs out', async () => {
    jest.useFakeTimers();
    const logError = jest.spyOn(console, 'error');
    const { fakeServer, member } = context;
    const { body: task } = fakeServer.callApi(member, 'POST', '/tasks', {
        body: { title: 'Service the boiler', assignee_ids: [member.id], due_at: '2099-01-01T12:00:00Z' },
    });
    axios.defaults.adapter = jest.fn(fakeServer.axiosAdapter);
    const secureItems = mockSecureStore();
    const RootComponent = loadRootComponent();

    render(<RootComponent />);
    fireEvent.changeText(await screen.findByLabelText('Username'), 'ana');
    fireEvent.changeText(screen.getByLabelText('Password'), member.password);
    await pressButton('Sign in');
    await screen.findByText('Service the boiler');

    const [{ baseURL, headers }] = axios.defaults.adapter.mock.lastCall;
    const token = headers.get('authorization').replace('Bearer ', '');
    expect(baseURL).toBe('https://crewdue.example.com');
    expect([...secureItems.values()]).toEqual([expect.stringContaining(token)]);

    screen.unmount();
    render(<RootComponent />);
    await pressButton('To do, change state');
    await pressButton('In progress');
    await waitFor(() => expect(fakeServer.database.tasks.get(task.id).state).toBe('in_progress'));
    const storedText = JSON.stringify(AsyncStorage.multiSet.mock.calls);
    expect(storedText).toContain(task.id);
    expect(storedText).not.toContain(token);

    fireEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
    await screen.findByRole('button', { name: 'Next month' });
    fireEvent.press(screen.getByRole('tab', { name: 'Progress' }));
    await screen.findByText('Copy summary');
    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByLabelText('Username');
    await waitFor(() => expect(secureItems.size).toBe(0));
    expect(logError).not.toHaveBeenCalled();
});
