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
    const typedText = listTypedTexts(write)
        .filter((text) => text !== write.title)
        .join('\n');
    return (
        <Card>
            <View style={styles.summary}>
                <IconDisc name={ACTION_ICONS[write.action]} tone={write.error ? 'error' : 'info'} />
                <View style={styles.texts}>
                    <AppText variant="bodyStrong">{description}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {[describeNewValue(write), formatAge(write.createdAt, now)].filter(Boolean).join(' · ')}
                    </AppText>
                </View>
            </View>
            {typedText !== '' && (
                <AppText selectable numberOfLines={write.error ? undefined : 2}>
                    {typedText}
                </AppText>
            )}
            {write.error && <Notice tone="error" message={`Not saved. ${describeError(write.error)}`} />}
            {failureCode && (
                <Notice
                    tone="warning"
                    message={`${RETRY_REASONS[failureCode] ?? 'The server has a problem'}. Crewdue keeps trying.`}
                />
            )}
            <View style={styles.buttonRow}>
                <AppButton
                    variant="text"
                    label="Discard"
                    aria-label={`Discard: ${description}`}
                    onPress={() => onDiscard(write)}
                />
                {write.error && (
                    <AppButton
                        variant="secondary"
                        label="Edit again"
                        aria-label={`Edit again: ${description}`}
                        onPress={() => onEditAgain(write)}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', gap: SPACING.md },
    texts: { flex: 1 },
    buttonRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: SPACING.sm,
        marginVertical: -SPACING.xs,
    },
});
