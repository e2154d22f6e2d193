import { use } from 'react';
import { DataLayerContext } from '../stores/DataLayerContext.js';

/**
 * `status` is 'restoring', 'signedOut' or 'signedIn'; the member's data is null unless it is 'signedIn'.
 * `signIn({ username, password, second_factor_code })` rejects with a RequestError. `signOut` discards queued writes.
 */
export function useSession() {
    const { dataLayer, session } = use(DataLayerContext);
    return {
        status: session.status,
        member: session.profile?.member ?? null,
        organisation: session.profile?.organisation ?? null,
        configuredChannels: session.profile?.configured_channels ?? null,
        signIn: dataLayer.signIn,
        signOut: dataLayer.signOut,
    };
}
