import { createNavigationContainerRef } from '@react-navigation/native';

export const rootNavigation = createNavigationContainerRef();

/** Opens the screen in which the member can resubmit the text of a rejected write. */
export function openDraftEditor({ targetType, targetId, draft, draftComment }) {
    if (draftComment) {
        rootNavigation.navigate('TaskDetail', { taskId: targetId, draftComment });
    } else if (targetType === 'task') {
        rootNavigation.navigate('TaskEditor', { taskId: targetId, draft });
    } else {
        rootNavigation.navigate('MeetingEditor', { meetingId: targetId, draft });
    }
}
