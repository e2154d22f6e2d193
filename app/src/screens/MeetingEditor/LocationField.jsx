import { fitsLocation, moveLocationToNotes } from '@crewdue/domain/locations/linkRemoval';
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

const LONG_LOCATION_MESSAGES = {
    link: 'This link is too long for the location. In the notes it stays whole, and Join still opens it.',
    text: 'This text is too long for the location. In the notes it stays whole, and Join opens any link in it.',
};

function LongLocationNotice({ control, location, onResolve }) {
    const notes = useWatch({ control, name: 'notes' });
    const { movedPart, values } = moveLocationToNotes({ location, notes: notes ?? '' });
    return (
        <Notice tone="muted" message={LONG_LOCATION_MESSAGES[movedPart]}>
            <AppButton
                variant="secondary"
                label={`Move ${movedPart} to notes`}
                style={styles.moveButton}
                onPress={() => onResolve(values)}
            />
        </Notice>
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
            {!fitsLocation(location) && (
                <LongLocationNotice control={control} location={location} onResolve={applyValues} />
            )}
            <BookingStatus control={control} meetingId={meetingId} isTyping={isSuggesting} onResolve={applyValues} />
        </>
    );
}

const styles = StyleSheet.create({
    moveButton: { marginTop: SPACING.sm },
});
