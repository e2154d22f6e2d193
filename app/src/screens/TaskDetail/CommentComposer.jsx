import { taskEventCreateSchema } from '@crewdue/domain/tasks/schemas';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LabeledInput } from '../../components/forms/LabeledInput.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { MIN_TOUCH_SIZE } from '../../constants/layout.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.jsx';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { describeError, describeFieldError } from '../../utils/errorMessages.js';
import { findSchemaErrors } from '../../utils/findSchemaErrors.js';

export function CommentComposer({ task, initialText = '', onSend }) {
    const { enqueueTaskComment } = useWriteActions();
    const [text, setText] = useState(initialText);
    const [sendErrorMessage, setSendErrorMessage] = useState(null);
    const isSendingRef = useRef(false);
    const errorCode = findSchemaErrors(taskEventCreateSchema, { kind: 'comment', text }).text;
    const hasText = errorCode !== 'required';
    const { discardDialog } = useDiscardPrompt(hasText);

    async function submitComment() {
        if (isSendingRef.current) {
            return;
        }
        isSendingRef.current = true;
        onSend();
        try {
            await enqueueTaskComment(task, text);
            setText('');
            setSendErrorMessage(null);
        } catch (error) {
            setSendErrorMessage(describeError(error));
        }
        isSendingRef.current = false;
    }

    return (
        <>
            <LabeledInput
                multiline
                isLabelHidden
                label="Comment"
                placeholder="Add a comment"
                rows={hasText ? 3 : 1}
                value={text}
                onChangeText={setText}
                error={hasText && errorCode ? describeFieldError('text', errorCode) : sendErrorMessage}
                accessory={
                    <IconButton icon="send" label="Send" disabled={Boolean(errorCode)} onPress={submitComment} />
                }
                style={styles.input}
            />
            {discardDialog}
        </>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: MIN_TOUCH_SIZE },
});
