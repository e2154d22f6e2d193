import { PERMISSION_DENIED } from '@crewdue/domain/notifications/push';
import { Platform } from 'react-native';
import { usePlatformModules } from './usePlatformModules.js';
import { useServerQuery } from './useServerQuery.js';
import { useSession } from './useSession.js';

const DEVICE_PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';
const RETRY_INTERVAL_MS = 30_000;

/**
 * Returns `{ status, device }`, read again on every refresh, such as a return from the system settings. `status` is
 * 'loading', 'registered' (with the `device` to report), 'denied', or 'unavailable' when the phone issues no token.
 */
export function usePushRegistration() {
    const { pushGateway } = usePlatformModules();
    const { member } = useSession();

    async function loadRegistration() {
        try {
            const token = await pushGateway.registerDevice(member.id, DEVICE_PLATFORM);
            const device = { push_token: token, platform: DEVICE_PLATFORM };
            return token === PERMISSION_DENIED ? { status: 'denied' } : { status: 'registered', device };
        } catch {
            return { status: 'unavailable' };
        }
    }

    const { data } = useServerQuery({
        queryKey: ['pushRegistration'],
        load: loadRegistration,
        isPersisted: false,
        subscribed: true,
        // A token request also fails while APNs or FCM is unreachable.
        refetchInterval: ({ state }) => state.data?.status === 'unavailable' && RETRY_INTERVAL_MS,
    });
    return data ?? { status: 'loading' };
}
