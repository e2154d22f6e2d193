/** Opens the task or meeting that a notification or a push is about. Its screen reports one that was removed. */
export function openNotificationTarget(navigation, { target_type, target_id }) {
    if (target_type === 'task') {
        navigation.navigate('TaskDetail', { taskId: target_id });
    } else {
        navigation.navigate('MeetingDetail', { meetingId: target_id });
    }
}
