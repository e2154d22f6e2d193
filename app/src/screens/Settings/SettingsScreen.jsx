import { LEAD_MINUTES_OPTIONS } from '@crewdue/domain/preferences/rules';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { QueryFallback } from '../../components/QueryFallback.jsx';
import { Screen } from '../../components/Screen.jsx';
import { ScreenScrollView } from '../../components/ScreenContent.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { ListSkeleton } from '../../components/Skeleton.jsx';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useRefreshAll } from '../../hooks/useServerQuery.js';
import { AccountCard } from './AccountCard.jsx';
import { ChannelsCard } from './ChannelsCard.jsx';
import { SignOutButton } from './SignOutButton.jsx';

const LEAD_TIME_LABELS = { 15: '15 min', 30: '30 min', 60: '1 hour', 1440: '1 day' };
const LEAD_TIME_OPTIONS = LEAD_MINUTES_OPTIONS.map((value) => ({ value, label: LEAD_TIME_LABELS[value] }));

export function SettingsScreen() {
    const { status, preferences, refresh, saveChanges } = usePreferences();
    const refreshAll = useRefreshAll();
    return (
        <Screen title="Settings">
            <ScreenScrollView onRefresh={refreshAll}>
                <AccountCard />
                {preferences ? (
                    <>
                        <ChannelsCard preferences={preferences} onChange={saveChanges} />
                        <Card title="Reminder lead time">
                            <AppText variant="caption" color="textSecondary">
                                How long before a task is due or a meeting starts.
                            </AppText>
                            <SegmentedControl
                                label="Reminder lead time"
                                options={LEAD_TIME_OPTIONS}
                                value={preferences.lead_minutes}
                                onChange={(leadMinutes) => saveChanges({ lead_minutes: leadMinutes })}
                            />
                        </Card>
                    </>
                ) : (
                    <QueryFallback status={status} onRetry={refresh} skeleton={<ListSkeleton rowCount={2} />} />
                )}
                <SignOutButton />
            </ScreenScrollView>
        </Screen>
    );
}
