import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { checkHealth, createSessionToken, readProfile, revokeSessionToken } from '../api/accounts.js';
import { createApiClient } from '../api/apiClient.js';
import { RequestError } from '../api/RequestError.js';
import { describeError } from '../utils/errorMessages.js';
import { selectCalendarDay } from './calendarStore.js';
import { createConnection } from './connection.js';
import { createCredentialStore } from './credentialStore.js';
import { openMemberScope } from './memberScope.js';
import { createSerialExecutor, ignoreError } from './scheduling.js';
import { dismissAllToasts, enqueueToast } from './toastStore.js';

const SIGNED_OUT_STATE = { status: 'signedOut', profile: null, memberScope: null };

/**
 * Owns the session, the connection and, while a member is signed in, that member's cache and write queue.
 * `httpConfig` is axios configuration with a `baseURL`; `storage` is an AsyncStorage.
 */
export function createDataLayer({ httpConfig, tokenStorage, networkMonitor, storage, generateUuid }) {
    const sessionStore = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'restoring' }));
    const { getCredentials, restoreCredentials, updateCredentials } = createCredentialStore(tokenStorage);
    const runSerially = createSerialExecutor();
    const connection = createConnection({
        networkMonitor,
        probeServer: () => checkHealth(createClient()),
        onReconnect: refreshAll,
    });
    let onEditAgain = null;

    function createClient(token, onUnauthenticated) {
        return createApiClient({ httpConfig, connection, token, onUnauthenticated });
    }

    async function openSession({ token, profile }) {
        const apiClient = createClient(token, () => runSerially(() => expireSession(token)));
        const memberScope = await openMemberScope({
            memberId: profile.member.id,
            getMember: () => sessionStore.getState().profile.member,
            apiClient,
            storage,
            generateUuid,
            onEditAgain,
        });
        sessionStore.setState({ status: 'signedIn', profile, memberScope });
        memberScope.replayer.resumeReplay();
    }

    async function closeSession(credentialChanges, removeData) {
        const { memberScope } = sessionStore.getState();
        const closing = memberScope.closeScope();
        sessionStore.setState(SIGNED_OUT_STATE);
        dismissAllToasts();
        selectCalendarDay(null);
        await updateCredentials({ ...credentialChanges, session: null }).catch(ignoreError);
        await closing;
        await removeData(memberScope).catch(ignoreError);
    }

    async function expireSession(token) {
        if (sessionStore.getState().memberScope && getCredentials().session.token === token) {
            await closeSession({}, (memberScope) => memberScope.removeCache());
            enqueueToast({ message: describeError({ code: 'unauthenticated' }) });
        }
    }

    async function startDataLayer(callbacks) {
        onEditAgain = callbacks.onEditAgain;
        connection.startMonitoring();
        await restoreCredentials().catch(ignoreError);
        const { session } = getCredentials();
        await (session ? openSession(session) : sessionStore.setState(SIGNED_OUT_STATE));
        refreshSession();
    }

    async function signIn(signInFields) {
        if (sessionStore.getState().memberScope) {
            return;
        }
        const token = await createSessionToken(createClient(), signInFields);
        const session = { token, profile: await readProfile(createClient(token)) };
        await updateCredentials({ session }).catch(async (cause) => {
            await updateCredentials({ session: null }).catch(ignoreError);
            throw new RequestError('storage_failed', 'The session could not be written to secure storage', { cause });
        });
        dismissAllToasts();
        await openSession(session);
    }

    async function signOut() {
        const { session, signedOutTokens } = getCredentials();
        if (session) {
            const credentialChanges = { signedOutTokens: [...signedOutTokens, session.token] };
            await closeSession(credentialChanges, (memberScope) => memberScope.removeAllData());
            refreshSession();
        }
    }

    async function revokeSignedOutToken(token) {
        await revokeSessionToken(createClient(token)).catch((error) => {
            if (error.status !== 401) {
                throw error;
            }
        });
        const { signedOutTokens } = getCredentials();
        await updateCredentials({ signedOutTokens: signedOutTokens.filter((otherToken) => otherToken !== token) });
    }

    async function refreshProfile({ apiClient }) {
        const loadedProfile = await readProfile(apiClient);
        const state = sessionStore.getState();
        const profile = replaceEqualDeep(state.profile, loadedProfile);
        if (state.memberScope?.apiClient === apiClient && profile !== state.profile) {
            sessionStore.setState({ profile });
            await updateCredentials({ session: { ...getCredentials().session, profile } });
        }
    }

    /** Reloads the profile, and ends the server sessions of earlier sign-outs. The next call retries what fails. */
    async function refreshSession() {
        const { memberScope } = sessionStore.getState();
        const revocations = getCredentials().signedOutTokens.map(revokeSignedOutToken);
        await Promise.allSettled([...revocations, memberScope && refreshProfile(memberScope)]);
    }

    /** Sends what is queued and reloads what is on screen. */
    async function refreshAll() {
        const { memberScope } = sessionStore.getState();
        memberScope?.replayer.resumeReplay();
        await Promise.all([refreshSession(), memberScope?.queryClient.invalidateQueries()]);
    }

    async function stopDataLayer() {
        const { memberScope } = sessionStore.getState();
        connection.stopMonitoring();
        sessionStore.setState(sessionStore.getInitialState());
        await memberScope?.closeScope();
    }

    return {
        sessionStore,
        connectionStore: connection.store,
        signIn: (signInFields) => runSerially(() => signIn(signInFields)),
        signOut: () => runSerially(signOut),
        startDataLayer: (callbacks) => runSerially(() => startDataLayer(callbacks)),
        stopDataLayer: () => runSerially(stopDataLayer),
        refreshSession,
        refreshAll,
    };
}
