import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useNow } from '../../hooks/useNow.js';
import { useProjects } from '../../hooks/useProjects.js';
import { useRefreshAll } from '../../hooks/useServerQuery.js';
import { insertSectionTitles } from '../../utils/taskSections.js';
import { AppText } from '../AppText.jsx';
import { Notice } from '../Notice.jsx';
import { QueryFallback } from '../QueryFallback.jsx';
import { ScreenList } from '../ScreenContent.jsx';
import { ListSkeleton } from '../Skeleton.jsx';
import { TaskListItem } from './TaskListItem.jsx';

function getRowType(row) {
    return typeof row === 'string' ? 'sectionTitle' : 'task';
}

function getRowKey(row) {
    return row.id ?? row;
}

/**
 * The result of useTaskList under section titles, loading pages as it scrolls. `header` and `children` are
 * ScreenList's, and `emptyMessage` is the element for a list without tasks.
 */
export function SectionedTaskList({ taskList, isFiltered = true, header, emptyMessage, children }) {
    const { items, status, hasMore, loadMore, isFromCache, refresh } = taskList;
    const { membersById } = useMembers();
    const { projectsById } = useProjects();
    const refreshAll = useRefreshAll();
    const now = useNow();
    const rows = useMemo(() => insertSectionTitles(items, now), [items, now]);

    const renderRow = useCallback(
        ({ item: row }) =>
            getRowType(row) === 'task' ? (
                <TaskListItem task={row} now={now} membersById={membersById} projectsById={projectsById} />
            ) : (
                <AppText
                    role="heading"
                    aria-level={2}
                    variant="bodyStrong"
                    color={row === 'Overdue' ? 'danger' : 'text'}
                    style={styles.sectionTitle}
                >
                    {row}
                </AppText>
            ),
        [now, membersById, projectsById],
    );

    return (
        <ScreenList
            testID="task-list"
            header={header}
            data={rows}
            renderItem={renderRow}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            onRefresh={refreshAll}
            onEndReached={hasMore ? loadMore : undefined}
            onEndReachedThreshold={3}
            ListEmptyComponent={
                <QueryFallback status={status} onRetry={refresh}>
                    {emptyMessage}
                </QueryFallback>
            }
            ListFooterComponent={hasMore && !isFromCache ? <ListSkeleton rowCount={1} /> : null}
            ListFooterComponentStyle={styles.footer}
        >
            {children}
            {isFromCache && status === 'ready' && (isFiltered || hasMore) && (
                <Notice icon="smartphone" message="Showing only tasks saved on this phone." />
            )}
        </ScreenList>
    );
}

const styles = StyleSheet.create({
    sectionTitle: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
    footer: { paddingTop: SPACING.sm },
});
