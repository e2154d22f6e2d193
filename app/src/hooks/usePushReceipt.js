import { pushTargetSchema } from '@crewdue/domain/notifications/push';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { markTargetNotificationsRead } from '../api/notifications.js';
import { openNotificationTarget } from '../navigation/openNotificationTarget.js';
import { ignoreError } from '../stores/scheduling.js';
import { enqueueToast } from '../stores/toastStore.js';
import { shortenText } from '../utils/shortenText.js';
import { usePlatformModules } from './usePlatformModules.js';
import { useApiClient, useRefreshAll } from './useServerQuery.js';

const MAX_TOAST_TITLE_LENGTH = 32;
const MAX_TOAST_BODY_LENGTH = 70;

/** Opens the item of a tapped push. A push that arrives in the foreground shows a toast and refreshes the screen. */
export function usePushReceipt() {
    const { pushGateway } = usePlatformModules();
    const navigation = useNavigation();
    const apiClient = useApiClient();
    const refreshAll = useRefreshAll();

    function openTarget(target) {
        openNotificationTarget(navigation, target);
        markTargetNotificationsRead(apiClient, target.target_id).then(refreshAll, ignoreError);
    }

    const handlePush = useEffectEvent((push) => {
        // A push from another source, such as an operator's test message, has no target.
        const { data: target } = pushTargetSchema.safeParse(push.target);
        if (!target) {
            return;
        }
        if (push.wasTapped) {
            openTarget(target);
            return;
        }
        enqueueToast({
            message: `“${shortenText(push.title, MAX_TOAST_TITLE_LENGTH)}”\n${shortenText(push.body, MAX_TOAST_BODY_LENGTH)}`,
            actionLabel: 'Open',
            onAction: () => openTarget(target),
        });
        refreshAll();
    });

    useEffect(() => pushGateway.onReceive((push) => handlePush(push)), [pushGateway]);
}
