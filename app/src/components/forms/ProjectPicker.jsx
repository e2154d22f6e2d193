import { foldProjectName } from '@crewdue/domain/projects/rules';
import { NO_PROJECT } from '@crewdue/domain/tasks/filter';
import { collapseWhitespace } from '@crewdue/domain/text';
import { useState } from 'react';
import { useProjects } from '../../hooks/useProjects.js';
import { useSearchResults } from '../../hooks/useSearchResults.js';
import { IconDisc } from '../AppIcon.jsx';
import { PickerModal, PickerOption } from './PickerModal.jsx';

const NO_PROJECT_OPTION = { id: NO_PROJECT, name: 'No project' };

function getProjectName(project) {
    return project.name;
}

/**
 * Calls `onSelect` with a project id or NO_PROJECT. With `onCreate`, it also offers the typed name as a new project,
 * and lists an archived project only when it is selected or its whole name is typed.
 */
export function ProjectPicker({ selectedId, onSelect, onCreate, onClose }) {
    const { projects, status, refresh } = useProjects();
    const [searchText, setSearchText] = useState('');
    const typedName = collapseWhitespace(searchText);
    const namedProject = projects.find(({ name }) => foldProjectName(name) === foldProjectName(typedName));
    const matchingProjects = useSearchResults(projects, getProjectName, searchText).filter(
        (project) => !onCreate || !project.archived || project.id === selectedId || project === namedProject,
    );
    const canCreate = Boolean(onCreate && typedName && !namedProject);
    return (
        <PickerModal
            title="Project"
            searchProps={{
                label: onCreate ? 'Search or add a project' : 'Search projects',
                autoCapitalize: 'sentences',
                value: searchText,
                onChangeText: setSearchText,
            }}
            status={status}
            onRetry={refresh}
            emptyMessage="No project has that name yet."
            onClose={onClose}
            data={typedName ? matchingProjects : [NO_PROJECT_OPTION, ...matchingProjects]}
            ListHeaderComponent={
                canCreate ? (
                    <PickerOption
                        label={`Add “${typedName}”`}
                        description="New project"
                        leading={<IconDisc name="plus" tone="success" />}
                        onPress={() => onCreate(typedName)}
                    />
                ) : null
            }
            renderItem={({ item: project }) => (
                <PickerOption
                    label={project.name}
                    description={project.archived && 'Archived'}
                    leading={
                        project === NO_PROJECT_OPTION ? (
                            <IconDisc name="minus" tone="muted" />
                        ) : (
                            <IconDisc name="folder" />
                        )
                    }
                    isSelected={project.id === selectedId}
                    onPress={() => onSelect(project.id)}
                />
            )}
        />
    );
}
