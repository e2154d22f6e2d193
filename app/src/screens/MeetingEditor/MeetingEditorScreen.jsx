import { SavedItemLoader } from '../../components/forms/SavedItemLoader.jsx';
import { useMeeting } from '../../hooks/useMeetings.js';
import { MeetingEditor } from './MeetingEditor.jsx';

/** Parameters: `meetingId` to edit, or `dayKey` for a new meeting. A `draft` with `state: 'postponed'` postpones. */
export function MeetingEditorScreen({ route }) {
    const { meetingId, dayKey, draft } = route.params ?? {};
    const query = useMeeting(meetingId);
    if (!meetingId) {
        return <MeetingEditor dayKey={dayKey} draft={draft} />;
    }
    return (
        <SavedItemLoader
            title="Edit meeting"
            item={query.meeting}
            query={query}
            renderEditor={(meeting) => <MeetingEditor meeting={meeting} draft={draft} />}
        />
    );
}
