import { canEditTask } from '@crewdue/domain/tasks/permissions';
import { useRef } from 'react';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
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
    const scrollViewRef = useRef(null);
    const isScrollToEndPendingRef = useRef(false);
    const context = { membersById, projectsById, now };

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
            footer={task && <CommentComposer task={task} initialText={draftComment} onSend={requestScrollToEnd} />}
        >
            <ScreenScrollView ref={scrollViewRef} onRefresh={refresh} onContentSizeChange={revealNewComment}>
                {task ? (
                    <>
                        <TaskSummaryCard task={task} now={now} />
                        <TaskFieldsCard task={task} {...context} />
                        <TaskTimeline
                            events={events ?? []}
                            isHistoryLoaded={isHistoryLoaded}
                            hasLoadFailed={Boolean(error)}
                            context={context}
                        />
                    </>
                ) : (
                    <QueryFallback status={status} onRetry={refresh} />
                )}
                {!task && draftComment && (
                    <Card title="Your comment">
                        <AppText selectable>{draftComment}</AppText>
                    </Card>
                )}
            </ScreenScrollView>
        </Screen>
    );
}
