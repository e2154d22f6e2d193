import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { TASK_STATE_CHIPS } from '../../constants/taskLabels.js';
import { Chip } from '../Chip.jsx';
import { Touchable } from '../Touchable.jsx';
import { TaskStateSheet } from './TaskStateSheet.jsx';

/** The state chip of `task`, which opens the state picker. */
export function TaskStateButton({ task }) {
    // The sheet keeps the task that it opened with: a refresh can recycle a list row for another task meanwhile.
    const [sheetTask, setSheetTask] = useState(null);
    const chip = TASK_STATE_CHIPS[task.state];

    function openSheet() {
        Keyboard.dismiss();
        setSheetTask(task);
    }

    return (
        <>
            <Touchable
                aria-label={`${chip.label}, change state`}
                accessibilityHint={task.title}
                onPress={openSheet}
                style={styles.target}
            >
                <Chip {...chip} trailingIcon="chevron-down" />
            </Touchable>
            {sheetTask && <TaskStateSheet task={sheetTask} onClose={() => setSheetTask(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center' },
});
