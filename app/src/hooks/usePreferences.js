import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { readPreferences, updatePreferences } from '../api/preferences.js';
import { enqueueToast } from '../stores/toastStore.js';
import { describeError } from '../utils/errorMessages.js';
import { useApiClient, useServerQuery } from './useServerQuery.js';

const PREFERENCES_KEY = ['preferences'];

/** `preferences` includes the changes that are being saved; a failed `saveChanges` reverts them with a toast. */
export function usePreferences() {
    const apiClient = useApiClient();
    const queryClient = useQueryClient();
    const { status, data, refresh } = useServerQuery({ queryKey: PREFERENCES_KEY, load: readPreferences });
    const { mutate: saveChanges } = useMutation({
        mutationKey: PREFERENCES_KEY,
        networkMode: 'always',
        mutationFn: (changes) => updatePreferences(apiClient, changes),
        async onSuccess(preferences) {
            await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
            queryClient.setQueryData(PREFERENCES_KEY, preferences);
        },
        onError: (error) => enqueueToast({ message: `Setting not saved. ${describeError(error)}` }),
    });
    const pendingChanges = useMutationState({
        filters: { mutationKey: PREFERENCES_KEY, status: 'pending' },
        select: (mutation) => mutation.state.variables,
    });
    return { status, refresh, preferences: data && Object.assign({}, data, ...pendingChanges), saveChanges };
}
