import { Linking, Share } from 'react-native';
import { dismissAllToasts, useToastStore } from '../../stores/toastStore.js';
import { openLocationAction, shareLocation } from './locationCommands.js';

const CALL_ACTION = { type: 'call', url: 'tel:+12025550100,,4321%23' };

function listToastMessages() {
    return useToastStore.getState().toasts.map((toast) => toast.message);
}

beforeEach(dismissAllToasts);

test('Call opens the dialler, and explains when the device has none', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await openLocationAction(CALL_ACTION);
    expect(openUrl).toHaveBeenCalledWith('tel:+12025550100,,4321%23');
    expect(listToastMessages()).toEqual([]);

    openUrl.mockRejectedValueOnce(new Error('No application handles tel:'));
    await openLocationAction(CALL_ACTION);
    expect(listToastMessages()).toEqual(['This device can’t make calls. Copy the number instead.']);
});

test('Share passes the text to the share sheet, and reports a failure but not a dismissal', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });
    await shareLocation('Room 4');
    expect(share).toHaveBeenCalledWith({ message: 'Room 4' });
    expect(listToastMessages()).toEqual([]);

    share.mockRejectedValueOnce(new Error('Failed to open the share dialog'));
    await shareLocation('Room 4');
    expect(listToastMessages()).toEqual(['Sharing isn’t available here. Copy the location instead.']);
});
