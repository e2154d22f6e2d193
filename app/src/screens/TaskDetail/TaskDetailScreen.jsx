import { canEditTask } from '@crewdue/domain/tasks/permissions';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useRef, useState } from 'react';
import { QueryFallback } from '../../components/QueryFallback.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenScrollView } from '../../components/ScreenContent.jsx';
import { useMembers } from '../../hooks/useMembers.js';
import { useNow } from '../../hooks/useNow.js';
import { useProjects } from '../../hooks/useProjects.js';
import { useSession } from '../../hooks/useSession.js';
import { useTask } from '../../hooks/useTasks.js';
import { CommentComposer } from './CommentComposer.jsx';
import { TaskEditActions } from './TaskEditActions.jsx';
import { TaskFieldsCard } from './TaskFieldsCard.jsx';
import { TaskSummaryCard } from './TaskSummaryCard.jsx';
import { TaskTimeline } from './TaskTimeline.jsx';

export function TaskDetailScreen({ route }) {
    const { taskId, draftComment } = route.params;
    const { member } = useSession();
    const { task, events, isHistoryLoaded, status, error, refresh } = useTask(taskId);
    const { membersById } = useMembers();
    const { projectsById } = useProjects();
    const now = useNow();
    const [hasCommentText, setHasCommentText] = useState(Boolean(draftComment));
    const scrollViewRef = useRef(null);
    const isScrollToEndPendingRef = useRef(false);
    // Timeline entries depend on the day only, so they do not render again at each clock tick.
    const dayStartMs = startOfDay(now).getTime();
    const timelineContext = useMemo(
        () => ({ membersById, projectsById, now: new Date(dayStartMs) }),
        [membersById, projectsById, dayStartMs],
    );

    function revealNewComment() {
        if (isScrollToEndPendingRef.current) {
            isScrollToEndPendingRef.current = false;
            scrollViewRef.current.scrollToEnd();
        }
    }

    function requestScrollToEnd() {
        isScrollToEndPendingRef.current = true;
    }

    return (
        <Screen
            title="Task"
            actions={task && canEditTask(member, task) && <TaskEditActions task={task} />}
            footer={
                (task || hasCommentText) && (
                    <CommentComposer
                        task={task}
                        initialText={draftComment}
                        onChangeText={(text) => setHasCommentText(text !== '')}
                        onSend={requestScrollToEnd}
                    />
                )
            }
        >
            <ScreenScrollView ref={scrollViewRef} onRefresh={refresh} onContentSizeChange={revealNewComment}>
                {task ? (
                    <>
                        <TaskSummaryCard task={task} now={now} />
                        <TaskFieldsCard task={task} membersById={membersById} projectsById={projectsById} now={now} />
                        <TaskTimeline
                            events={events ?? []}
                            isHistoryLoaded={isHistoryLoaded}
                            hasLoadFailed={Boolean(error)}
                            context={timelineContext}
                        />
                    </>
                ) : (
                    <QueryFallback status={status} onRetry={refresh} />
                )}
            </ScreenScrollView>
        </Screen>
    );
}
