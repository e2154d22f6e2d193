import { act, render } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { DateTimePicker } from './DateTimePicker.jsx';

const INITIAL_DATE = new Date('2027-03-05T17:00:00Z');
const SELECTED_DATE = new Date('2027-03-09T08:30:00Z');

/** Keeps the native dialog of `moduleName` open until `closeDialog(result)`. */
function mockNativeDialog(moduleName) {
    const nativeModule = TurboModuleRegistry.getEnforcing(moduleName);
    let resolveDialog;
    nativeModule.open.mockReset().mockReturnValue(new Promise((resolve) => (resolveDialog = resolve)));
    return { nativeModule, closeDialog: (result) => act(async () => resolveDialog(result)) };
}

test.each([
    { mode: 'date', moduleName: 'RNCDatePicker', action: 'dateSetAction' },
    { mode: 'time', moduleName: 'RNCTimePicker', action: 'timeSetAction' },
])(
    'the $mode dialog opens once across renders and calls the latest onConfirm',
    async ({ mode, moduleName, action }) => {
        const { nativeModule, closeDialog } = mockNativeDialog(moduleName);
        const onConfirm = jest.fn();
        const { rerender } = render(<DateTimePicker mode={mode} value={INITIAL_DATE} onConfirm={jest.fn()} />);
        rerender(<DateTimePicker mode={mode} value={new Date()} onConfirm={onConfirm} />);

        await closeDialog({ action, timestamp: SELECTED_DATE.getTime(), utcOffset: 0 });

        expect(nativeModule.open.mock.calls).toEqual([[expect.objectContaining({ value: INITIAL_DATE.getTime() })]]);
        expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
    },
);

test('dismissing the dialog calls onCancel', async () => {
    const { closeDialog } = mockNativeDialog('RNCDatePicker');
    const onCancel = jest.fn();
    render(<DateTimePicker mode="date" value={INITIAL_DATE} onCancel={onCancel} />);

    await closeDialog({ action: 'dismissedAction' });

    expect(onCancel).toHaveBeenCalledTimes(1);
});
