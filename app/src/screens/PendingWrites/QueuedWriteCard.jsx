import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { IconDisc } from '../../components/AppIcon.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { Notice } from '../../components/Notice.jsx';
import { SPACING } from '../../constants/layout.js';
import { TASK_STATE_CHIPS } from '../../constants/taskLabels.js';
import { listTypedTexts } from '../../stores/writes/drafts.js';
import { formatAge } from '../../utils/dateFormats.js';
import { describeError } from '../../utils/errorMessages.js';
import { describeWrite } from '../../utils/writeDescriptions.js';

const ACTION_ICONS = {
    create: 'plus',
    edit: 'edit-2',
    changeState: 'check-circle',
    comment: 'message-square',
    respond: 'corner-up-left',
    delete: 'trash-2',
};

const RETRY_REASONS = {
    unreachable: 'The server did not answer',
    rate_limited: 'The server is busy',
};

function describeNewValue({ action, body }) {
    if (action === 'respond') {
        return body.response === 'accepted' ? 'Accepted' : 'Declined';
    }
    return action === 'changeState' ? TASK_STATE_CHIPS[body.to_state].label : null;
}

/** A waiting write, with the `failureCode` of its last attempt, or a rejected one with the text that was typed. */
export function QueuedWriteCard({ write, failureCode, now, onEditAgain, onDiscard }) {
    const description = describeWrite(write);
    // The text of a waiting write is on its item's screen, but only its text tells one comment from another.
    const typedTexts = write.error || write.action === 'comment' ? listTypedTexts(write) : [];
    return (
        <Card>
            <View style={styles.summary}>
                <IconDisc name={ACTION_ICONS[write.action]} tone={write.error ? 'error' : 'info'} />
                <View style={styles.fill}>
                    <AppText variant="bodyStrong">{description}</AppText>
                    {typedTexts
                        .filter((text) => text !== write.title)
                        .map((text, index) => (
                            <AppText key={index} selectable numberOfLines={write.error ? undefined : 2}>
                                {text}
                            </AppText>
                        ))}
                    <View style={styles.captionRow}>
                        <AppText variant="caption" color="textSecondary" style={styles.fill}>
                            {[describeNewValue(write), formatAge(write.createdAt, now)].filter(Boolean).join(' · ')}
                        </AppText>
                        <AppButton
                            variant="text"
                            label="Discard"
                            aria-label={`Discard: ${description}`}
                            onPress={() => onDiscard(write)}
                        />
                    </View>
                </View>
            </View>
            {failureCode && (
                <Notice
                    tone="warning"
                    message={`${RETRY_REASONS[failureCode] ?? 'The server has a problem'}. Crewdue keeps trying.`}
                />
            )}
            {write.error && (
                <>
                    <Notice tone="error" message={`Not saved. ${describeError(write.error)}`} />
                    <AppButton
                        variant="secondary"
                        label="Edit again"
                        aria-label={`Edit again: ${description}`}
                        onPress={() => onEditAgain(write)}
                    />
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', gap: SPACING.md },
    fill: { flex: 1 },
    captionRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
