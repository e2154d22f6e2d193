import { canEditProject } from '@crewdue/domain/projects/rules';
import { ChipRow } from '../../components/Chip.jsx';
import { HeaderPill } from '../../components/HeaderPill.jsx';
import { QueryFallback } from '../../components/QueryFallback.jsx';
import { Screen } from '../../components/Screen.jsx';
import { useNextFrameValue } from '../../hooks/useDebouncedValue.js';
import { useProgress } from '../../hooks/useProgress.js';
import { useRefreshAll } from '../../hooks/useServerQuery.js';
import { copyText } from '../../utils/clipboard.js';
import { BreakdownList } from './BreakdownList.jsx';
import { OverdueCard } from './OverdueCard.jsx';
import { OverviewCard } from './OverviewCard.jsx';
import { PaceCard } from './PaceCard.jsx';
import { ProgressFilterButton } from './ProgressFilterButton.jsx';
import { ProgressSkeleton } from './ProgressSkeleton.jsx';
import { ProjectActions } from './ProjectActions.jsx';
import { buildSummaryText } from './summaryText.js';
import { useBreakdown } from './useBreakdown.js';
import { useProgressView } from './useProgressView.js';

/** The Progress tab, and the same view of one project or member when the route has `project_id` or `assignee_id`. */
export function ProgressScreen({ route }) {
    const view = useProgressView(route.params);
    const { data: progress, status, error, fetchedAt } = useProgress(view.filter);
    // The chart and the rows usually start off screen, so the first frame is painted without them.
    const isFirstFrame = useNextFrameValue(false, true);
    const deferredProgress = isFirstFrame ? undefined : progress;
    const breakdown = useBreakdown(deferredProgress, view);
    const refreshAll = useRefreshAll();
    const hasProjectActions = view.project && !view.filter.assignee_id && canEditProject(view.viewer);

    function copySummary() {
        copyText(buildSummaryText(progress, view, breakdown), 'Summary');
    }

    const header = (
        <ChipRow>
            <ProgressFilterButton />
            {progress && <HeaderPill icon="copy" label="Copy summary" onPress={copySummary} />}
        </ChipRow>
    );
    return (
        <Screen title={view.title} actions={hasProjectActions && <ProjectActions project={view.project} />}>
            <BreakdownList breakdown={breakdown} progress={deferredProgress} header={header} onRefresh={refreshAll}>
                <QueryFallback status={status} onRetry={refreshAll} skeleton={<ProgressSkeleton />}>
                    <OverviewCard
                        progress={progress}
                        view={view}
                        fetchedAt={fetchedAt}
                        hasRefreshFailed={Boolean(error)}
                    />
                    <OverdueCard progress={progress} filter={view.filter} />
                    {deferredProgress && <PaceCard progress={deferredProgress} view={view} />}
                </QueryFallback>
            </BreakdownList>
        </Screen>
    );
}
