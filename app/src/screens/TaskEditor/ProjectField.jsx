import { NO_PROJECT } from '@crewdue/domain/tasks/filter';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { ProjectPicker } from '../../components/forms/ProjectPicker.jsx';
import { SelectButton } from '../../components/forms/SelectButton.jsx';
import { useProjects } from '../../hooks/useProjects.js';
import { getTaskProjectName } from '../../utils/taskFormats.js';

/** Sets `project_id` to a picked project, or `project_name` to a typed one, and clears the other. */
export function ProjectField({ control }) {
    const { field: idField } = useController({ control, name: 'project_id' });
    const { field: nameField, fieldState } = useController({ control, name: 'project_name' });
    const { projectsById } = useProjects();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function setProject(projectId, projectName) {
        setIsPickerOpen(false);
        idField.onChange(projectId);
        nameField.onChange(projectName);
    }

    return (
        <FieldFrame isOptional label="Project" error={fieldState.error?.message}>
            <SelectButton
                label="Project"
                icon="folder"
                value={getTaskProjectName({ project_id: idField.value, project_name: nameField.value }, projectsById)}
                placeholder="No project"
                isInvalid={fieldState.invalid}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <ProjectPicker
                    selectedId={nameField.value ? null : (idField.value ?? NO_PROJECT)}
                    onSelect={(projectId) => setProject(projectId === NO_PROJECT ? null : projectId, null)}
                    onCreate={(projectName) => setProject(null, projectName)}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </FieldFrame>
    );
}
