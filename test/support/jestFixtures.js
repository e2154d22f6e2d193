import { createFakeServer } from '@crewdue/test/fakeServer/fakeServer.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';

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
