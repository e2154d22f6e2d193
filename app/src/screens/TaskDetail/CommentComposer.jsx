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

/** `task` is null once it has been removed: the text can then be copied, but not sent. */
export function CommentComposer({ task, initialText = '', onChangeText, onSend }) {
    const { enqueueTaskComment } = useWriteActions();
    const [text, setText] = useState(initialText);
    const [sendErrorMessage, setSendErrorMessage] = useState(null);
    const isSendingRef = useRef(false);
    const errorCode = findSchemaErrors(taskEventCreateSchema, { kind: 'comment', text }).text;
    const hasText = errorCode !== 'required';
    const { discardDialog } = useDiscardPrompt(hasText);

    function updateText(newText) {
        setText(newText);
        onChangeText(newText);
    }

    async function submitComment() {
        if (isSendingRef.current) {
            return;
        }
        isSendingRef.current = true;
        onSend();
        try {
            await enqueueTaskComment(task, text);
            updateText('');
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
                scrollEnabled
                isLabelHidden
                label="Comment"
                placeholder="Add a comment"
                rows={hasText ? 3 : 1}
                value={text}
                onChangeText={updateText}
                error={hasText && errorCode ? describeFieldError('text', errorCode) : sendErrorMessage}
                accessory={
                    <IconButton
                        icon="send"
                        label="Send"
                        disabled={!task || Boolean(errorCode)}
                        onPress={submitComment}
                    />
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
