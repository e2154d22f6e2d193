import { DEFAULT_TASK_PRIORITY } from '@crewdue/domain/tasks/rules';
import { taskCreateSchema } from '@crewdue/domain/tasks/schemas';
import { Controller, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.jsx';
import { DateTimeField } from '../../components/forms/DateTimeField.jsx';
import { EditorScreen } from '../../components/forms/EditorScreen.jsx';
import { FieldFrame } from '../../components/forms/FieldFrame.jsx';
import { MembersField } from '../../components/forms/MembersField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { SegmentedControl } from '../../components/SegmentedControl.jsx';
import { TASK_PRIORITY_OPTIONS } from '../../constants/taskLabels.js';
import { useEditorForm } from '../../hooks/useEditorForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useTaskScope } from '../../hooks/useTaskScope.js';
import { useWriteActions } from '../../hooks/useWriteActions.js';
import { enqueueToast } from '../../stores/toastStore.js';
import { findSchemaErrors } from '../../utils/findSchemaErrors.js';
import { DuePresetChips } from './DuePresetChips.jsx';
import { getDefaultDueDate, getDefaultStartDate } from './duePresets.js';
import { ProjectField } from './ProjectField.jsx';

function buildInitialValues(task, member) {
    return {
        title: task?.title ?? '',
        description: task?.description ?? '',
        assignee_ids: task?.assignee_ids ?? [member.id],
        start_at: task?.start_at ?? null,
        due_at: task?.due_at ?? getDefaultDueDate(new Date()).toISOString(),
        priority: task?.priority ?? DEFAULT_TASK_PRIORITY,
        project_id: task?.project_id ?? null,
        project_name: task?.project_name ?? null,
    };
}

/** Edits `task`, or creates one when `task` is undefined. */
export function TaskEditor({ task, draft }) {
    const { member } = useSession();
    const { scope, setScope } = useTaskScope();
    const { enqueueTaskCreate, enqueueTaskEdit } = useWriteActions();

    async function saveValues(values, changedValues) {
        if (task) {
            await enqueueTaskEdit(task, changedValues);
            return;
        }
        await enqueueTaskCreate(values);
        // The new row can be far below the visible part of the list.
        enqueueToast({ message: 'Task created', isBrief: true });
        // Home must list the task that was just saved.
        if (scope === 'assigned' && !values.assignee_ids.includes(member.id)) {
            setScope('created');
        }
    }

    const form = useEditorForm({
        initialValues: () => buildInitialValues(task, member),
        draft,
        findFieldErrors: (values) => findSchemaErrors(taskCreateSchema, values),
        saveValues,
    });
    const { control } = form;
    const isStartChanged = useWatch({ control, name: 'start_at' }) !== task?.start_at;

    return (
        <EditorScreen title={task ? 'Edit task' : 'New task'} form={form}>
            <Card>
                <TextField
                    control={control}
                    name="title"
                    label="Title"
                    placeholder="What needs doing?"
                    autoFocus={!task}
                />
                <TextField multiline isOptional control={control} name="description" label="Description" />
                <MembersField
                    control={control}
                    name="assignee_ids"
                    label="Assignees"
                    placeholder="Choose who does it"
                />
            </Card>
            <Card>
                <DateTimeField control={control} name="due_at" label="Due">
                    <DuePresetChips form={form} />
                </DateTimeField>
                <DateTimeField
                    control={control}
                    name="start_at"
                    label="Start"
                    hasPastWarning={isStartChanged}
                    getSuggestedDate={() => getDefaultStartDate(new Date())}
                />
            </Card>
            <Card>
                <FieldFrame label="Priority">
                    <Controller
                        control={control}
                        name="priority"
                        render={({ field }) => (
                            <SegmentedControl
                                label="Priority"
                                options={TASK_PRIORITY_OPTIONS}
                                value={field.value}
                                onChange={field.onChange}
                            />
                        )}
                    />
                </FieldFrame>
                <ProjectField control={control} />
            </Card>
        </EditorScreen>
    );
}
