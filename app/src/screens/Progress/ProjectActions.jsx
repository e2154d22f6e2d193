import { projectPatchSchema } from '@crewdue/domain/projects/schemas';
import { collectFieldErrors } from '@crewdue/domain/validation/fieldErrors';
import { useState } from 'react';
import { updateProject } from '../../api/projects.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.jsx';
import { LabeledInput } from '../../components/forms/LabeledInput.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Notice } from '../../components/Notice.jsx';
import { useApiClient, useRefreshAll } from '../../hooks/useServerQuery.js';
import { describeError } from '../../utils/errorMessages.js';

/** Project changes are not queued: only the server knows whether a name is free. */
function useProjectUpdate(projectId, onSaved) {
    const apiClient = useApiClient();
    const refreshAll = useRefreshAll();
    const [isBusy, setIsBusy] = useState(false);
    const [error, setError] = useState(null);

    async function saveChanges(changes) {
        const parseResult = projectPatchSchema.safeParse(changes);
        if (!parseResult.success) {
            setError({ fieldErrors: collectFieldErrors(parseResult.error) });
            return;
        }
        setError(null);
        setIsBusy(true);
        try {
            await updateProject(apiClient, projectId, parseResult.data);
            await refreshAll();
            onSaved();
        } catch (requestError) {
            setError(requestError);
            setIsBusy(false);
        }
    }

    return { saveChanges, isBusy, errorMessage: error && describeError(error) };
}

function RenameDialog({ project, onClose }) {
    const [name, setName] = useState(project.name);
    const { saveChanges, isBusy, errorMessage } = useProjectUpdate(project.id, onClose);

    function saveName() {
        saveChanges({ name });
    }

    return (
        <ConfirmDialog
            title="Rename project"
            confirmLabel="Save"
            isBusy={isBusy}
            onConfirm={saveName}
            onCancel={onClose}
        >
            <LabeledInput
                autoFocus
                label="Name"
                value={name}
                error={errorMessage}
                enterKeyHint="done"
                onChangeText={setName}
                onSubmitEditing={saveName}
            />
        </ConfirmDialog>
    );
}

function ArchiveDialog({ project, onClose }) {
    // Read once, because the project is refreshed before the dialog closes.
    const [archived] = useState(!project.archived);
    const { saveChanges, isBusy, errorMessage } = useProjectUpdate(project.id, onClose);
    const verb = archived ? 'Archive' : 'Restore';
    return (
        <ConfirmDialog
            title={`${verb} this project?`}
            message={
                archived
                    ? 'It will no longer be offered for new tasks. Its tasks and figures stay as they are.'
                    : 'It will be offered for new tasks again.'
            }
            confirmLabel={verb}
            isBusy={isBusy}
            onConfirm={() => saveChanges({ archived })}
            onCancel={onClose}
        >
            {errorMessage && <Notice tone="error" message={errorMessage} />}
        </ConfirmDialog>
    );
}

/** An admin's header buttons in a project's view. */
export function ProjectActions({ project }) {
    const [openDialogName, setOpenDialogName] = useState(null);
    const dialogProps = { project, onClose: () => setOpenDialogName(null) };
    return (
        <>
            <IconButton
                icon="edit-2"
                label="Rename project"
                color="onGradient"
                onPress={() => setOpenDialogName('rename')}
            />
            <IconButton
                icon={project.archived ? 'rotate-ccw' : 'archive'}
                label={project.archived ? 'Restore project' : 'Archive project'}
                color="onGradient"
                onPress={() => setOpenDialogName('archive')}
            />
            {openDialogName === 'rename' && <RenameDialog {...dialogProps} />}
            {openDialogName === 'archive' && <ArchiveDialog {...dialogProps} />}
        </>
    );
}
