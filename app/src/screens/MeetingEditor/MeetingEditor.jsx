import { useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { EditorScreen } from '../../components/forms/EditorScreen.jsx';
import { MembersField } from '../../components/forms/MembersField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { formatTimeRange } from '../../utils/dateFormats.js';
import { BookingFooterWarning } from './BookingStatus.jsx';
import { LocationField } from './LocationField.jsx';
import { TimeRangeFields } from './TimeRangeFields.jsx';
import { useMeetingForm } from './useMeetingForm.js';

const SCREEN_TITLES = {
    create: 'New meeting',
    edit: 'Edit meeting',
    postpone: 'Postpone meeting',
    editNotes: 'Edit notes',
};

function MeetingHeading({ title, description }) {
    return (
        <View>
            <AppText variant="heading">{title}</AppText>
            <AppText color="textSecondary">{description}</AppText>
        </View>
    );
}

/** Edits or postpones `meeting`, or creates one on the day `dayKey` when `meeting` is undefined. */
export function MeetingEditor({ meeting, dayKey, draft }) {
    const { member } = useSession();
    const now = useNow();
    const { form, mode } = useMeetingForm({ meeting, dayKey, draft });
    const { control } = form;
    const scrollViewRef = useRef(null);
    const locationOffsetRef = useRef(0);
    const notesField = <TextField multiline isOptional control={control} name="notes" label="Notes" />;

    function storeLocationOffset({ nativeEvent }) {
        locationOffsetRef.current = nativeEvent.layout.y;
    }

    // The suggestions and the double-booking warning are below the input, where the keyboard would cover them.
    function revealLocation() {
        scrollViewRef.current.scrollTo({ y: locationOffsetRef.current });
    }

    if (mode === 'editNotes') {
        return (
            <EditorScreen title={SCREEN_TITLES[mode]} form={form}>
                <Card>
                    <MeetingHeading
                        title={meeting.title}
                        description={`This meeting was ${meeting.state}, so only its notes can change.`}
                    />
                    {notesField}
                </Card>
            </EditorScreen>
        );
    }
    return (
        <EditorScreen
            ref={scrollViewRef}
            title={SCREEN_TITLES[mode]}
            form={form}
            footerWarning={<BookingFooterWarning control={control} meetingId={meeting?.id} onPress={revealLocation} />}
        >
            <Card>
                {mode === 'postpone' ? (
                    <MeetingHeading
                        title={meeting.title}
                        description={`Currently: ${formatTimeRange(meeting.start_at, meeting.end_at, now)}`}
                    />
                ) : (
                    <TextField
                        control={control}
                        name="title"
                        label="Title"
                        placeholder="What is it about?"
                        autoFocus={!meeting}
                    />
                )}
                <TimeRangeFields form={form} />
            </Card>
            <Card onLayout={storeLocationOffset}>
                <LocationField form={form} meetingId={meeting?.id} onSuggestionsShown={revealLocation} />
            </Card>
            <Card>
                {mode !== 'postpone' && (
                    <MembersField
                        isOptional
                        control={control}
                        name="attendee_ids"
                        label="Attendees"
                        placeholder="Just you"
                        excludedId={member.id}
                    />
                )}
                {notesField}
            </Card>
        </EditorScreen>
    );
}
