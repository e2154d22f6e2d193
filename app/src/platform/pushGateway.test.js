jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'device-token' })),
    addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
}));

const target = { target_type: 'task', target_id: 'a8098c1a-f86e-11da-bd1a-00112444be1e' };
const content = { title: 'Pump', body: 'Ana assigned you this task', data: target };
const notification = { request: { content } };
const expectedPush = { title: content.title, body: content.body, target };

let Notifications;
let pushGateway;

// Each test is a new launch of the app.
beforeEach(() => {
    jest.resetModules();
    Notifications = require('expo-notifications');
    ({ pushGateway } = require('./pushGateway.js'));
});

test('registerDevice creates the Android channel before it prompts, and resolves to the native token', async () => {
    await expect(pushGateway.registerDevice('member', 'android')).resolves.toBe('device-token');
    const { setNotificationChannelAsync, requestPermissionsAsync } = Notifications;
    expect(setNotificationChannelAsync).toHaveBeenCalledWith('default', { name: 'Tasks and meetings', importance: 6 });
    expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        requestPermissionsAsync.mock.invocationCallOrder[0],
    );
});

test('registerDevice prompts once, and later reads a permission granted in the system settings', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });
    await expect(pushGateway.registerDevice('member', 'ios')).resolves.toBe('denied');
    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();

    await expect(pushGateway.registerDevice('member', 'ios')).resolves.toBe('device-token');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('registerDevice rejects, and does not report a denial, in a build that cannot obtain a token', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));
    await expect(pushGateway.registerDevice('member', 'android')).rejects.toThrow('FirebaseApp');
});

test('registerDevice rejects when the phone does not answer the token request', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
    const rejection = expect(pushGateway.registerDevice('member', 'ios')).rejects.toThrow(
        'No push token within 5000 ms',
    );
    await jest.advanceTimersByTimeAsync(5000);
    jest.useRealTimers();
    await rejection;
});

test('onReceive distinguishes a foreground push from a tap, and unsubscribes from both', () => {
    const handler = jest.fn();
    const unsubscribe = pushGateway.onReceive(handler);
    const receivedMock = Notifications.addNotificationReceivedListener.mock;
    const responseMock = Notifications.addNotificationResponseReceivedListener.mock;
    receivedMock.calls[0][0](notification);
    responseMock.calls[0][0]({ notification });
    expect(handler.mock.calls).toEqual([
        [{ ...expectedPush, wasTapped: false }],
        [{ ...expectedPush, wasTapped: true }],
    ]);

    unsubscribe();
    expect(receivedMock.results[0].value.remove).toHaveBeenCalled();
    expect(responseMock.results[0].value.remove).toHaveBeenCalled();
});

test('onReceive gives the tap that started the app to the first subscriber only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification });
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
        Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const handler = jest.fn();
    pushGateway.onReceive(handler);
    pushGateway.onReceive(handler);
    expect(handler.mock.calls).toEqual([[{ ...expectedPush, wasTapped: true }]]);
});

test('send presents a local notification at once', async () => {
    await pushGateway.send('device-token', content.title, content.body, target);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
        content,
        trigger: { channelId: 'default' },
    });
});
