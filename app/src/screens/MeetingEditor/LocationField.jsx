import { moveLinkToNotes } from '@crewdue/domain/locations/linkRemoval';
import { MAX_LOCATION_LENGTH } from '@crewdue/domain/meetings/rules';
import { countCodePoints } from '@crewdue/domain/text';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Notice } from '../../components/Notice.jsx';
import { SPACING } from '../../constants/layout.js';
import { BookingStatus } from './BookingStatus.jsx';
import { LocationSuggestionList } from './LocationSuggestionList.jsx';

function LongLinkNotice({ control, location, onResolve }) {
    const notes = useWatch({ control, name: 'notes' });
    const movedValues = moveLinkToNotes({ location, notes: notes ?? '' });
    return (
        movedValues && (
            <Notice
                tone="muted"
                message="This link is too long for the location. In the notes it stays whole, and Join still opens it."
            >
                <AppButton
                    variant="secondary"
                    label="Move link to notes"
                    style={styles.moveButton}
                    onPress={() => onResolve(movedValues)}
                />
            </Notice>
        )
    );
}

/** The free-text location, with its suggestions, its double-booking check and the offer to move a long link. */
export function LocationField({ form: { control, setValue, setFocus }, meetingId, onSuggestionsShown }) {
    const location = useWatch({ control, name: 'location' }) ?? '';
    // Blur leaves the list open: closing it would move the control that the organiser is pressing.
    const [isSuggesting, setIsSuggesting] = useState(false);

    function applyValues(values) {
        Object.entries(values).forEach(([name, value]) => setValue(name, value));
        setIsSuggesting(false);
        Keyboard.dismiss();
    }

    function clearLocation() {
        setValue('location', '');
        setFocus('location');
    }

    return (
        <>
            <TextField
                isOptional
                control={control}
                name="location"
                label="Location"
                placeholder="Room, address, link or phone"
                autoCorrect={false}
                enterKeyHint="done"
                accessory={
                    location !== '' && (
                        <IconButton icon="x" label="Clear location" color="textSecondary" onPress={clearLocation} />
                    )
                }
                onFocus={() => setIsSuggesting(true)}
                onSubmitEditing={() => setIsSuggesting(false)}
            />
            {isSuggesting && (
                <LocationSuggestionList
                    typedText={location}
                    onLayout={onSuggestionsShown}
                    onSelect={(suggestion) => applyValues({ location: suggestion.location })}
                />
            )}
            {countCodePoints(location.trim()) > MAX_LOCATION_LENGTH && (
                <LongLinkNotice control={control} location={location} onResolve={applyValues} />
            )}
            <BookingStatus control={control} meetingId={meetingId} isTyping={isSuggesting} onResolve={applyValues} />
        </>
    );
}

const styles = StyleSheet.create({
    moveButton: { marginTop: SPACING.sm },
});
