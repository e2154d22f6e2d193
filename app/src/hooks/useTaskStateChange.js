import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { enqueueToast } from '../stores/toastStore.js';
import { describeError } from '../utils/errorMessages.js';
import { useWriteActions } from './useWriteActions.js';

/** Returns `changeTaskState(task, toState)`, which queues the change and reports a failure in a toast. */
export function useTaskStateChange() {
    const { enqueueTaskStateChange } = useWriteActions();
    return async function changeTaskState(task, toState) {
        try {
            await enqueueTaskStateChange(task, toState);
            impactAsync(ImpactFeedbackStyle.Light);
        } catch (error) {
            enqueueToast({ message: describeError(error) });
        }
    };
}
