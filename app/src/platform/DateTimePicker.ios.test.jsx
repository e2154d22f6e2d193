import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from './DateTimePicker.jsx';

const INITIAL_DATE = new Date('2027-03-05T17:00:00Z');
const SELECTED_DATE = new Date('2027-03-09T08:30:00Z');

function renderAndSelectDate(mode) {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    render(<DateTimePicker mode={mode} value={INITIAL_DATE} label="Due" {...handlers} />, {
        wrapper: NavigationContainer,
    });
    fireEvent(screen.getByLabelText(`Choose a ${mode}`), 'change', {
        nativeEvent: { timestamp: SELECTED_DATE.getTime() },
    });
    return handlers;
}

test.each(['date', 'time'])('the %s picker reports the selection only after Done', (mode) => {
    const { onConfirm } = renderAndSelectDate(mode);
    expect(onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('Cancel discards the selection', () => {
    const { onConfirm, onCancel } = renderAndSelectDate('date');

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
});
