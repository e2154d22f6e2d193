import { DELIVERY_CHANNELS } from '@crewdue/domain/preferences/rules';
import { Fragment } from 'react';
import { AppButton } from '../../components/AppButton.jsx';
import { Card } from '../../components/Card.jsx';
import { Notice } from '../../components/Notice.jsx';
import { usePlatformModules } from '../../hooks/usePlatformModules.js';
import { usePushRegistration } from '../../hooks/usePushRegistration.js';
import { useSession } from '../../hooks/useSession.js';
import { CHANNEL_LABELS, describeChannelProblem } from './channels.js';
import { ChannelSwitch } from './ChannelSwitch.jsx';

const PERMISSION_HINT =
    'Notification permission is denied, so push can’t reach this phone. Notifications in the app, email and SMS still work.';

export function ChannelsCard({ preferences, onChange }) {
    const { member, configuredChannels } = useSession();
    const { pushGateway } = usePlatformModules();
    const { status: pushStatus } = usePushRegistration();
    return (
        <Card title="Notifications">
            {DELIVERY_CHANNELS.map((channel) => {
                const problem = describeChannelProblem(channel, { member, configuredChannels, pushStatus });
                const tone = preferences[channel] ? 'warning' : 'muted';
                return (
                    <Fragment key={channel}>
                        <ChannelSwitch
                            {...CHANNEL_LABELS[channel]}
                            isOn={preferences[channel]}
                            onChange={(isOn) => onChange({ [channel]: isOn })}
                        />
                        {problem && <Notice tone={tone} message={problem} />}
                        {channel === 'push' && pushStatus === 'denied' && (
                            <Notice tone={tone} icon="bell-off" message={PERMISSION_HINT}>
                                <AppButton
                                    variant="text"
                                    icon="external-link"
                                    label="Open system settings"
                                    onPress={() => pushGateway.openSystemSettings()}
                                />
                            </Notice>
                        )}
                    </Fragment>
                );
            })}
        </Card>
    );
}
